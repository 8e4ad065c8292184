import type { Profile } from '@domain/profile';
import type { AuthService, AuthUser } from '@/services/auth/authService';
import { BackendError } from '@/services/backend/BackendError';
import type { FakeServer } from './FakeServer';

export const FAKE_PASSWORD = 'correct-password';

export interface FakeAuth extends AuthService {
  setUser: (user: AuthUser | null) => void;
}

/** Signs in any of the server's users whose email matches exactly, with FAKE_PASSWORD. */
export function createFakeAuth(server: FakeServer, initialUser: AuthUser | null): FakeAuth {
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  function setUser(user: AuthUser | null): void {
    currentUser = user;
    listeners.forEach((listener) => listener(user));
  }

  function requireAccount(email: string | undefined, password: string): Profile {
    const profile = server.query<Profile>({ path: 'users' }).find((user) => user.email === email);
    if (profile && password === FAKE_PASSWORD) return profile;
    throw new BackendError('permission-denied', 'Wrong email or password', 'wrongCredentials');
  }

  return {
    setUser,
    getUser: () => currentUser,
    subscribeToUser(onUser) {
      listeners.add(onUser);
      void Promise.resolve().then(() => listeners.has(onUser) && onUser(currentUser));
      return () => listeners.delete(onUser);
    },
    signIn: async (email, password) => setUser({ id: requireAccount(email, password).id, email }),
    signOut: async () => setUser(null),
    reauthenticate: async (password) => void requireAccount(currentUser?.email, password),
    hasStaffClaim: async () => server.get<Profile>(`users/${currentUser?.id}`)?.role === 'staff',
    refreshToken: async () => {},
  };
}
