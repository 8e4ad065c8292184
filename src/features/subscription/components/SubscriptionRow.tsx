import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useOwnedCourses } from '../hooks/useOwnedCourses';
import { useSubscription } from '../hooks/useSubscription';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const subscription = useSubscription();
  const ownedCourseCount = useOwnedCourses().length;

  function getSummary(): string {
    if (subscription?.isActive) return t(`subscription.plans.${subscription.kind}`);
    if (ownedCourseCount > 0) return t('subscription.ownedCount', { count: ownedCourseCount });
    return t(subscription ? 'subscription.ended' : 'subscription.seePlans');
  }

  return (
    <ListRow
      icon={CreditCard}
      tone="warning"
      title={t('subscription.title')}
      value={getSummary()}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
