export { SubscriptionBanner } from './components/SubscriptionBanner';
export { SubscriptionRow } from './components/SubscriptionRow';
export { Benefits } from './components/Benefits';
