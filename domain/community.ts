import * as z from 'zod';
import { idSchema } from './ids';
import { mediaIdSchema } from './media';

export const MAX_POST_LENGTH = 1000;
export const MAX_COMMENT_LENGTH = 500;
export const HIDING_REPORT_COUNT = 3;

export const REPORT_REASONS = ['childPrivacy', 'unsafeAdvice', 'unkind', 'spam', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export interface ModerationState {
  hidden: boolean;
  /** Distinct reporters since staff last reviewed it. */
  reportCount: number;
  reportReasons: ReportReason[];
  /** The time of the first unreviewed report. It orders the moderation queue. */
  flaggedAt: number | null;
}

/** What a post and a comment have in common. */
export interface Contribution extends ModerationState {
  id: string;
  userId: string;
  displayName: string;
  isStaff: boolean;
  text: string;
  createdAt: number;
}

/** The document `posts/{id}`. */
export interface Post extends Contribution {
  photoId: string | null;
  /** Excludes hidden comments. */
  commentCount: number;
}

/** The document `posts/{postId}/comments/{id}`. */
export interface PostComment extends Contribution {
  postId: string;
}

/** The document `users/{userId}/blockedMembers/{id}`, where `id` is the blocked member's user id. */
export interface BlockedMember {
  id: string;
  displayName: string;
  createdAt: number;
}

export const UNREPORTED: ModerationState = {
  hidden: false,
  reportCount: 0,
  reportReasons: [],
  flaggedAt: null,
};

export const postTextSchema = z.string().trim().min(1).max(MAX_POST_LENGTH);
export const commentTextSchema = z.string().trim().min(1).max(MAX_COMMENT_LENGTH);

export const createPostRequestSchema = z.object({
  postId: idSchema,
  text: postTextSchema,
  photoId: mediaIdSchema.nullish(),
});

export const createCommentRequestSchema = z.object({
  postId: idSchema,
  commentId: idSchema,
  text: commentTextSchema,
});

/** Names a post, or one of its comments when `commentId` is given. */
export const contributionKeySchema = z.object({ postId: idSchema, commentId: idSchema.nullish() });

export const reportRequestSchema = contributionKeySchema.extend({ reason: z.enum(REPORT_REASONS) });
export const moderateRequestSchema = contributionKeySchema.extend({ verdict: z.enum(['restore', 'remove']) });

export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;
export type ContributionKey = z.infer<typeof contributionKeySchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
export type ModerateRequest = z.infer<typeof moderateRequestSchema>;

export function getContributionKey(contribution: Post | PostComment): ContributionKey {
  return 'postId' in contribution
    ? { postId: contribution.postId, commentId: contribution.id }
    : { postId: contribution.id };
}

/** Returns the state after a report by a member who has not reported this contribution before. */
export function addReport(state: ModerationState, reason: ReportReason, nowMs: number): ModerationState {
  const reportCount = state.reportCount + 1;
  return {
    hidden: reportCount >= HIDING_REPORT_COUNT,
    reportCount,
    reportReasons: [...new Set([...state.reportReasons, reason])],
    flaggedAt: state.flaggedAt ?? nowMs,
  };
}

export function excludeBlockedAuthors<Item extends Contribution>(
  contributions: Item[],
  blockedMembers: BlockedMember[],
): Item[] {
  const blockedIds = new Set(blockedMembers.map((member) => member.id));
  return contributions.filter((contribution) => !blockedIds.has(contribution.userId));
}
