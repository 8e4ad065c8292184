import { FirebaseError } from 'firebase/app';
import {
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import { BackendError } from '../backend/BackendError';
import type { AuthService, AuthUser } from './authService';

const REASONS_BY_CODE: Record<string, string> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
};

function throwBackendError(error: unknown): never {
  if (!(error instanceof FirebaseError)) throw error;
  const reason = REASONS_BY_CODE[error.code];
  throw new BackendError(reason ? 'permission-denied' : 'unavailable', error.message, reason);
}

function convertUser(user: User | null): AuthUser | null {
  return user && { id: user.uid, email: user.email ?? '' };
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  async function requireUser(): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new BackendError('unauthenticated', 'No user is signed in');
    return auth.currentUser;
  }

  return {
    getUser: () => convertUser(auth.currentUser),
    subscribeToUser: (onUser) => onAuthStateChanged(auth, (user) => onUser(convertUser(user))),
    async signIn(email, password) {
      await signInWithEmailAndPassword(auth, email, password).catch(throwBackendError);
    },
    signOut: () => signOut(auth),
    async reauthenticate(password) {
      const user = await requireUser();
      const credential = EmailAuthProvider.credential(user.email ?? '', password);
      await reauthenticateWithCredential(user, credential).catch(throwBackendError);
    },
    async hasStaffClaim() {
      const { claims } = await (await requireUser()).getIdTokenResult().catch(throwBackendError);
      return claims.role === 'staff';
    },
    async refreshToken() {
      await (await requireUser()).getIdToken(true).catch(throwBackendError);
    },
  };
}
