import { Screen } from '@/design-system';
import { ChildSwitcher, useSelectedChild } from '@/features/children';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdventureTimeline } from '../components/AdventureTimeline';
import { StampGrid } from '../components/StampGrid';

export function PassportScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();

  return (
    <Screen
      title={t('passport.title')}
      titleSize="large"
      headerRight={<ChildSwitcher isAgeHidden />}
      isScrollable={false}
    >
      <AdventureTimeline key={child.id} child={child} header={<StampGrid childId={child.id} />} />
    </Screen>
  );
}
