import type { Unsubscribe } from '../unsubscribe';

export interface StoredDocument {
  id: string;
}

export type QueryFilter = [field: string, operator: '==' | '<' | '<=' | '>' | '>=' | 'in', value: unknown];
export type QueryOrder = [field: string, direction: 'asc' | 'desc'];

export interface QuerySpec {
  path: string;
  where?: QueryFilter[];
  /** The field `id` orders by document id. */
  orderBy?: QueryOrder[];
  /** One value per `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

/**
 * Firestore and Cloud Functions. Reads come from the server, never from a cache; each document gains its `id`,
 * and its top-level Timestamps become epoch milliseconds. Every failure is a BackendError.
 */
export interface Backend {
  callFunction: <Result = void>(
    name: string,
    payload: object,
    options?: { timeoutMs: number },
  ) => Promise<Result>;
  setDocument: (path: string, data: object) => Promise<void>;
  deleteDocument: (path: string) => Promise<void>;
  fetchDocument: <Document extends object>(path: string) => Promise<Document | null>;
  fetchQuery: <Document extends StoredDocument>(spec: QuerySpec) => Promise<Document[]>;
  countQuery: (spec: QuerySpec) => Promise<number>;
  /** The subscription ends after an error. */
  subscribeToDocument: <Document extends object>(
    path: string,
    onDocument: (document: Document | null) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
  /** The subscription ends after an error. */
  subscribeToQuery: <Document extends StoredDocument>(
    spec: QuerySpec,
    onDocuments: (documents: Document[]) => void,
    onError: (error: unknown) => void,
  ) => Unsubscribe;
}
