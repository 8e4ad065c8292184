import type { Profile, Role } from '@domain/profile';
import { createContext, useContext } from 'react';
import { BackendError } from '@/services/backend/BackendError';
import { createRetryingTask, subscribeWithRetry } from '@/services/network/retry';
import { signOutAndDeleteLocalData, useSession, type Session } from '@/services/session';
import {
  storeSnapshot,
  useDocument,
  useIsSynced,
  useSyncedQuery,
  type Collection,
  type QueryState,
} from '@/services/store';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';

export const profileCollection: Collection<Profile> = { name: 'profile' };

export function startProfileSync(session: Session): Unsubscribe {
  const { auth, backend, crashReporter } = session.services;
  let latestProfile: Profile | null = null;

  // The role is stored only once the token carries it, so that no staff screen opens with a token that is refused.
  const storeTask = createRetryingTask(async (signal) => {
    const profile = latestProfile;
    if ((await auth.hasStaffClaim()) !== (profile?.role === 'staff')) await auth.refreshToken();
    if (!signal.aborted) storeSnapshot(session, profileCollection, profile ? [profile] : []);
  });

  function handleProfile(profile: Profile | null): void {
    // The account was deleted, possibly on another device.
    if (!profile && readProfile(session)) {
      signOutAndDeleteLocalData(session).catch(crashReporter.reportError);
      return;
    }
    latestProfile = profile;
    storeTask.request();
  }

  // The rules refuse a user's own document only after a password reset revoked this sign-in.
  function signOutIfRevoked(error: unknown): void {
    const isDenied = error instanceof BackendError && error.code === 'permission-denied';
    if (isDenied && auth.getUser()?.id === session.userId) void auth.signOut();
  }

  const unsubscribe = subscribeWithRetry((scheduleRetry) =>
    backend.subscribeToDocument(`users/${session.userId}`, handleProfile, (error) => {
      signOutIfRevoked(error);
      scheduleRetry();
    }),
  );
  return combineUnsubscribes(unsubscribe, storeTask.stop);
}

/** `data` is null for a user who is not a member. */
export function useProfileQuery(): QueryState<Profile | null> {
  const profile = useDocument(profileCollection, useSession().userId);
  const isSynced = useIsSynced(profileCollection.name);
  return useSyncedQuery(profile ?? (isSynced ? null : undefined));
}

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('useProfile was called for a user who is not a member');
  return profile;
}

export function useIsStaff(): boolean {
  return useProfile().role === 'staff';
}

export function readProfile({ store, userId }: Session): Profile | null {
  return store.get(profileCollection, userId);
}

/** Calls `onRole` now and after each change. The role is null for a user who is not a member. */
export function subscribeToRole(session: Session, onRole: (role: Role | null) => void): Unsubscribe {
  const readRole = (): Role | null => readProfile(session)?.role ?? null;
  let role = readRole();
  onRole(role);
  return session.store.subscribe((collectionName) => {
    if (collectionName !== profileCollection.name || readRole() === role) return;
    role = readRole();
    onRole(role);
  });
}
