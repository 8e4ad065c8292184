import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, Screen, SegmentedControl, sizes, spacing } from '@/design-system';
import { AgendaEditorPane } from '@/features/agenda';
import { CoachingInboxPane } from '@/features/coaching';
import { ModerationPane } from '@/features/community';
import { TestReviewPane } from '@/features/final-test';
import { useIsStaff } from '@/features/profile';
import { useAppNavigation } from '@/features/routes';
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
  const navigation = useAppNavigation();
  const isStaff = useIsStaff();
  const [section, setSection] = useState<Section>('tests');
  const options = SECTIONS.map((value) => ({ value, label: t(`staff.sections.${value}`) }));
  const Pane = PANES_BY_SECTION[section];

  if (!isStaff) {
    return (
      <Screen title={t('staff.title')}>
        <EmptyState
          title={t('staff.deniedTitle')}
          message={t('staff.deniedMessage')}
          action={{ label: t('staff.deniedAction'), onPress: () => navigation.popToTop() }}
        />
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
