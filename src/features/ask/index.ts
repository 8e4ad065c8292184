export { AskScreen } from './screens/AskScreen';
