import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** The offline copy. One row is one JSON document of one account. */
export const documents = sqliteTable(
  'documents',
  {
    accountId: text('account_id').notNull(),
    collection: text('collection').notNull(),
    id: text('id').notNull(),
    groupKey: text('group_key').notNull(),
    sortKey: text('sort_key').notNull(),
    childId: text('child_id'),
    /** What the app shows. Null while a deletion waits in the outbox. */
    data: text('data'),
    /** The last copy from the server, which returns when the server refuses an edit. */
    serverData: text('server_data'),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.collection, table.id] }),
    index('documents_by_group').on(
      table.accountId,
      table.collection,
      table.groupKey,
      table.sortKey,
      table.id,
    ),
  ],
);

/** Writes that the server has not confirmed. A document has at most one entry, its latest. */
export const outboxEntries = sqliteTable(
  'outbox_entries',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    accountId: text('account_id').notNull(),
    collection: text('collection').notNull(),
    documentId: text('document_id').notNull(),
    childId: text('child_id'),
    operation: text('operation').notNull(),
    payload: text('payload', { mode: 'json' }).notNull(),
    /** Incremented when the entry is replaced, so that the answer to an older version does not settle it. */
    revision: integer('revision').notNull(),
    status: text('status', { enum: ['pending', 'failed'] }).notNull(),
  },
  (table) => [
    uniqueIndex('outbox_entries_by_document').on(table.accountId, table.collection, table.documentId),
  ],
);
