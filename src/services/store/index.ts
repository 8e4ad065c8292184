export type { Collection, ListOptions } from './collection';
export { useDocument, useDocumentCount, useDocuments, useDraft, useLocalQuery, useSetting } from './hooks';
export type { LocalStore } from './LocalStore';
export {
  listenToDocument,
  listenToQuery,
  markSynced,
  mirrorDocument,
  mirrorQuery,
  storeSnapshot,
} from './mirror';
export { clearSetting, readSetting, writeSetting, type Setting } from './settings';
export { useIsSynced, useSyncedDocuments, useSyncedQuery, type QueryState } from './useSyncedQuery';
