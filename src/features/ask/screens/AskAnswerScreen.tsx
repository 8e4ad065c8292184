import { format } from 'date-fns/format';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, MessageBubble, Screen } from '@/design-system';
import type { ScreenProps } from '@/features/routes';
import { useDocument } from '@/services/store';
import { AnswerCard } from '../components/AnswerCard';
import { CoachingLink } from '../components/CoachingLink';
import { questionsCollection } from '../questions';

export function AskAnswerScreen({ route }: ScreenProps<'AskAnswer'>): ReactElement {
  const { t } = useTranslation();
  const question = useDocument(questionsCollection, route.params.questionId);

  return (
    <Screen title={t('ask.history.answerTitle')}>
      {question ? (
        <>
          <MessageBubble
            isOwn
            text={question.text}
            footer={format(question.createdAt, 'd MMMM yyyy, HH:mm')}
          />
          <AnswerCard answer={question} />
          <CoachingLink question={question} />
        </>
      ) : (
        <ErrorState
          icon={SearchX}
          title={t('ask.history.missing')}
          message={t('ask.history.missingMessage')}
        />
      )}
    </Screen>
  );
}
