import { BEAD_KEYS } from '@domain/beads';
import { THREAD_STATUSES, type CoachThread, type ThreadStatus } from '@domain/coaching';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import {
  Badge,
  Button,
  Chip,
  EmptyState,
  listContentStyle,
  QueryView,
  SkeletonList,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { formatLastMessage, formatMessageTime, prefixChildAge } from '../formatMessage';
import { useInbox, useWaitingThreadCount } from '../hooks/useInbox';
import { ThreadCard } from './ThreadCard';

function InboxThreadCard({ thread }: { thread: CoachThread }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId, childId, family, status, statusChangedAt } = thread;
  const beadCount = t('coaching.staff.beadCount', {
    count: family.earnedBeadKeys.length,
    total: BEAD_KEYS.length,
  });

  return (
    <ThreadCard
      childName={family.childName}
      title={family.childName}
      subtitle={prefixChildAge(family, beadCount)}
      preview={formatLastMessage(thread, false)}
      details={
        status === 'open' ? (
          <Badge
            tone="warning"
            icon={Clock}
            label={t('coaching.staff.waiting', { duration: formatDistanceToNowStrict(statusChangedAt) })}
          />
        ) : (
          <Badge label={formatMessageTime(statusChangedAt)} />
        )
      }
      onPress={() => navigation.navigate('CoachThread', { userId, childId })}
    />
  );
}

export function CoachingInboxPane(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<ThreadStatus>('open');
  const inbox = useInbox(status);
  const waitingCount = useWaitingThreadCount();
  const hasPageError = inbox.isError && inbox.hasNextPage;

  return (
    <FlatList
      data={inbox.data}
      keyExtractor={(thread) => thread.id}
      renderItem={({ item }) => <InboxThreadCard thread={item} />}
      onEndReached={inbox.fetchNextPage}
      contentContainerStyle={listContentStyle}
      ListHeaderComponent={
        <Stack gap="md">
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.filters}
          >
            {THREAD_STATUSES.map((option) => (
              <Chip
                key={option}
                label={t(`coaching.statuses.${option}`)}
                isSelected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ScrollView>
          {status === 'open' && waitingCount ? (
            <Text role="heading" variant="heading">
              {t('coaching.staff.waitingCount', { count: waitingCount })}
            </Text>
          ) : null}
        </Stack>
      }
      ListEmptyComponent={
        <QueryView query={inbox} skeleton={<SkeletonList rowHeight={140} />}>
          {() => (
            <EmptyState
              title={t(`coaching.staff.empty.${status}.title`)}
              message={t(`coaching.staff.empty.${status}.message`)}
            />
          )}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {inbox.isFetchingNextPage && <SkeletonList rowCount={1} rowHeight={140} />}
          {hasPageError && (
            <Button variant="plain" label={t('common.tryAgain')} onPress={inbox.fetchNextPage} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ filters: { gap: spacing.sm } });
