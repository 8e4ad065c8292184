import type { Backend } from '@/services/backend/backend';
import { BackendError } from '@/services/backend/BackendError';
import type { FakeServer } from './FakeServer';

export interface FakeBackend extends Backend {
  /** While false, requests fail and listeners are silent, as on a network that reaches nothing. */
  setReachable: (isReachable: boolean) => void;
}

/** One device's connection to `server`. */
export function createFakeBackend(server: FakeServer, getUserId: () => string | undefined): FakeBackend {
  const deliveries = new Set<() => void>();
  let isServerReachable = true;

  async function sendRequest<Result>(respond: () => unknown): Promise<Result> {
    await Promise.resolve();
    if (!isServerReachable) throw new BackendError('unavailable', 'The fake server is unreachable');
    return respond() as Result;
  }

  function subscribeToResult<Result>(read: () => unknown, onResult: (result: Result) => void): () => void {
    let deliveredJson: string | undefined;

    function scheduleDelivery(): void {
      void Promise.resolve().then(() => {
        const json = JSON.stringify(read());
        if (!isServerReachable || !deliveries.has(scheduleDelivery) || json === deliveredJson) return;
        deliveredJson = json;
        onResult(JSON.parse(json));
      });
    }

    deliveries.add(scheduleDelivery);
    const unsubscribe = server.subscribe(scheduleDelivery);
    scheduleDelivery();
    return () => {
      deliveries.delete(scheduleDelivery);
      unsubscribe();
    };
  }

  return {
    callFunction: (name, payload) => sendRequest(() => server.callFunction(name, payload, getUserId() ?? '')),
    setDocument: (path, data) => sendRequest(() => server.set(path, data)),
    deleteDocument: (path) => sendRequest(() => server.delete(path)),
    fetchDocument: (path) => sendRequest(() => server.get(path)),
    fetchQuery: (spec) => sendRequest(() => server.query(spec)),
    countQuery: (spec) => sendRequest(() => server.query(spec).length),
    subscribeToDocument: (path, onDocument) => subscribeToResult(() => server.get(path), onDocument),
    subscribeToQuery: (spec, onDocuments) => subscribeToResult(() => server.query(spec), onDocuments),
    setReachable(isReachable) {
      isServerReachable = isReachable;
      deliveries.forEach((scheduleDelivery) => scheduleDelivery());
    },
  };
}
