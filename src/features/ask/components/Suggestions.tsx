import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { StyleSheet } from 'react-native';
import { Card, EmptyState, Icon, Row, Stack, Text } from '@/design-system';

const SUGGESTION_KEYS = ['backFloat', 'temperature', 'fear', 'swallowing'] as const;

export function Suggestions({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const suggestions = SUGGESTION_KEYS.map((key) => t(`ask.suggestions.${key}`));

  return (
    <>
      <EmptyState isCompact title={t('ask.welcome.title')} message={t('ask.welcome.message')} />
      <Stack gap="sm">
        {suggestions.map((text) => (
          <Card key={text} radius="row" padding="md" onPress={() => onSelect(text)}>
            <Row gap="sm">
              <Icon icon={MessageCircleQuestionMark} color="primary" size={20} />
              <Text variant="label" style={styles.text}>
                {text}
              </Text>
            </Row>
          </Card>
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
