export { EmergencyAdvice } from './components/EmergencyAdvice';
export { useHasSeenSafety } from './useHasSeenSafety';
