import { UNREPORTED, type Post, type PostComment } from '@domain/community';
import { randomUUID } from 'node:crypto';

function buildContribution() {
  return {
    id: randomUUID(),
    userId: 'jonas',
    displayName: 'Jonas',
    isStaff: false,
    createdAt: Date.now(),
    ...UNREPORTED,
  };
}

export function buildPost(overrides: Partial<Post> = {}): Post {
  return {
    ...buildContribution(),
    text: 'Finn kicked across the pool!',
    photoId: null,
    commentCount: 0,
    ...overrides,
  };
}

export function buildComment(post: Post, overrides: Partial<PostComment> = {}): PostComment {
  return { ...buildContribution(), postId: post.id, text: 'Well done!', ...overrides };
}

export function getContributionPath(contribution: Post | PostComment): string {
  return 'postId' in contribution
    ? `posts/${contribution.postId}/comments/${contribution.id}`
    : `posts/${contribution.id}`;
}
