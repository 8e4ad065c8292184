import { BackendError, isRefusal } from '../backend/BackendError';
import { isOnline, subscribeToResume } from '../network/connectivity';
import { getRetryDelayMs } from '../network/retry';
import type { Session } from '../session/session';
import { showRefusedChangeToast } from '../toast';
import { combineUnsubscribes, type Unsubscribe } from '../unsubscribe';
import type { OutboxEntry, OutboxOperation } from './operation';
import { OUTBOX_COLLECTION_NAME } from './Outbox';
import { setSendProgress } from './sendProgress';

type Operation = OutboxOperation<unknown>;

/**
 * Sends the outbox until it is unsubscribed. Each collection sends one entry at a time, oldest first,
 * so that a long upload does not delay progress.
 */
export function startOutboxSender(session: Session, operations: Operation[]): Unsubscribe {
  const { outbox, store } = session;
  const operationsByName = new Map(operations.map((operation) => [operation.name, operation]));
  const busyCollections = new Set<string>();
  const failureCounts = new Map<number, number>();
  const backoffTimers = new Map<number, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function isWaitingForChild(entry: OutboxEntry, entries: OutboxEntry[]): boolean {
    return entries.some(
      (other) =>
        other !== entry &&
        other.childId === entry.childId &&
        operationsByName.get(other.operation)?.createsChild,
    );
  }

  function findReadyEntries(): OutboxEntry[] {
    const entries = outbox.list();
    return entries.filter(
      (entry) =>
        entry.status === 'pending' &&
        !backoffTimers.has(entry.sequence) &&
        !isWaitingForChild(entry, entries),
    );
  }

  function failManualEntries(): void {
    const entries = outbox
      .list()
      .filter(
        (entry) =>
          entry.status === 'pending' &&
          operationsByName.get(entry.operation)?.retryMode === 'manual' &&
          !busyCollections.has(entry.collection),
      );
    store.runTransaction(() => entries.forEach((entry) => outbox.markFailed(entry)));
  }

  function sendReadyEntries(): void {
    if (isStopped) return;
    if (!isOnline()) return failManualEntries();
    for (const entry of findReadyEntries()) {
      const operation = operationsByName.get(entry.operation);
      if (operation && !busyCollections.has(entry.collection)) void sendEntry(entry, operation);
    }
  }

  async function sendEntry(entry: OutboxEntry, operation: Operation): Promise<void> {
    busyCollections.add(entry.collection);
    const serverCopyBefore = store.getServerCopy(operation.collection, entry.documentId);
    try {
      await operation.send(entry.payload, session, (fraction) => setSendProgress(entry.documentId, fraction));
      if (!isStopped) settleSentEntry(entry, operation, serverCopyBefore);
    } catch (error) {
      // After sign-out the failure may be due to another account's token, so the entry must stay.
      if (!isStopped) handleFailure(entry, operation, error);
    }
    setSendProgress(entry.documentId, undefined);
    busyCollections.delete(entry.collection);
    sendReadyEntries();
  }

  function settleSentEntry(entry: OutboxEntry, operation: Operation, serverCopyBefore: string | null): void {
    failureCounts.delete(entry.sequence);
    store.runTransaction(() => {
      // A snapshot that arrived before the response was held back for the edit, and is not delivered again.
      const hasNewServerCopy =
        store.getServerCopy(operation.collection, entry.documentId) !== serverCopyBefore;
      if (outbox.remove(entry) && hasNewServerCopy)
        store.restoreServerCopy(operation.collection, entry.documentId);
    });
  }

  function handleFailure(entry: OutboxEntry, operation: Operation, error: unknown): void {
    if (!(error instanceof BackendError)) session.services.crashReporter.reportError(error);
    if (operation.retryMode === 'manual') outbox.markFailed(entry);
    else if (isRefusal(error)) settleRefusedEntry(entry, operation, error);
    else scheduleRetry(entry.sequence);
  }

  function settleRefusedEntry(entry: OutboxEntry, operation: Operation, error: BackendError): void {
    store.runTransaction(() => {
      if (!outbox.remove(entry)) return;
      store.restoreServerCopy(operation.collection, entry.documentId);
      if (operation.onRefused) operation.onRefused(entry.payload, session, error);
      else showRefusedChangeToast();
    });
  }

  function scheduleRetry(sequence: number): void {
    const failureCount = (failureCounts.get(sequence) ?? 0) + 1;
    failureCounts.set(sequence, failureCount);
    const timer = setTimeout(() => {
      backoffTimers.delete(sequence);
      sendReadyEntries();
    }, getRetryDelayMs(failureCount));
    backoffTimers.set(sequence, timer);
  }

  function clearBackoff(): void {
    backoffTimers.forEach((timer) => clearTimeout(timer));
    backoffTimers.clear();
    failureCounts.clear();
  }

  sendReadyEntries();
  return combineUnsubscribes(
    store.subscribe((collectionName) => collectionName === OUTBOX_COLLECTION_NAME && sendReadyEntries()),
    subscribeToResume(() => {
      clearBackoff();
      sendReadyEntries();
    }),
    () => {
      isStopped = true;
      clearBackoff();
    },
  );
}
