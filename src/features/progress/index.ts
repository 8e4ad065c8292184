export { SyncIndicator } from './components/SyncIndicator';
export { useIsLessonDone, useIsProgressSynced, useProgress } from './hooks/useProgress';
export { markLessonDone, readProgress, recordChange, subscribeToProgress } from './localProgress';
