import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyState, listContentStyle, QueryView, Row, Text } from '@/design-system';
import { useModerationQueue } from '../hooks/useCommunityQueries';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ModerationCard } from './ModerationCard';
import { PostsSkeleton } from './PostsSkeleton';

function QueueHeader({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();

  return (
    <Row gap="md" justify="space-between" wrap>
      <Text role="heading" variant="heading">
        {t('community.moderation.count', { count })}
      </Text>
      <Text variant="small" color="textSecondary">
        {t('community.moderation.order')}
      </Text>
    </Row>
  );
}

export function ModerationPane(): ReactElement {
  const { t } = useTranslation();
  const queueQuery = useModerationQueue();
  const refreshControl = usePullToRefresh(queueQuery.refetch);

  return (
    <QueryView query={queueQuery} skeleton={<PostsSkeleton />}>
      {(contributions) => (
        <FlatList
          data={contributions}
          renderItem={({ item }) => <ModerationCard contribution={item} />}
          refreshControl={refreshControl}
          ListHeaderComponent={contributions.length > 0 ? <QueueHeader count={contributions.length} /> : null}
          ListEmptyComponent={
            <EmptyState
              title={t('community.moderation.emptyTitle')}
              message={t('community.moderation.emptyMessage')}
            />
          }
          contentContainerStyle={listContentStyle}
        />
      )}
    </QueryView>
  );
}
