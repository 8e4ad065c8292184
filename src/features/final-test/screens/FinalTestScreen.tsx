import type { Child } from '@domain/children';
import { findClip, isEditable } from '@domain/finalTest';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import { useReducer, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DiscardChangesDialog,
  Notice,
  QueryView,
  Row,
  Screen,
  SkeletonList,
  spacing,
  Text,
  type ScreenScrollRef,
} from '@/design-system';
import { ChildSwitcher, useChildren, useSelectedChild } from '@/features/children';
import { ClipActions } from '../components/ClipActions';
import { DiplomaCard } from '../components/DiplomaCard';
import { ExerciseCard } from '../components/ExerciseCard';
import { SubmitFooter } from '../components/SubmitFooter';
import { TestSummaryCard } from '../components/TestSummaryCard';
import { useFinalTestQuery, type FinalTest } from '../hooks/useFinalTest';
import { useUploadPercent } from '../sendAttempt';

export function FinalTestScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();
  const testQuery = useFinalTestQuery(child.id);

  if (testQuery.data) return <ChildTest key={child.id} child={child} test={testQuery.data} />;
  return (
    <Screen title={t('finalTest.title')}>
      <QueryView query={testQuery} skeleton={<SkeletonList rowCount={7} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function ChildTest({ child, test }: { child: Child; test: FinalTest }): ReactElement {
  const { t } = useTranslation();
  const { status, submission, exercises, clips, missingExercises } = test;
  const hasSiblings = useChildren().length > 1;
  const isUploading = useUploadPercent(child.id) !== null;
  const [isBlockShown, setIsBlockShown] = useState(false);
  const [pickCount, changePickCount] = useReducer(
    (count: number, difference: number) => count + difference,
    0,
  );
  const isPreparingClip = pickCount > 0;
  // Undefined follows the first missing exercise, and null collapses all.
  const [selectedKey, setSelectedKey] = useState<string | null>();
  const scrollRef = useRef<ScreenScrollRef>(null);
  const cardOffsetsRef = useRef(new Map<string, number>());
  const firstMissingKey = missingExercises[0]?.key;
  const expandedKey = selectedKey === undefined ? firstMissingKey : selectedKey;

  function showMissingExercises(): void {
    setIsBlockShown(true);
    const offset = cardOffsetsRef.current.get(firstMissingKey ?? '') ?? 0;
    scrollRef.current?.scrollTo({ y: Math.max(0, offset - spacing.huge) });
  }

  return (
    <Screen
      title={t('finalTest.title')}
      scrollRef={scrollRef}
      footer={
        isEditable(status) && (
          <SubmitFooter
            child={child}
            test={test}
            isBlockShown={isBlockShown}
            isPreparingClip={isPreparingClip}
            onBlocked={showMissingExercises}
          />
        )
      }
    >
      {hasSiblings && (
        <Row justify="center">
          <ChildSwitcher isDisabled={isPreparingClip} />
        </Row>
      )}
      {submission?.certificateId ? (
        <DiplomaCard name={child.name} certificateId={submission.certificateId} />
      ) : (
        <TestSummaryCard test={test} name={child.name} />
      )}
      {submission?.feedback ? (
        <Notice
          tone={status === 'passed' ? 'success' : 'warning'}
          icon={MessageCircle}
          title={t('finalTest.feedbackTitle', { reviewerName: submission.reviewerName ?? '' })}
          message={submission.feedback}
        />
      ) : null}
      {status === 'passed' && <Notice icon={Users} message={t('finalTest.diploma.supervision')} />}
      {isEditable(status) && (
        <Notice icon={Users} title={t('finalTest.filming.title')} message={t('finalTest.filming.message')} />
      )}
      {exercises.map((exercise) => {
        const clip = findClip(clips, exercise.key);
        const isExpanded = exercise.key === expandedKey;
        const isHighlighted = isBlockShown && !clip;
        return (
          <ExerciseCard
            key={exercise.key}
            exercise={exercise}
            clip={clip}
            isExpanded={isExpanded}
            isDone={clip !== undefined && status !== 'needsRetry'}
            isHighlighted={isHighlighted}
            onToggle={() => setSelectedKey(isExpanded ? null : exercise.key)}
            onLayout={({ nativeEvent }) => cardOffsetsRef.current.set(exercise.key, nativeEvent.layout.y)}
          >
            {isEditable(status) && !isUploading && (
              <ClipActions
                childId={child.id}
                exercise={exercise}
                hasClip={clip !== undefined}
                isVisible={isExpanded || isHighlighted}
                isHighlighted={isHighlighted}
                onPickCountChange={changePickCount}
              />
            )}
          </ExerciseCard>
        );
      })}
      <Text variant="small" color="textSecondary" align="center">
        {t('finalTest.privacy')}
      </Text>
      <DiscardChangesDialog hasChanges={isPreparingClip} />
    </Screen>
  );
}
