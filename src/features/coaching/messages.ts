import {
  getMessagesPath,
  getThreadId,
  type CoachMessage,
  type MessageContent,
  type SendMessageRequest,
  type ThreadKey,
} from '@domain/coaching';
import { deleteLocalMedia, uploadMedia } from '@/features/media';
import type { QuerySpec } from '@/services/backend/backend';
import { createId } from '@/services/ids';
import type { OutboxEntry, OutboxOperation } from '@/services/outbox';
import type { Session } from '@/services/session';
import { listenToQuery, storeSnapshot, type Collection } from '@/services/store';
import type { Unsubscribe } from '@/services/unsubscribe';

export const MESSAGE_PAGE_SIZE = 30;

/** A message exists only in the outbox until the server has stored it. */
export type UnsentMessage = OutboxEntry<SendMessageRequest>;

export const messagesCollection: Collection<CoachMessage> = {
  name: 'coachMessages',
  getGroupKey: getThreadId,
  getSortKey: (message) => message.sequence,
  getChildId: (message) => message.childId,
};

export const sendMessageOperation: OutboxOperation<SendMessageRequest> = {
  name: 'sendCoachMessage',
  collection: messagesCollection,
  retryMode: 'manual',
  async send(request, session, reportProgress) {
    if (request.media) await uploadMedia(session, request.media, reportProgress);
    const message = await session.services.backend.callFunction<CoachMessage>('sendCoachMessage', request);
    storeMessages(session, request, [message]);
  },
};

/** Also settles a message that reached the server although its request failed or is still waiting. */
function storeMessages(session: Session, key: ThreadKey, messages: CoachMessage[]): void {
  const messageIds = new Set(messages.map((message) => message.id));
  const deliveredEntries = session.outbox
    .list(sendMessageOperation)
    .filter((entry) => messageIds.has(entry.documentId));
  session.store.runTransaction(() => {
    deliveredEntries.forEach((entry) => session.outbox.remove(entry));
    storeSnapshot(session, messagesCollection, messages, { groupKey: getThreadId(key), isPartial: true });
  });
  // A sent photo stays for offline viewing. A video is too large to keep.
  for (const { media } of deliveredEntries.map((entry) => entry.payload)) {
    if (media?.kind === 'video') void deleteLocalMedia(session, media.mediaId);
  }
}

export function enqueueMessage(
  { outbox }: Session,
  { userId, childId }: ThreadKey,
  content: MessageContent,
): void {
  const id = createId();
  outbox.enqueue(sendMessageOperation, { documentId: id, childId }, { ...content, id, userId, childId });
}

export function discardMessage(session: Session, entry: UnsentMessage): void {
  const { media } = entry.payload;
  if (session.outbox.remove(entry) && media) void deleteLocalMedia(session, media.mediaId);
}

function buildPageQuery(key: ThreadKey): QuerySpec {
  return {
    path: getMessagesPath(key),
    // The rules allow a family's query only when it names that family.
    where: [['userId', '==', key.userId]],
    orderBy: [['sequence', 'desc']],
    limit: MESSAGE_PAGE_SIZE,
  };
}

export function mirrorNewestMessages(session: Session, key: ThreadKey): Unsubscribe {
  return listenToQuery<CoachMessage>(session, buildPageQuery(key), (messages) =>
    storeMessages(session, key, messages),
  );
}

export async function fetchMessagesBefore(session: Session, oldestMessage: CoachMessage): Promise<void> {
  const spec = { ...buildPageQuery(oldestMessage), startAfter: [oldestMessage.sequence] };
  storeMessages(session, oldestMessage, await session.services.backend.fetchQuery<CoachMessage>(spec));
}

export function removeStoredMessages(session: Session, key: ThreadKey): void {
  storeSnapshot(session, messagesCollection, [], { groupKey: getThreadId(key) });
}
