import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useFailedChildIds, useUnreadReplyCount } from '../hooks/useCoachingAlerts';

export function CoachingRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadReplyCount();
  const hasFailedMessage = useFailedChildIds().length > 0;

  return (
    <ListRow
      icon={MessagesSquare}
      title={t('coaching.title')}
      value={hasFailedMessage ? t('coaching.list.notSent') : undefined}
      badge={unreadCount > 0 ? t('coaching.unreadBadge', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('Coaching')}
    />
  );
}
