import type { PostComment } from '@domain/community';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { ErrorState, QueryView, Screen } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { CommentComposer } from '../components/CommentComposer';
import { PostsSkeleton } from '../components/PostsSkeleton';
import { PostThread } from '../components/PostThread';
import { usePost } from '../hooks/useCommunityQueries';

const LAYOUT_DELAY_MS = 150;

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const { t } = useTranslation();
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const listRef = useRef<FlatList<PostComment>>(null);

  /** A list can scroll only to rows that it has measured. */
  function showNewestComment(): void {
    setTimeout(() => listRef.current?.scrollToEnd(), LAYOUT_DELAY_MS);
  }

  return (
    <Screen
      title={t('community.post.title')}
      isScrollable={false}
      footer={postQuery.data && <CommentComposer key={postId} postId={postId} onSent={showNewestComment} />}
    >
      <QueryView query={postQuery} skeleton={<PostsSkeleton />}>
        {(post) =>
          post ? (
            <PostThread post={post} listRef={listRef} />
          ) : (
            <ErrorState
              icon={EyeOff}
              title={t('community.post.missingTitle')}
              message={t('community.post.missingMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
