import { displayNameRequestSchema } from '@domain/account';
import { defineMemberCallable } from '../shared/defineCallable';
import { getUserRef } from '../shared/firestore';

export const updateDisplayName = defineMemberCallable(
  displayNameRequestSchema,
  async ({ displayName }, { userId }) => {
    await getUserRef(userId).update({ displayName });
  },
);
