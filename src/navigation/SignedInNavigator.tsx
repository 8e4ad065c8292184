import type { ReactElement } from 'react';
import { NotMemberScreen } from '@/features/auth';
import { CatalogContext, useCatalogQuery } from '@/features/catalog';
import { SelectedChildContext, useSelectedChildQuery } from '@/features/children';
import type { ScreenDefinition } from '@/features/featureModule';
import { ProfileContext, useProfileQuery } from '@/features/profile';
import { useIsProgressSynced } from '@/features/progress';
import { useSyncedQuery } from '@/services/store';
import { FirstSyncScreen } from './FirstSyncScreen';
import { createLinking } from './linking';
import { memberFeatures } from './memberFeatures';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';

const featureScreens = memberFeatures.flatMap((feature) => feature.screens ?? []);
const familyScreens: ScreenDefinition[] = [{ name: 'Tabs', component: TabNavigator }, ...featureScreens];
const familyLinking = createLinking(familyScreens);

/** Chooses between the first sync, the non-member's screen, child setup and the app itself. */
export function SignedInNavigator(): ReactElement {
  const profileQuery = useProfileQuery();
  const catalogQuery = useCatalogQuery();
  const childQuery = useSelectedChildQuery();
  const progressQuery = useSyncedQuery(useIsProgressSynced() || undefined);

  if (profileQuery.data === null) return <NotMemberScreen />;
  if (!profileQuery.data) return <FirstSyncScreen query={profileQuery} />;
  if (!catalogQuery.data) return <FirstSyncScreen query={catalogQuery} />;
  if (childQuery.data === undefined) return <FirstSyncScreen query={childQuery} />;
  if (!progressQuery.data) return <FirstSyncScreen query={progressQuery} />;

  return (
    <ProfileContext value={profileQuery.data}>
      <CatalogContext value={catalogQuery.data}>
        {childQuery.data ? (
          <SelectedChildContext value={childQuery.data}>
            <StackNavigator screens={familyScreens} linking={familyLinking} />
          </SelectedChildContext>
        ) : (
          <StackNavigator screens={featureScreens} initialRouteName="ChildSetup" />
        )}
      </CatalogContext>
    </ProfileContext>
  );
}
