import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState, Screen, SegmentedControl, sizes, spacing } from '@/design-system';
import { AgendaEditorPane } from '@/features/agenda';
import { CoachingInboxPane } from '@/features/coaching';
import { ModerationPane } from '@/features/community';
import { TestReviewPane } from '@/features/final-test';
import { useIsStaff } from '@/features/profile';
import { WorkshopSlotsPane } from '@/features/workshops';
import { TeamPane } from '../components/TeamPane';

const PANES_BY_SECTION = {
  tests: TestReviewPane,
  coaching: CoachingInboxPane,
  slots: WorkshopSlotsPane,
  agenda: AgendaEditorPane,
  reports: ModerationPane,
  team: TeamPane,
};

type Section = keyof typeof PANES_BY_SECTION;

const SECTIONS = Object.keys(PANES_BY_SECTION) as Section[];

export function StaffScreen(): ReactElement {
  const { t } = useTranslation();
  const isStaff = useIsStaff();
  const [section, setSection] = useState<Section>('tests');
  const options = SECTIONS.map((value) => ({ value, label: t(`staff.sections.${value}`) }));
  const Pane = PANES_BY_SECTION[section];

  if (!isStaff) {
    return (
      <Screen title={t('staff.title')}>
        <ErrorState icon={Lock} title={t('staff.deniedTitle')} message={t('staff.deniedMessage')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('staff.title')} isScrollable={false}>
      <View style={styles.sections}>
        <SegmentedControl options={options} value={section} onChange={setSection} />
      </View>
      <Pane />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
