import type { Child } from '@domain/children';
import { countUnreadReplies, type CoachThread } from '@domain/coaching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { formatLastMessage, formatMessageTime } from '../formatMessage';
import { useFailedChildIds } from '../hooks/useCoachingAlerts';
import { ThreadCard } from './ThreadCard';

function ThreadStatus({ thread }: { thread: CoachThread }): ReactElement {
  const { t } = useTranslation();
  const unreadCount = countUnreadReplies(thread);

  return (
    <>
      {unreadCount > 0 ? (
        <Badge tone="accent" label={t('coaching.unreadBadge', { count: unreadCount })} />
      ) : (
        <Badge
          tone={thread.status === 'open' ? 'warning' : 'primary'}
          label={t(`coaching.statuses.${thread.status}`)}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {formatMessageTime(thread.lastMessage.createdAt)}
      </Text>
    </>
  );
}

export function FamilyThreadCard({ child, thread }: { child: Child; thread?: CoachThread }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasFailedMessage = useFailedChildIds().includes(child.id);

  return (
    <ThreadCard
      childName={child.name}
      title={t('coaching.thread.about', { name: child.name })}
      preview={thread ? formatLastMessage(thread, true) : t('coaching.list.start')}
      details={
        hasFailedMessage ? (
          <Badge tone="error" icon={CircleAlert} label={t('coaching.list.notSent')} />
        ) : (
          thread && <ThreadStatus thread={thread} />
        )
      }
      onPress={() => navigation.navigate('CoachThread', { userId: child.userId, childId: child.id })}
    />
  );
}
