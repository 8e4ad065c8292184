import { onlineManager } from '@tanstack/react-query';
import { BackendError } from '@/services/backend/BackendError';
import type { OutboxOperation } from '@/services/outbox';
import { startOutboxSender } from '@/services/outbox/startOutboxSender';
import type { Services } from '@/services/services';
import { createSession } from '@/services/session/createSession';
import { storeSnapshot, type Collection } from '@/services/store';
import { dismissToast, useToastStore } from '@/services/toast';
import { createMemoryDatabase } from '../fakes/createMemoryDatabase';

interface Note {
  id: string;
  text: string;
}

const notes: Collection<Note> = { name: 'notes' };
const connectionError = new BackendError('unavailable', 'No connection');
const refusal = new BackendError('permission-denied', 'Refused');

let stopSender: () => void;

jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

afterEach(() => {
  stopSender();
  dismissToast();
  onlineManager.setOnline(true);
});

async function setUpOutbox(overrides: Partial<OutboxOperation<Note>> = {}) {
  const services = { database: await createMemoryDatabase() } as Services;
  const session = createSession(services, 'sanne');
  const send = jest.fn<Promise<void>, [Note]>(async () => {});
  const operation: OutboxOperation<Note> = { name: 'saveNote', collection: notes, send, ...overrides };
  const createChild = {
    name: 'createChild',
    collection: { name: 'children' },
    createsChild: true,
    send: jest.fn(),
  };
  stopSender = startOutboxSender(session, [operation, createChild]);

  async function saveNote(id: string, text: string) {
    session.store.put(notes, { id, text });
    session.outbox.enqueue(operation, { documentId: id, childId: 'mila' }, { id, text });
    await jest.advanceTimersByTimeAsync(0);
  }

  return {
    services,
    session,
    send,
    createChild,
    saveNote,
    listSentTexts: () => send.mock.calls.map(([note]) => note.text),
  };
}

function holdNextRequest(send: jest.Mock) {
  const request = { resolve: () => {}, reject: (error: unknown): void => void error };
  send.mockImplementationOnce(
    () => new Promise<void>((resolve, reject) => Object.assign(request, { resolve, reject })),
  );
  return request;
}

test('retries with backoff while the network reaches nothing', async () => {
  const { session, send, saveNote } = await setUpOutbox();
  send.mockRejectedValueOnce(connectionError).mockRejectedValueOnce(connectionError);

  await saveNote('a', 'first');
  await jest.advanceTimersByTimeAsync(3000);

  expect([send.mock.calls.length, session.outbox.list()]).toEqual([3, []]);
});

test('sends at once on reconnect', async () => {
  const { saveNote, listSentTexts } = await setUpOutbox();
  onlineManager.setOnline(false);
  await saveNote('a', 'first');

  onlineManager.setOnline(true);

  expect(listSentTexts()).toEqual(['first']);
});

test('sends an edit that was made while the previous version was under way', async () => {
  const { send, saveNote, listSentTexts } = await setUpOutbox();
  const request = holdNextRequest(send);
  await saveNote('a', 'first');
  await saveNote('a', 'second');

  request.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentTexts()).toEqual(['first', 'second']);
});

test('keeps an unsent edit when a snapshot arrives', async () => {
  const { session, send, saveNote } = await setUpOutbox();
  holdNextRequest(send);
  await saveNote('a', 'edited');

  storeSnapshot(session, notes, [{ id: 'a', text: 'original' }]);

  expect(session.store.get(notes, 'a')?.text).toBe('edited');
});

test('keeps a document deleted when its first snapshot arrives before the deletion is sent', async () => {
  const { session, send, saveNote } = await setUpOutbox();
  holdNextRequest(send);
  await saveNote('a', 'first');
  session.store.remove(notes, 'a');

  storeSnapshot(session, notes, [{ id: 'a', text: 'first' }]);

  expect(session.store.list(notes)).toEqual([]);
});

test('shows a snapshot that arrived before the response once the entry is settled', async () => {
  const { session, send, saveNote } = await setUpOutbox();
  const request = holdNextRequest(send);
  await saveNote('a', 'edited');
  storeSnapshot(session, notes, [{ id: 'a', text: 'edited by the server' }]);

  request.resolve();
  await jest.advanceTimersByTimeAsync(0);

  expect(session.store.get(notes, 'a')?.text).toBe('edited by the server');
});

describe('a refusal', () => {
  test('restores the server’s copy', async () => {
    const { session, send, saveNote } = await setUpOutbox();
    storeSnapshot(session, notes, [{ id: 'a', text: 'original' }]);
    send.mockRejectedValueOnce(refusal);

    await saveNote('a', 'edited');

    expect(session.store.get(notes, 'a')?.text).toBe('original');
  });

  test('is shown to the user', async () => {
    const { send, saveNote } = await setUpOutbox();
    send.mockRejectedValueOnce(refusal);

    await saveNote('a', 'first');

    expect(useToastStore.getState().toast?.tone).toBe('error');
  });

  test('does not block later entries', async () => {
    const { send, saveNote, listSentTexts } = await setUpOutbox();
    send.mockRejectedValueOnce(refusal);

    await saveNote('a', 'first');
    await saveNote('b', 'second');

    expect(listSentTexts()).toEqual(['first', 'second']);
  });

  test('that arrives after sign-out keeps the entry', async () => {
    const { session, send, saveNote } = await setUpOutbox();
    const request = holdNextRequest(send);
    await saveNote('a', 'first');
    stopSender();

    request.reject(refusal);
    await jest.advanceTimersByTimeAsync(0);

    expect(session.outbox.list()).toHaveLength(1);
  });
});

test('holds a child’s entries until the child is created', async () => {
  const { session, send, createChild, saveNote } = await setUpOutbox();
  holdNextRequest(createChild.send);
  session.outbox.enqueue(createChild, { documentId: 'mila', childId: 'mila' }, {});

  await saveNote('a', 'first');

  expect(send).not.toHaveBeenCalled();
});

test('leaves a manual entry failed after reconnecting', async () => {
  const { session, saveNote } = await setUpOutbox({ retryMode: 'manual' });
  onlineManager.setOnline(false);
  await saveNote('a', 'first');

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(session.outbox.list()).toMatchObject([{ status: 'failed' }]);
});

test('hides one account’s documents and entries from another', async () => {
  const { services, send, saveNote } = await setUpOutbox();
  holdNextRequest(send);
  await saveNote('a', 'first');

  const otherSession = createSession(services, 'other');

  expect([otherSession.store.list(notes), otherSession.outbox.list()]).toEqual([[], []]);
});
