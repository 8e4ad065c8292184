export { ModerationPane } from './components/ModerationPane';
export { CommunityScreen } from './screens/CommunityScreen';
