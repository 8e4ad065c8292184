import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useReviewQueueCount } from '@/features/final-test';
import { useAppNavigation } from '@/features/routes';

export function StaffRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reviewCount = useReviewQueueCount();

  return (
    <ListRow
      icon={ShieldCheck}
      tone="success"
      title={t('staff.title')}
      value={reviewCount ? t('staff.reviewCount', { count: reviewCount }) : undefined}
      onPress={() => navigation.navigate('Staff')}
    />
  );
}
