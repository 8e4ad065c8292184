import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, Screen } from '@/design-system';
import { ChildrenRow } from '@/features/children';
import { CoachingRow } from '@/features/coaching';
import { DownloadsRow } from '@/features/downloads';
import { FinalTestRow } from '@/features/final-test';
import { useIsStaff } from '@/features/profile';
import type { ScreenProps } from '@/features/routes';
import { StaffRow } from '@/features/staff';
import { SubscriptionRow } from '@/features/subscription';
import { WorkshopsRow } from '@/features/workshops';
import { ProfileHeader } from '../components/ProfileHeader';
import { SignOutRow } from '../components/SignOutRow';

export function MoreScreen({ navigation }: ScreenProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const isStaff = useIsStaff();

  return (
    <Screen title={t('account.moreTitle')}>
      <ProfileHeader />
      <ListSection title={t('account.learningSection')}>
        <CoachingRow />
        <FinalTestRow />
        <DownloadsRow />
        <WorkshopsRow />
      </ListSection>
      <ListSection title={t('account.familySection')}>
        <SubscriptionRow />
        <ChildrenRow />
        <ListRow
          icon={User}
          tone="warning"
          title={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      </ListSection>
      {isStaff && (
        <ListSection title={t('account.staffSection')}>
          <StaffRow />
        </ListSection>
      )}
      <ListSection>
        <SignOutRow />
      </ListSection>
    </Screen>
  );
}
