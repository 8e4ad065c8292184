import type { TestSubmission } from '@domain/finalTest';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, View } from 'react-native';
import { Button, EmptyState, listContentStyle, QueryView, Row, SkeletonList, Text } from '@/design-system';
import {
  getAttemptReference,
  useRefreshReviewQueue,
  useReviewQueue,
  useReviewQueueCount,
  useStartReview,
} from '../hooks/useReviewQueue';
import { ReviewCard } from './ReviewCard';

export function TestReviewPane(): ReactElement {
  const { t } = useTranslation();
  const queue = useReviewQueue();
  const queueCount = useReviewQueueCount();
  const refreshQueue = useRefreshReviewQueue();
  const { mutate: startReview } = useStartReview();
  const [expandedAttemptId, setExpandedAttemptId] = useState<string | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<TestSubmission>>(null);

  function toggleSubmission(submission: TestSubmission): void {
    if (submission.attemptId === expandedAttemptId) return setExpandedAttemptId(null);
    setExpandedAttemptId(submission.attemptId);
    // The status only informs others, so the review goes on if this call fails.
    if (submission.status === 'submitted') startReview(getAttemptReference(submission));
  }

  function refreshManually(): void {
    setIsRefreshing(true);
    void refreshQueue().finally(() => setIsRefreshing(false));
  }

  /** The list shrinks when the keyboard opens, which would hide the feedback field and the verdict buttons. */
  function revealReviewForm(): void {
    const item = queue.data?.find(({ attemptId }) => attemptId === expandedAttemptId);
    if (item && Keyboard.isVisible()) listRef.current?.scrollToItem({ item, viewPosition: 1 });
  }

  function renderFooter(): ReactElement | null {
    if (queue.isError)
      return (
        <Button
          variant="tonal"
          icon={RotateCw}
          label={t('finalTest.review.reload')}
          isLoading={isRefreshing}
          onPress={refreshManually}
        />
      );
    return queue.hasNextPage ? <SkeletonList rowCount={1} /> : null;
  }

  const header = (
    <Row gap="sm" justify="space-between" wrap>
      <Text role="heading" variant="heading">
        {t('finalTest.review.count', { count: Math.max(queueCount, queue.data?.length ?? 0) })}
      </Text>
      <Text variant="small" color="textSecondary">
        {t('finalTest.review.order')}
      </Text>
    </Row>
  );
  const emptyState = (
    <EmptyState
      title={t('finalTest.review.emptyTitle')}
      message={t('finalTest.review.emptyMessage')}
      action={{
        label: t('finalTest.review.refresh'),
        icon: RotateCw,
        variant: 'tonal',
        isLoading: isRefreshing,
        onPress: refreshManually,
      }}
    />
  );
  const skeleton = (
    <View style={listContentStyle}>
      <SkeletonList rowCount={5} rowHeight={84} />
    </View>
  );

  return (
    <QueryView query={queue} skeleton={skeleton}>
      {(submissions) => (
        <FlatList
          ref={listRef}
          data={submissions}
          keyExtractor={({ id, attemptId }) => `${id}/${attemptId}`}
          renderItem={({ item }) => (
            <ReviewCard
              submission={item}
              isExpanded={item.attemptId === expandedAttemptId}
              onToggle={() => toggleSubmission(item)}
            />
          )}
          contentContainerStyle={listContentStyle}
          keyboardShouldPersistTaps="handled"
          refreshing={isRefreshing}
          onRefresh={refreshManually}
          onEndReached={queue.fetchNextPage}
          onLayout={revealReviewForm}
          ListHeaderComponent={submissions.length > 0 ? header : null}
          ListEmptyComponent={emptyState}
          ListFooterComponent={renderFooter()}
        />
      )}
    </QueryView>
  );
}
