export { StampBadge } from './components/StampBadge';
export { PassportScreen } from './screens/PassportScreen';
