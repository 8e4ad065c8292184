import { getAccountMediaPrefix } from '@domain/media';
import * as z from 'zod';
import { OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { firestore, getUserRef } from '../shared/firestore';
import { getCustomerRef, type Customer } from './customers';
import { FEATURE_CLEANUPS } from './featureCleanups';
import { deleteMediaDirectory } from './mediaDeletion';
import { deleteAuthUser } from './members';
import { getResetStateRef } from './password-reset/resetState';

const MAX_SIGN_IN_AGE_SEC = 5 * 60;

function requireRecentSignIn(authTimeSec: number): void {
  const signInAgeSec = Math.floor(Date.now() / 1000) - authTimeSec;
  if (signInAgeSec <= MAX_SIGN_IN_AGE_SEC) return;
  const message = `The sign-in must be at most ${MAX_SIGN_IN_AGE_SEC} s old, but is ${signInAgeSec} s old`;
  throw createRefusal('failed-precondition', 'recentSignInRequired', message);
}

/** The user document and the sign-in are removed last, so that the member can repeat a failed deletion. */
export const deleteAccount = defineMemberCallable(
  z.unknown(),
  async (_input, { userId, profile, authTimeSec }) => {
    requireRecentSignIn(authTimeSec);
    await Promise.all(FEATURE_CLEANUPS.map(async (cleanup) => cleanup.deleteAccountData?.(userId)));
    await deleteMediaDirectory(getAccountMediaPrefix(userId));
    await getResetStateRef(profile.email).delete();

    const deletedCustomer: Customer = { deletedAt: Date.now() };
    await getCustomerRef(profile.email).set(deletedCustomer);
    const collections = await getUserRef(userId).listCollections();
    await Promise.all(collections.map((collection) => firestore.recursiveDelete(collection)));
    await deleteAuthUser(userId);
    // Recursive again, for whatever another device wrote in the meantime.
    await firestore.recursiveDelete(getUserRef(userId));
  },
  { ...OBJECT_STORAGE_OPTIONS, timeoutSeconds: 540 },
);
