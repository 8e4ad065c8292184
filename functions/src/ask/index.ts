export { askQuestion } from './askQuestion';
