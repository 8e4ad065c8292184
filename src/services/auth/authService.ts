import type { Unsubscribe } from '../unsubscribe';

export interface AuthUser {
  id: string;
  email: string;
}

/**
 * Failures are BackendErrors: reason `wrongCredentials`, `tooManyAttempts` or `accountDisabled`,
 * or code `unavailable` when the service cannot be reached.
 */
export interface AuthService {
  getUser: () => AuthUser | null;
  /** Also reports the restored sign-in at start-up, which can take as long as a network timeout. */
  subscribeToUser: (onUser: (user: AuthUser | null) => void) => Unsubscribe;
  signIn: (email: string, password: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Checks the password again, for requests that need a recent sign-in. */
  reauthenticate: (password: string) => Promise<void>;
  hasStaffClaim: () => Promise<boolean>;
  /** Fetches a token with the current claims. Signs out if the sign-in was revoked. */
  refreshToken: () => Promise<void>;
}
