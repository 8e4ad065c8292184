import { and, asc, count, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { StoredDocument } from '../backend/backend';
import type { Database } from '../database/createDatabase';
import { documents } from '../database/schema';
import type { Unsubscribe } from '../unsubscribe';
import { getIndexColumns, type Collection, type ListOptions } from './collection';

export interface SnapshotScope {
  groupKey?: string;
  /** Set it for a limited query, where a missing document was not necessarily deleted. */
  isPartial?: boolean;
}

const PRIMARY_KEY = [documents.accountId, documents.collection, documents.id];

/** One account's documents in SQLite. Every method is synchronous. */
export class LocalStore {
  readonly database: Database;
  readonly accountId: string;
  private readonly listeners = new Set<(collectionName: string) => void>();
  /** The collections changed by the open transaction, or null outside one. */
  private changedCollections: Set<string> | null = null;

  constructor(database: Database, accountId: string) {
    this.database = database;
    this.accountId = accountId;
  }

  get<Document extends StoredDocument>(collection: Collection<Document>, id: string): Document | null {
    const row = this.database
      .select({ data: documents.data })
      .from(documents)
      .where(this.matchDocument(collection.name, id))
      .get();
    return row?.data ? (JSON.parse(row.data) as Document) : null;
  }

  list<Document extends StoredDocument>(
    collection: Collection<Document>,
    options: ListOptions = {},
  ): Document[] {
    const sort = options.order === 'desc' ? desc : asc;
    return this.database
      .select({ data: documents.data })
      .from(documents)
      .where(and(this.matchGroup(collection.name, options.groupKey ?? ''), isNotNull(documents.data)))
      .orderBy(sort(documents.sortKey), sort(documents.id))
      .limit(options.limit ?? -1)
      .all()
      .map(({ data }) => JSON.parse(data as string) as Document);
  }

  count<Document extends StoredDocument>(collection: Collection<Document>, groupKey = ''): number {
    const isVisible = and(this.matchGroup(collection.name, groupKey), isNotNull(documents.data));
    return this.database.select({ rowCount: count() }).from(documents).where(isVisible).get()?.rowCount ?? 0;
  }

  put<Document extends StoredDocument>(collection: Collection<Document>, document: Document): void {
    this.upsert(collection, document, { data: JSON.stringify(document) });
  }

  remove<Document extends StoredDocument>(collection: Collection<Document>, id: string): void {
    const isDocument = this.matchDocument(collection.name, id);
    this.database.update(documents).set({ data: null }).where(isDocument).run();
    this.deleteEmptyRows(isDocument);
    this.notifyChange(collection.name);
  }

  /** Stores the server's documents. Those in `pendingIds` keep showing their unsent edit. */
  applySnapshot<Document extends StoredDocument>(
    collection: Collection<Document>,
    snapshot: Document[],
    pendingIds: Set<string>,
    scope: SnapshotScope = {},
  ): void {
    this.runTransaction(() => {
      const rows = this.database
        .select()
        .from(documents)
        .where(this.matchGroup(collection.name, scope.groupKey))
        .all();
      const missingRows = new Map(rows.map((row) => [row.id, row]));

      for (const document of snapshot) {
        const row = missingRows.get(document.id);
        const serverData = JSON.stringify(document);
        missingRows.delete(document.id);
        const isPending = pendingIds.has(document.id);
        if (isPending && row) this.setServerCopy(collection.name, document.id, serverData);
        else if (isPending) this.upsert(collection, document, { data: null, serverData });
        else if (row?.data !== serverData || row.serverData !== serverData) {
          this.upsert(collection, document, { data: serverData, serverData });
        }
      }
      for (const id of scope.isPartial ? [] : missingRows.keys()) {
        this.setServerCopy(collection.name, id, null);
        if (!pendingIds.has(id)) this.remove(collection, id);
      }
    });
  }

  getServerCopy<Document extends StoredDocument>(
    collection: Collection<Document>,
    id: string,
  ): string | null {
    return (
      this.database.select().from(documents).where(this.matchDocument(collection.name, id)).get()
        ?.serverData ?? null
    );
  }

  /** Discards the local edit of a document. */
  restoreServerCopy<Document extends StoredDocument>(collection: Collection<Document>, id: string): void {
    const serverCopy = this.getServerCopy(collection, id);
    if (serverCopy) this.put(collection, JSON.parse(serverCopy) as Document);
    else this.remove(collection, id);
  }

  /** Removes the documents of one child, or all documents of the account when `childId` is omitted. */
  removeAll(childId?: string): void {
    const isSelected = and(
      eq(documents.accountId, this.accountId),
      childId ? eq(documents.childId, childId) : undefined,
    );
    const collections = this.database
      .selectDistinct({ name: documents.collection })
      .from(documents)
      .where(isSelected)
      .all();
    this.database.delete(documents).where(isSelected).run();
    collections.forEach(({ name }) => this.notifyChange(name));
  }

  /** Commits all of `write` or none of it, and then notifies listeners. `write` must be synchronous. */
  runTransaction(write: () => void): void {
    if (this.changedCollections) return write();
    const changedCollections = new Set<string>();
    this.changedCollections = changedCollections;
    try {
      this.database.transaction(write);
    } finally {
      this.changedCollections = null;
    }
    changedCollections.forEach((name) => this.notifyChange(name));
  }

  subscribe(onChange: (collectionName: string) => void): Unsubscribe {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  }

  notifyChange(collectionName: string): void {
    if (this.changedCollections) this.changedCollections.add(collectionName);
    else this.listeners.forEach((listener) => listener(collectionName));
  }

  private upsert<Document extends StoredDocument>(
    collection: Collection<Document>,
    document: Document,
    copies: { data: string | null; serverData?: string },
  ): void {
    const columns = { ...getIndexColumns(collection, document), ...copies };
    this.database
      .insert(documents)
      .values({ accountId: this.accountId, collection: collection.name, id: document.id, ...columns })
      .onConflictDoUpdate({ target: PRIMARY_KEY, set: columns })
      .run();
    this.notifyChange(collection.name);
  }

  private setServerCopy(collectionName: string, id: string, serverData: string | null): void {
    this.database.update(documents).set({ serverData }).where(this.matchDocument(collectionName, id)).run();
  }

  private deleteEmptyRows(condition: SQL | undefined): void {
    this.database
      .delete(documents)
      .where(and(condition, isNull(documents.data), isNull(documents.serverData)))
      .run();
  }

  /** Matches the whole collection when `groupKey` is undefined. */
  private matchGroup(collectionName: string, groupKey: string | undefined): SQL | undefined {
    return and(
      eq(documents.accountId, this.accountId),
      eq(documents.collection, collectionName),
      groupKey === undefined ? undefined : eq(documents.groupKey, groupKey),
    );
  }

  private matchDocument(collectionName: string, id: string): SQL | undefined {
    return and(this.matchGroup(collectionName, undefined), eq(documents.id, id));
  }
}
