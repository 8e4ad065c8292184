import PenLine from 'lucide-react-native/icons/pen-line';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button, EmptyState, listContentStyle, Notice, QueryView, Stack } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useDocumentCount } from '@/services/store';
import { blockedMembersCollection } from '../blockedMembers';
import { useFeed } from '../hooks/useCommunityQueries';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { PageFooter } from './PageFooter';
import { PostCard } from './PostCard';
import { PostsSkeleton } from './PostsSkeleton';

const INITIAL_POST_COUNT = 4;

export function FeedPane(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const feedQuery = useFeed();
  const refreshControl = usePullToRefresh(feedQuery.refetch);
  const blockedCount = useDocumentCount(blockedMembersCollection);

  const header = (
    <Stack gap="sm">
      {feedQuery.isError && <Notice tone="warning" message={t('community.staleFeed')} />}
      {blockedCount > 0 && (
        <Button
          variant="plain"
          size="medium"
          icon={UserX}
          label={t('community.blocked.count', { count: blockedCount })}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      )}
    </Stack>
  );
  const emptyState = (
    <EmptyState
      title={t('community.emptyTitle')}
      message={t('community.emptyMessage')}
      action={{
        label: t('community.writeFirstPost'),
        icon: PenLine,
        onPress: () => navigation.navigate('NewPost'),
      }}
    />
  );

  return (
    <QueryView query={feedQuery} skeleton={<PostsSkeleton />}>
      {(posts) => (
        <FlatList
          aria-label={t('community.sections.feed')}
          data={posts}
          renderItem={({ item }) => <PostCard post={item} />}
          initialNumToRender={INITIAL_POST_COUNT}
          refreshControl={refreshControl}
          onEndReached={feedQuery.isError ? undefined : feedQuery.fetchNextPage}
          ListHeaderComponent={feedQuery.isError || blockedCount > 0 ? header : null}
          ListEmptyComponent={feedQuery.hasNextPage ? null : emptyState}
          ListFooterComponent={<PageFooter query={feedQuery} />}
          contentContainerStyle={listContentStyle}
        />
      )}
    </QueryView>
  );
}
