import {
  appendMessage,
  getMessagesPath,
  getThreadPath,
  type CoachMessage,
  type CoachThread,
  type FamilySummary,
  type ThreadKey,
} from '@domain/coaching';

export const FAMILY_SUMMARY: FamilySummary = {
  parentName: 'Sanne',
  childName: 'Mila',
  birthDate: '2022-03-14',
  earnedBeadKeys: ['face', 'under', 'surface'],
};

export function buildMessage(
  key: ThreadKey,
  sequence: number,
  overrides: Partial<CoachMessage> = {},
): CoachMessage {
  return {
    ...key,
    id: `message-${sequence}`,
    sequence,
    senderRole: 'parent',
    senderName: overrides.senderRole === 'staff' ? 'Nora' : 'Sanne',
    text: `Message ${sequence}.`,
    media: null,
    createdAt: Date.UTC(2027, 0, 1) + sequence * 60_000,
    ...overrides,
  };
}

export function buildThread(messages: CoachMessage[], family = FAMILY_SUMMARY): CoachThread {
  return messages.reduce<CoachThread | undefined>(
    (thread, message) => appendMessage(thread, message, family),
    undefined,
  )!;
}

/** Returns the documents of a thread with one message per entry of `overrides`, as [path, data] pairs. */
export function buildThreadDocuments(
  key: ThreadKey,
  overrides: Partial<CoachMessage>[],
  family = FAMILY_SUMMARY,
): [string, object][] {
  const messages = overrides.map((fields, index) => buildMessage(key, index + 1, fields));
  return [
    ...messages.map((message): [string, object] => [`${getMessagesPath(key)}/${message.id}`, message]),
    [getThreadPath(key), buildThread(messages, family)],
  ];
}
