import type { FeatureModule } from '@/features/featureModule';
import { blockMemberOperation, startBlockedMembersSync, unblockMemberOperation } from './blockedMembers';
import { communityScreens } from './navigation';

export const communityFeature: FeatureModule = {
  screens: communityScreens,
  operations: [blockMemberOperation, unblockMemberOperation],
  startSync: startBlockedMembersSync,
};
