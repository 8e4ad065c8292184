export { saveProgress } from './saveProgress';
