import type { Post, PostComment } from '@domain/community';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Card, listContentStyle, QueryView, SkeletonList, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useComments, useRefreshPost } from '../hooks/useCommunityQueries';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { AuthorRow } from './AuthorRow';
import { ContributionBody } from './ContributionBody';
import { ContributionMenu } from './ContributionMenu';
import { PageFooter } from './PageFooter';

function CommentCard({ comment, onRemoved }: { comment: PostComment; onRemoved: () => void }): ReactElement {
  return (
    <Card role="article" radius="row" gap="xs">
      <AuthorRow
        contribution={comment}
        avatarSize={36}
        trailing={<ContributionMenu contribution={comment} onRemoved={onRemoved} />}
      />
      <ContributionBody contribution={comment} />
    </Card>
  );
}

interface PostThreadProps {
  post: Post;
  /** The comments that the member has sent since opening the post. */
  sentComments: PostComment[];
  listRef: Ref<FlatList<PostComment>>;
  onCommentRemoved: (commentId: string) => void;
}

export function PostThread({ post, sentComments, listRef, onCommentRemoved }: PostThreadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const commentsQuery = useComments(post.id);
  const refreshPost = useRefreshPost();
  const refreshControl = usePullToRefresh(() => refreshPost(post.id));

  const loadedIds = new Set(commentsQuery.data?.map(({ id }) => id));
  const unloadedSentComments = commentsQuery.hasNextPage
    ? sentComments.filter(({ id }) => !loadedIds.has(id))
    : [];
  // A page loaded by scrolling would push the member's new comment out of view.
  const loadsOnScroll = !commentsQuery.isError && unloadedSentComments.length === 0;

  function renderComment(comment: PostComment): ReactElement {
    return <CommentCard key={comment.id} comment={comment} onRemoved={() => onCommentRemoved(comment.id)} />;
  }

  /** A slow deletion can finish after the member has left. */
  function leaveScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <Stack gap="xl">
      <Card gap="sm">
        <AuthorRow
          contribution={post}
          trailing={<ContributionMenu contribution={post} onRemoved={leaveScreen} />}
        />
        <ContributionBody contribution={post} />
      </Card>
      <Text role="heading" variant="heading">
        {t('community.post.comments')}
      </Text>
    </Stack>
  );
  const placeholder = (
    <QueryView query={commentsQuery} skeleton={<SkeletonList rowCount={2} rowHeight={104} />}>
      {() => <Text color="textSecondary">{t('community.post.noComments')}</Text>}
    </QueryView>
  );

  return (
    <FlatList
      ref={listRef}
      data={commentsQuery.data}
      renderItem={({ item }) => renderComment(item)}
      refreshControl={refreshControl}
      onEndReached={loadsOnScroll ? commentsQuery.fetchNextPage : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={placeholder}
      ListFooterComponent={
        <Stack gap="md">
          <PageFooter query={commentsQuery} />
          {unloadedSentComments.map(renderComment)}
        </Stack>
      }
      contentContainerStyle={listContentStyle}
    />
  );
}
