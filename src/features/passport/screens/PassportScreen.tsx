import { COMPACT_MAX_FONT_SCALE, Screen } from '@/design-system';
import { ChildSwitcher, useSelectedChild } from '@/features/children';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AdventureTimeline } from '../components/AdventureTimeline';
import { StampGrid } from '../components/StampGrid';

/** The title with the screen's padding. A long name is truncated before the title is. */
const TITLE_WIDTH = 170;

export function PassportScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = TITLE_WIDTH * Math.min(Math.max(fontScale, 1), COMPACT_MAX_FONT_SCALE);

  return (
    <Screen
      title={t('passport.title')}
      titleSize="large"
      headerRight={
        <View style={{ maxWidth: width - titleWidth }}>
          <ChildSwitcher isAgeHidden />
        </View>
      }
      isScrollable={false}
    >
      <AdventureTimeline key={child.id} child={child} header={<StampGrid childId={child.id} />} />
    </Screen>
  );
}
