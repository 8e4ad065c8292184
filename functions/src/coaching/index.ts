export { closeCoachThread, markCoachThreadRead, sendCoachMessage } from './coachingCallables';
