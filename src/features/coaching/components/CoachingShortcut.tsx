import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutCard, type Tone } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useFailedChildIds, useUnreadReplyCount } from '../hooks/useCoachingAlerts';

export function CoachingShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadReplyCount();
  const hasFailedMessage = useFailedChildIds().length > 0;

  function getStatus(): { subtitle: string; tone: Tone } {
    if (hasFailedMessage) return { subtitle: t('coaching.shortcut.failed'), tone: 'error' };
    if (unreadCount > 0)
      return { subtitle: t('coaching.shortcut.unread', { count: unreadCount }), tone: 'primary' };
    return { subtitle: t('coaching.shortcut.idle'), tone: 'primary' };
  }

  return (
    <ShortcutCard
      icon={MessagesSquare}
      title={t('coaching.title')}
      {...getStatus()}
      onPress={() => navigation.navigate('Coaching')}
    />
  );
}
