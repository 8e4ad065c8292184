import { format } from 'date-fns/format';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, ListSection } from '@/design-system';
import { useOpenWebsitePage } from '@/services/website/useOpenWebsitePage';
import type { Subscription } from '../hooks/useSubscription';

export function PlanSection({ subscription }: { subscription: Subscription }): ReactElement {
  const { t } = useTranslation();
  const openWebsitePage = useOpenWebsitePage();
  const { kind, expiresAt, isActive } = subscription;
  const date = format(expiresAt, 'd MMMM yyyy');

  return (
    <ListSection title={t('subscription.planSection')}>
      <ListRow
        icon={isActive ? CalendarCheck : CalendarX}
        tone={isActive ? 'success' : 'warning'}
        title={t(`subscription.plans.${kind}`)}
        subtitle={t(isActive ? 'subscription.activeUntil' : 'subscription.endedOn', { date })}
        trailing={isActive && <Badge tone="success" label={t('subscription.active')} />}
      />
      <ListRow
        icon={ExternalLink}
        title={t('subscription.manage')}
        onPress={() => openWebsitePage('manageSubscription')}
      />
    </ListSection>
  );
}
