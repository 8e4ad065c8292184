export { FinalTestRow } from './components/FinalTestRow';
export { TestReviewPane } from './components/TestReviewPane';
export { useReviewQueueCount } from './hooks/useReviewQueue';
