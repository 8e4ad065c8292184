import { getAccountMediaPrefix } from '@domain/media';
import * as z from 'zod';
import { deleteObjectsByPrefix, OBJECT_STORAGE_OPTIONS } from '../media/objectStorage';
import { createRefusal, defineMemberCallable } from '../shared/defineCallable';
import { firestore, getUserRef } from '../shared/firestore';
import { getCustomerRef, type Customer } from './customers';
import { FEATURE_CLEANUPS } from './featureCleanups';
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
    await deleteObjectsByPrefix(getAccountMediaPrefix(userId));
    await getResetStateRef(profile.email).delete();

    const deletedCustomer: Customer = { deletedAt: Date.now() };
    await getCustomerRef(profile.email).set(deletedCustomer);
    await firestore.recursiveDelete(getUserRef(userId));
    await deleteAuthUser(userId);
  },
  { ...OBJECT_STORAGE_OPTIONS, timeoutSeconds: 540 },
);
