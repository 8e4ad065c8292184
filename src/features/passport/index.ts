export { StampBadge } from './components/StampBadge';
