import { createContext, useContext } from 'react';
import type { Outbox } from '../outbox/Outbox';
import type { Services } from '../services';
import type { LocalStore } from '../store/LocalStore';

/** One signed-in account and its data on this device. */
export interface Session {
  userId: string;
  services: Services;
  store: LocalStore;
  outbox: Outbox;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession was called while signed out');
  return session;
}
