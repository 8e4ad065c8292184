export { assessTest } from './assessTest';
export { checkDiplomaName } from './checkDiplomaName';
export { startTestReview } from './startTestReview';
export { submitTest } from './submitTest';
