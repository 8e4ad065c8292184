import type { Question } from '@domain/ask';
import { format } from 'date-fns/format';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, IconTile, Row, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';

const KIND_APPEARANCES = {
  lesson: { icon: BookOpen, tone: 'primary' },
  noMatch: { icon: SearchX, tone: 'warning' },
  emergency: { icon: Siren, tone: 'error' },
} as const;

export function QuestionRow({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card radius="row" onPress={() => navigation.navigate('AskAnswer', { questionId: question.id })}>
      <Row gap="md">
        <IconTile {...KIND_APPEARANCES[question.kind]} />
        <Stack flex={1}>
          <Text variant="rowTitle" numberOfLines={2}>
            {question.text}
          </Text>
          <Text variant="small" color="textSecondary">
            {format(question.createdAt, 'd MMM yyyy')} · {t(`ask.history.kinds.${question.kind}`)}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} color="textSecondary" size={20} />
      </Row>
    </Card>
  );
}
