import {
  assessmentSchema,
  MAX_FEEDBACK_LENGTH,
  type Assessment,
  type TestSubmission,
  type Verdict,
} from '@domain/finalTest';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ConfirmDialog, Notice, Row, TextField, type ButtonProps } from '@/design-system';
import { useDraft } from '@/services/store';
import { showErrorToast, showToast } from '@/services/toast';
import { getAttemptReference, useAssessTest } from '../hooks/useReviewQueue';
import { ReviewClipStrip } from './ReviewClipStrip';

const EMPTY_DRAFT = { feedback: '', watchedKeys: [] as string[] };

export function ReviewForm({ submission }: { submission: TestSubmission }): ReactElement {
  const { t } = useTranslation();
  const { diplomaName: name, clips, previousFeedback } = submission;
  const [draft, saveDraft, clearDraft] = useDraft({
    name: `review/${submission.id}/${submission.attemptId}`,
    defaultValue: EMPTY_DRAFT,
  });
  const [feedbackError, setFeedbackError] = useState<string>();
  const [unconfirmedPass, setUnconfirmedPass] = useState<Assessment | null>(null);
  const { mutateAsync: assessTest, isPending, isSuccess, variables } = useAssessTest();
  const pendingVerdict = isPending ? variables.assessment.verdict : null;
  const unwatchedCount = clips.length - draft.watchedKeys.length;

  async function sendAssessment(assessment: Assessment): Promise<void> {
    setUnconfirmedPass(null);
    try {
      await assessTest({ ...getAttemptReference(submission), assessment });
      clearDraft();
      showToast(t(`finalTest.review.verdicts.${assessment.verdict}`, { name }), 'success');
    } catch (error) {
      showErrorToast(error, t('finalTest.review.refusals', { returnObjects: true }));
    }
  }

  function chooseVerdict(verdict: Verdict): void {
    const { data: assessment, error } = assessmentSchema.safeParse({ verdict, feedback: draft.feedback });
    if (!assessment) {
      const key = error.issues[0]?.message === 'feedbackTooLong' ? 'feedbackTooLong' : 'feedbackRequired';
      return setFeedbackError(t(`finalTest.review.${key}`, { limit: MAX_FEEDBACK_LENGTH }));
    }
    setFeedbackError(undefined);
    if (verdict === 'passed') setUnconfirmedPass(assessment);
    else void sendAssessment(assessment);
  }

  function changeFeedback(feedback: string): void {
    saveDraft({ ...draft, feedback });
    setFeedbackError(undefined);
  }

  function getVerdictButtonProps(verdict: Verdict): Omit<ButtonProps, 'label'> {
    return {
      size: 'medium',
      isLoading: pendingVerdict === verdict,
      isDisabled: isSuccess || (isPending && pendingVerdict !== verdict),
      onPress: () => chooseVerdict(verdict),
      style: styles.button,
    };
  }

  return (
    <>
      <ReviewClipStrip
        clips={clips}
        watchedKeys={draft.watchedKeys}
        onWatch={(exerciseKey) =>
          saveDraft({ ...draft, watchedKeys: [...new Set([...draft.watchedKeys, exerciseKey])] })
        }
      />
      {previousFeedback ? (
        <Notice
          icon={MessageCircle}
          title={t('finalTest.review.previousFeedback')}
          message={previousFeedback}
        />
      ) : null}
      <TextField
        multiline
        label={t('finalTest.review.feedback')}
        value={draft.feedback}
        error={feedbackError}
        onChangeText={changeFeedback}
      />
      <Row gap="sm" wrap>
        <Button
          variant="tonal"
          icon={RotateCcw}
          label={t('finalTest.review.retry')}
          {...getVerdictButtonProps('needsRetry')}
        />
        <Button icon={Check} label={t('finalTest.review.pass')} {...getVerdictButtonProps('passed')} />
      </Row>
      {unconfirmedPass && (
        <ConfirmDialog
          isVisible
          title={t('finalTest.review.confirmTitle')}
          message={t('finalTest.review.confirmMessage', { name })}
          confirmLabel={t('finalTest.review.confirm')}
          onConfirm={() => sendAssessment(unconfirmedPass)}
          onCancel={() => setUnconfirmedPass(null)}
        >
          {unwatchedCount > 0 && (
            <Notice tone="warning" message={t('finalTest.review.unwatched', { count: unwatchedCount })} />
          )}
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
