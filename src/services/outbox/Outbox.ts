import { and, eq, sql, type SQL } from 'drizzle-orm';
import { outboxEntries } from '../database/schema';
import type { LocalStore } from '../store/LocalStore';
import type { OutboxEntry, OutboxOperation } from './operation';

/** The name under which the store announces changes to the outbox. */
export const OUTBOX_COLLECTION_NAME = 'outbox';

/** One account's unsent writes. Call `enqueue` in the same store transaction as the local edit. */
export class Outbox {
  private readonly store: LocalStore;

  constructor(store: LocalStore) {
    this.store = store;
  }

  /** Replaces any earlier entry for the same document. An entry with a `childId` is deleted with that child. */
  enqueue<Payload>(
    operation: OutboxOperation<Payload>,
    target: { documentId: string; childId?: string },
    payload: Payload,
  ): void {
    const { documentId, childId = null } = target;
    const columns = { operation: operation.name, payload, childId, status: 'pending' as const };
    this.store.database
      .insert(outboxEntries)
      .values({
        accountId: this.store.accountId,
        collection: operation.collection.name,
        documentId,
        revision: 1,
        ...columns,
      })
      .onConflictDoUpdate({
        target: [outboxEntries.accountId, outboxEntries.collection, outboxEntries.documentId],
        set: { ...columns, revision: sql`${outboxEntries.revision} + 1` },
      })
      .run();
    this.store.notifyChange(OUTBOX_COLLECTION_NAME);
  }

  /** Lists entries from oldest to newest: those of one operation, or all. */
  list<Payload>(operation?: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
    return this.select(operation && eq(outboxEntries.operation, operation.name)) as OutboxEntry<Payload>[];
  }

  find<Payload>(operation: OutboxOperation<Payload>, documentId: string): OutboxEntry<Payload> | null {
    return this.list(operation).find((entry) => entry.documentId === documentId) ?? null;
  }

  getPendingIds(collectionName: string): Set<string> {
    return new Set(
      this.select(eq(outboxEntries.collection, collectionName)).map((entry) => entry.documentId),
    );
  }

  /** Sends a failed entry again. */
  retry(entry: OutboxEntry): void {
    this.setStatus(entry, 'pending');
  }

  markFailed(entry: OutboxEntry): void {
    this.setStatus(entry, 'failed');
  }

  /** Returns false, and keeps the entry, if it was replaced since it was read. */
  remove(entry: OutboxEntry): boolean {
    return this.delete(this.matchRevision(entry)) > 0;
  }

  /** Removes the entries of one child, or all entries of the account when `childId` is omitted. */
  removeAll(childId?: string): void {
    this.delete(childId ? eq(outboxEntries.childId, childId) : undefined);
  }

  private select(condition: SQL | undefined): OutboxEntry[] {
    return this.store.database
      .select()
      .from(outboxEntries)
      .where(this.matchAccount(condition))
      .orderBy(outboxEntries.sequence)
      .all();
  }

  private setStatus(entry: OutboxEntry, status: OutboxEntry['status']): void {
    this.store.database
      .update(outboxEntries)
      .set({ status })
      .where(this.matchAccount(this.matchRevision(entry)))
      .run();
    this.store.notifyChange(OUTBOX_COLLECTION_NAME);
  }

  private delete(condition: SQL | undefined): number {
    const { changes } = this.store.database.delete(outboxEntries).where(this.matchAccount(condition)).run();
    if (changes > 0) this.store.notifyChange(OUTBOX_COLLECTION_NAME);
    return changes;
  }

  private matchRevision(entry: OutboxEntry): SQL | undefined {
    return and(eq(outboxEntries.sequence, entry.sequence), eq(outboxEntries.revision, entry.revision));
  }

  private matchAccount(condition: SQL | undefined): SQL | undefined {
    return and(eq(outboxEntries.accountId, this.store.accountId), condition);
  }
}
