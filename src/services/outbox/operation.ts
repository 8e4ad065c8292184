import type { StoredDocument } from '../backend/backend';
import type { BackendError } from '../backend/BackendError';
import type { Session } from '../session/session';
import type { Collection } from '../store/collection';

/** One kind of write. Its name and payload are part of the stored format. */
export interface OutboxOperation<Payload> {
  name: string;
  /** The collection of the document that an entry edits. Snapshots leave that document alone until it is settled. */
  collection: Collection<StoredDocument>;
  /** With `manual`, any failure marks the entry failed until `outbox.retry` is called. The default is `automatic`. */
  retryMode?: 'automatic' | 'manual';
  /** Later entries for the same child wait for this one, because the server refuses data for an unknown child. */
  createsChild?: boolean;
  /** Must be safe to repeat. A refusal ends the entry; any other failure is retried. */
  send(payload: Payload, session: Session, reportProgress: (fraction: number) => void): Promise<void>;
  /** Replaces the general toast, after the document has returned to the server's copy. */
  onRefused?(payload: Payload, session: Session, error: BackendError): void;
}

export interface OutboxEntry<Payload = unknown> {
  sequence: number;
  collection: string;
  documentId: string;
  childId: string | null;
  operation: string;
  payload: Payload;
  revision: number;
  status: 'pending' | 'failed';
}
