import { displayNameRequestSchema } from '@domain/account';
import { renameAuthor } from '../community/renameAuthor';
import { defineMemberCallable } from '../shared/defineCallable';
import { getUserRef } from '../shared/firestore';

export async function saveDisplayName(userId: string, displayName: string): Promise<void> {
  await getUserRef(userId).update({ displayName });
  await renameAuthor(userId, displayName);
}

export const updateDisplayName = defineMemberCallable(
  displayNameRequestSchema,
  ({ displayName }, { userId }) => saveDisplayName(userId, displayName),
);
