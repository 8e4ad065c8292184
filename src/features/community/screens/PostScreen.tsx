import type { PostComment } from '@domain/community';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { EmptyState, QueryView, Screen } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { CommentComposer } from '../components/CommentComposer';
import { PostsSkeleton } from '../components/PostsSkeleton';
import { PostThread } from '../components/PostThread';
import { usePost } from '../hooks/useCommunityQueries';

const LAYOUT_DELAY_MS = 150;

export function PostScreen({ navigation, route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const listRef = useRef<FlatList<PostComment>>(null);
  const [sentComments, setSentComments] = useState<PostComment[]>([]);

  function showSentComment(comment: PostComment): void {
    setSentComments((comments) => [...comments, comment]);
    // A list can scroll only to rows that it has measured.
    setTimeout(() => listRef.current?.scrollToEnd(), LAYOUT_DELAY_MS);
  }

  function removeSentComment(commentId: string): void {
    setSentComments((comments) => comments.filter(({ id }) => id !== commentId));
  }

  if (postQuery.data === null) {
    return (
      <Screen title={t('community.post.title')}>
        <EmptyState
          title={t('community.post.missingTitle')}
          message={t('community.post.missingMessage')}
          action={{ label: t('community.backToFeed'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('community.post.title')}
      isScrollable={false}
      footer={postQuery.data && <CommentComposer key={postId} postId={postId} onSent={showSentComment} />}
    >
      <QueryView query={postQuery} skeleton={<PostsSkeleton />}>
        {(post) =>
          post && (
            <PostThread
              post={post}
              sentComments={sentComments}
              listRef={listRef}
              onCommentRemoved={removeSentComment}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
