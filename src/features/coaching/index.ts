export { CoachingInboxPane } from './components/CoachingInboxPane';
export { CoachingRow } from './components/CoachingRow';
export { CoachingShortcut } from './components/CoachingShortcut';
export { useUnreadReplyCount } from './hooks/useCoachingAlerts';
