import type { QueryClient } from '@tanstack/react-query';
import { memberFeatures } from '@/navigation/memberFeatures';
import type { Services } from '@/services/services';
import type { Session } from '@/services/session';
import { createSession } from '@/services/session/createSession';
import { readSetting, writeSetting, type Setting } from '@/services/store';
import { LocalStore } from '@/services/store/LocalStore';
import { combineUnsubscribes, type Unsubscribe } from '@/services/unsubscribe';
import { createQueryClient } from './createQueryClient';
import { startSession } from './startSession';

/** No Firebase user id contains a colon. */
const DEVICE_ACCOUNT_ID = ':device';

const lastUserIdSetting: Setting<string | null> = { name: 'lastUserId', defaultValue: null };

export interface AccountState {
  /** Null while signed out. */
  session: Session | null;
  /** Each account has its own, so that none sees another's cached results. */
  queryClient: QueryClient;
}

/**
 * Reports the signed-in account and runs its session. The last account opens at once from the offline copy,
 * because Firebase Auth reports a restored sign-in only after a network request succeeds or times out.
 */
export function trackAccount(services: Services, onAccount: (account: AccountState) => void): Unsubscribe {
  const deviceStore = new LocalStore(services.database, DEVICE_ACCOUNT_ID);
  let account: AccountState | null = null;
  let stopSession: Unsubscribe | null = null;

  function closeAccount(): void {
    stopSession?.();
    account?.queryClient.clear();
  }

  function switchAccount(userId: string | null): void {
    const previousSession = account?.session ?? null;
    if (account && userId === (previousSession?.userId ?? null)) return;
    closeAccount();
    if (previousSession) {
      memberFeatures.forEach(
        ({ onSignOut }) => void onSignOut?.(previousSession).catch(services.crashReporter.reportError),
      );
    }
    writeSetting(deviceStore, lastUserIdSetting, userId);
    account = { session: userId ? createSession(services, userId) : null, queryClient: createQueryClient() };
    stopSession = account.session && startSession(account.session, memberFeatures, account.queryClient);
    onAccount(account);
  }

  const lastUserId = readSetting(deviceStore, lastUserIdSetting);
  if (lastUserId) switchAccount(lastUserId);
  return combineUnsubscribes(
    services.auth.subscribeToUser((user) => switchAccount(user?.id ?? null)),
    closeAccount,
  );
}
