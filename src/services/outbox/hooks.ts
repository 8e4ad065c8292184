import { useSession } from '../session/session';
import { useLocalQuery } from '../store/hooks';
import type { OutboxEntry, OutboxOperation } from './operation';
import { OUTBOX_COLLECTION_NAME } from './Outbox';

export function useOutboxEntries<Payload>(operation: OutboxOperation<Payload>): OutboxEntry<Payload>[] {
  const { outbox } = useSession();
  return useLocalQuery(OUTBOX_COLLECTION_NAME, ['list', operation.name], () => outbox.list(operation));
}

export function useOutboxEntry<Payload>(
  operation: OutboxOperation<Payload>,
  documentId: string,
): OutboxEntry<Payload> | null {
  const { outbox } = useSession();
  return useLocalQuery(OUTBOX_COLLECTION_NAME, ['entry', operation.name, documentId], () =>
    outbox.find(operation, documentId),
  );
}

export function useUnsentCount(): number {
  const { outbox } = useSession();
  return useLocalQuery(OUTBOX_COLLECTION_NAME, ['count'], () => outbox.list().length);
}
