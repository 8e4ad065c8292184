import {
  appendMessage,
  countUnreadReplies,
  getThreadId,
  MAX_MESSAGE_LENGTH,
  messageContentSchema,
  sendMessageRequestSchema,
  takeConsecutiveMessages,
} from '@domain/coaching';
import fc from 'fast-check';
import { buildMessage, buildThread, FAMILY_SUMMARY } from '../support/coachingBuilders';

const KEY = { userId: 'sanne', childId: 'mila' };
const PHOTO = { mediaId: 'users/sanne/children/mila/coaching/a.jpg', kind: 'photo', durationSec: null };

describe('appendMessage', () => {
  test('keeps the waiting time of the oldest unanswered message', () => {
    const firstMessage = buildMessage(KEY, 1);

    const thread = buildThread([firstMessage, buildMessage(KEY, 2)]);

    expect(thread).toMatchObject({ status: 'open', statusChangedAt: firstMessage.createdAt });
  });

  test('marks the thread answered after a reply', () => {
    const thread = buildThread([buildMessage(KEY, 1), buildMessage(KEY, 2, { senderRole: 'staff' })]);

    expect(thread).toMatchObject({ status: 'answered', coachName: 'Nora' });
  });

  test("reopens a closed thread at the time of a parent's message", () => {
    const closedThread = { ...buildThread([buildMessage(KEY, 1)]), status: 'closed' as const };
    const message = buildMessage(KEY, 2);

    const thread = appendMessage(closedThread, message, FAMILY_SUMMARY);

    expect(thread).toMatchObject({ status: 'open', statusChangedAt: message.createdAt });
  });

  test('counts every reply, and only replies, as unread', () => {
    const roles = fc.array(fc.constantFrom('parent' as const, 'staff' as const), { minLength: 1 });
    fc.assert(
      fc.property(roles, (senderRoles) => {
        const thread = buildThread(
          senderRoles.map((senderRole, index) => buildMessage(KEY, index + 1, { senderRole })),
        );

        expect(countUnreadReplies(thread)).toBe(senderRoles.filter((role) => role === 'staff').length);
      }),
    );
  });

  test('does not split a surrogate pair in the preview', () => {
    const thread = buildThread([buildMessage(KEY, 1, { text: `a${'🦦'.repeat(200)}` })]);

    expect(thread.lastMessage.preview).toMatch(/^a(🦦)+$/u);
  });
});

describe('message schemas', () => {
  test('accept a photo without text', () => {
    expect(messageContentSchema.safeParse({ text: '', media: PHOTO }).success).toBe(true);
  });

  test('reject a request with blank text and no media', () => {
    expect(sendMessageRequestSchema.safeParse({ ...KEY, id: 'a', text: ' \n', media: null }).success).toBe(
      false,
    );
  });

  test.each([
    [MAX_MESSAGE_LENGTH, true],
    [MAX_MESSAGE_LENGTH + 1, false],
  ])('validate text of length %i as %s', (length, isValid) => {
    expect(messageContentSchema.safeParse({ text: 'a'.repeat(length), media: null }).success).toBe(isValid);
  });
});

test('getThreadId differs for ids that concatenate to the same text', () => {
  expect(getThreadId({ userId: 'a_b', childId: 'c' })).not.toBe(getThreadId({ userId: 'a', childId: 'b_c' }));
});

test.each([
  [[], []],
  [
    [3, 2, 1],
    [3, 2, 1],
  ],
  [
    [9, 8, 3, 2],
    [9, 8],
  ],
])('takeConsecutiveMessages cuts %j to %j', (sequences, expectedSequences) => {
  const messages = takeConsecutiveMessages(sequences.map((sequence) => ({ sequence })));

  expect(messages.map(({ sequence }) => sequence)).toEqual(expectedSequences);
});
