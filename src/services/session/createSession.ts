import { Outbox } from '../outbox/Outbox';
import type { Services } from '../services';
import { LocalStore } from '../store/LocalStore';
import type { Session } from './session';

export function createSession(services: Services, userId: string): Session {
  const store = new LocalStore(services.database, userId);
  return { userId, services, store, outbox: new Outbox(store) };
}
