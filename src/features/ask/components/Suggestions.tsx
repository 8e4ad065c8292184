import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { EmptyState, ListRow, ListSection } from '@/design-system';

const SUGGESTION_KEYS = ['backFloat', 'temperature', 'fear', 'swallowing'] as const;

export function Suggestions({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS.map((key) => t(`ask.suggestions.${key}`));

  return (
    <>
      <EmptyState isCompact title={t('ask.welcome.title')} message={t('ask.welcome.message')} />
      <ListSection>
        {suggestions.map((text) => (
          <ListRow key={text} title={text} icon={MessageCircleQuestionMark} onPress={() => onSelect(text)} />
        ))}
      </ListSection>
    </>
  );
}
