import * as z from 'zod';
import type { BeadKey } from './beads';
import { idSchema } from './ids';
import { mediaAttachmentSchema, type MediaAttachment, type MediaKind } from './media';
import type { Role } from './profile';

export const MAX_MESSAGE_LENGTH = 2000;
export const REPLY_TIME_WORKING_DAYS = 2;
export const THREAD_STATUSES = ['open', 'answered', 'closed'] as const;
export const THREADS_PATH = 'coachThreads';

const MAX_PREVIEW_LENGTH = 140;

export type ThreadStatus = (typeof THREAD_STATUSES)[number];

/** A family has one thread per child. `userId` is the family, also when staff write. */
export const threadKeySchema = z.object({ userId: idSchema, childId: idSchema });

export type ThreadKey = z.infer<typeof threadKeySchema>;

/** What staff may know about the family, as it was at the latest message. */
export interface FamilySummary {
  parentName: string;
  childName: string;
  birthDate: string | null;
  earnedBeadKeys: BeadKey[];
}

/** The document `coachThreads/{id}`. */
export interface CoachThread extends ThreadKey {
  id: string;
  status: ThreadStatus;
  /** For an open thread, the time of the oldest unanswered message. */
  statusChangedAt: number;
  updatedAt: number;
  family: FamilySummary;
  /** The staff member who replied last. */
  coachName: string | null;
  lastMessage: { senderRole: Role; preview: string; mediaKind: MediaKind | null; createdAt: number };
  messageCount: number;
  replyCount: number;
  readReplyCount: number;
}

/** The document `coachThreads/{threadId}/messages/{id}`. It never changes. */
export interface CoachMessage extends ThreadKey {
  id: string;
  /** The position in the thread, from 1 and without gaps. */
  sequence: number;
  senderRole: Role;
  senderName: string;
  text: string;
  media: MediaAttachment | null;
  createdAt: number;
}

/** Each message is the key of a translation. */
export const messageContentSchema = z
  .object({
    text: z.string().trim().max(MAX_MESSAGE_LENGTH, 'tooLong'),
    media: mediaAttachmentSchema.nullable(),
  })
  .refine(({ text, media }) => text !== '' || media !== null, 'empty');

export const sendMessageRequestSchema = messageContentSchema.safeExtend({
  ...threadKeySchema.shape,
  id: idSchema,
});
export const markThreadReadRequestSchema = z.object({
  childId: idSchema,
  readReplyCount: z.int().nonnegative(),
});
export const closeThreadRequestSchema = threadKeySchema.extend({ messageCount: z.int().positive() });

export type MessageContent = z.infer<typeof messageContentSchema>;
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;
export type MarkThreadReadRequest = z.infer<typeof markThreadReadRequestSchema>;
export type CloseThreadRequest = z.infer<typeof closeThreadRequestSchema>;

/** No id contains a colon, so one family cannot choose a childId that names another family's thread. */
export function getThreadId({ userId, childId }: ThreadKey): string {
  return `${userId}:${childId}`;
}

export function getThreadPath(key: ThreadKey): string {
  return `${THREADS_PATH}/${getThreadId(key)}`;
}

export function getMessagesPath(key: ThreadKey): string {
  return `${getThreadPath(key)}/messages`;
}

/** A staff member is a parent in the threads about their own children. */
export function getThreadRole(key: ThreadKey, memberId: string): Role {
  return key.userId === memberId ? 'parent' : 'staff';
}

export function countUnreadReplies(thread: CoachThread): number {
  return thread.replyCount - thread.readReplyCount;
}

/** Returns the thread after `message`. A parent's message opens it, and a reply answers it. */
export function appendMessage(
  thread: CoachThread | undefined,
  message: CoachMessage,
  family: FamilySummary,
): CoachThread {
  const { userId, childId, senderRole, createdAt } = message;
  const isReply = senderRole === 'staff';
  const isStillWaiting = !isReply && thread?.status === 'open';
  return {
    id: getThreadId(message),
    userId,
    childId,
    status: isReply ? 'answered' : 'open',
    statusChangedAt: isStillWaiting ? thread.statusChangedAt : createdAt,
    updatedAt: createdAt,
    family,
    coachName: isReply ? message.senderName : (thread?.coachName ?? null),
    lastMessage: {
      senderRole,
      // Sliced by code point, since half of a surrogate pair is not valid in Firestore.
      preview: Array.from(message.text).slice(0, MAX_PREVIEW_LENGTH).join(''),
      mediaKind: message.media?.kind ?? null,
      createdAt,
    },
    messageCount: message.sequence,
    replyCount: (thread?.replyCount ?? 0) + (isReply ? 1 : 0),
    readReplyCount: thread?.readReplyCount ?? 0,
  };
}

/** Cuts a newest-first list at its first gap, so that cached messages never hide missing ones. */
export function takeConsecutiveMessages<Message extends { sequence: number }>(
  messages: Message[],
): Message[] {
  const newestSequence = messages[0]?.sequence ?? 0;
  const gapIndex = messages.findIndex((message, index) => message.sequence !== newestSequence - index);
  return gapIndex === -1 ? messages : messages.slice(0, gapIndex);
}
