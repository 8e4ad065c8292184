export { useOutboxEntries, useOutboxEntry, useUnsentCount } from './hooks';
export type { OutboxEntry, OutboxOperation } from './operation';
export { useSendProgress } from './sendProgress';
export { OUTBOX_COLLECTION_NAME } from './Outbox';
