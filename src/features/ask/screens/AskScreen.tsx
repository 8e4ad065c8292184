import { MAX_QUESTION_LENGTH } from '@domain/ask';
import { startOfDay } from 'date-fns/startOfDay';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MessageComposer, Screen, useIsLargeText } from '@/design-system';
import { useSelectedChild } from '@/features/children';
import { useAppNavigation } from '@/features/routes';
import { useDocuments } from '@/services/store';
import { Conversation } from '../components/Conversation';
import { QuotaCaption } from '../components/QuotaCaption';
import { useQuestionComposer } from '../hooks/useQuestionComposer';
import { useVisitTime } from '../hooks/useVisitTime';
import { questionsCollection } from '../questions';

/** The rest of today's questions are in the history. */
const CONVERSATION_LENGTH = 10;
/** A longer name would wrap inside the one-line input. */
const MAX_PLACEHOLDER_NAME_LENGTH = 8;

export function AskScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const child = useSelectedChild();
  const visitTime = useVisitTime();
  const composer = useQuestionComposer(child.id);
  const todaysQuestions = useDocuments(questionsCollection, { order: 'desc', limit: CONVERSATION_LENGTH })
    .filter(({ createdAt }) => createdAt >= startOfDay(visitTime).getTime())
    .reverse();
  const placeholder =
    child.name.length <= MAX_PLACEHOLDER_NAME_LENGTH
      ? t('ask.placeholder', { name: child.name })
      : t('ask.placeholderWithoutName');

  return (
    <Screen
      title={t('ask.title')}
      titleSize="large"
      subtitle={isLargeText ? undefined : t('ask.subtitle')}
      headerRight={
        <IconButton
          icon={History}
          label={t('ask.history.open')}
          onPress={() => navigation.navigate('AskHistory')}
        />
      }
      isScrollable={false}
      footerVariant="plain"
      footer={
        <>
          <QuotaCaption nowMs={visitTime} />
          <MessageComposer
            value={composer.draftText}
            onChangeText={composer.changeText}
            onSend={() => composer.sendQuestion(composer.draftText)}
            placeholder={placeholder}
            sendLabel={t('ask.send')}
            characterLimit={MAX_QUESTION_LENGTH}
            error={composer.validationError}
          />
        </>
      }
    >
      <Conversation
        questions={todaysQuestions}
        pendingText={composer.pendingText}
        onSelectSuggestion={composer.sendQuestion}
      />
    </Screen>
  );
}
