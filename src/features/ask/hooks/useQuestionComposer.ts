import {
  DAILY_QUESTION_LIMIT,
  EMERGENCY_ANSWER,
  MAX_QUESTION_LENGTH,
  questionTextSchema,
  type AskQuestionRequest,
  type Question,
} from '@domain/ask';
import { isEmergency } from '@domain/emergency';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { createId } from '@/services/ids';
import { getServerTime, useSession } from '@/services/session';
import { readSetting, useDocument, useDraft, type Setting } from '@/services/store';
import { showErrorToast } from '@/services/toast';
import { questionsCollection } from '../questions';

const questionDraft: Setting<string> = { name: 'drafts/question', defaultValue: '' };

interface QuestionComposer {
  draftText: string;
  validationError: string | undefined;
  /** The question that is waiting for its answer. */
  pendingText: string | null;
  changeText: (text: string) => void;
  sendQuestion: (text: string) => void;
}

export function useQuestionComposer(childId: string): QuestionComposer {
  const { t } = useTranslation();
  const session = useSession();
  const [draftText, saveDraft, clearDraft] = useDraft(questionDraft);
  const [validationError, setValidationError] = useState<string>();

  function requestAnswer(request: AskQuestionRequest): Promise<Question> {
    return session.services.backend.callFunction('askQuestion', request);
  }

  function showAnswer(question: Question): void {
    session.store.put(questionsCollection, question);
    // The parent may have begun the next question meanwhile.
    if (readSetting(session.store, questionDraft).trim() === question.text) clearDraft();
  }

  const mutation = useMutation({
    mutationFn: requestAnswer,
    onSuccess: showAnswer,
    onError: (error) =>
      showErrorToast(error, { questionLimitReached: t('ask.limitReached', { limit: DAILY_QUESTION_LIMIT }) }),
  });

  /** The advice never waits for the server, which is told only for the history on other devices. */
  function answerEmergency(text: string): void {
    const id = createId();
    showAnswer({ id, childId, text, createdAt: getServerTime(session), ...EMERGENCY_ANSWER });
    // A question that is still pending would be shown last and scroll the advice out of view.
    mutation.reset();
    // The server could answer truncated text differently, and its answer would replace the advice.
    if (text.length > MAX_QUESTION_LENGTH) return;
    requestAnswer({ questionId: id, childId, text }).catch(() => undefined);
  }

  function sendQuestion(rawText: string): void {
    const text = rawText.trim();
    if (isEmergency(text)) answerEmergency(text);
    else if (!questionTextSchema.safeParse(text).success) {
      return setValidationError(
        text ? t('ask.textTooLong', { limit: MAX_QUESTION_LENGTH }) : t('ask.emptyText'),
      );
    } else if (!mutation.isPending) {
      // A failed request may have reached the server. With the same id, the retry is not counted again.
      const isRetry = mutation.isError && mutation.variables.text === text;
      mutation.mutate({ questionId: isRetry ? mutation.variables.questionId : createId(), childId, text });
    }
    setValidationError(undefined);
    Keyboard.dismiss();
  }

  function changeText(text: string): void {
    saveDraft(text);
    setValidationError(undefined);
  }

  const isAnswerStored = useDocument(questionsCollection, mutation.variables?.questionId ?? '') !== null;
  const pendingText = mutation.isPending && !isAnswerStored ? mutation.variables.text : null;
  return { draftText, validationError, pendingText, changeText, sendQuestion };
}
