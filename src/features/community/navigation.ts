import type { ScreenDefinition } from '@/features/featureModule';
import { BlockedMembersScreen } from './screens/BlockedMembersScreen';
import { NewPostScreen } from './screens/NewPostScreen';
import { PostScreen } from './screens/PostScreen';

declare module '@/features/routes' {
  interface RouteParams {
    NewPost: undefined;
    Post: { postId: string };
    BlockedMembers: undefined;
  }
}

export const communityScreens: ScreenDefinition[] = [
  { name: 'NewPost', component: NewPostScreen },
  { name: 'Post', component: PostScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
];
