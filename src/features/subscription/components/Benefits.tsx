import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile, Row, spacing, Stack, Text } from '@/design-system';

const BENEFIT_KEYS = ['courses', 'videos', 'resume'] as const;

export function Benefits(): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="xs" style={styles.list}>
      {BENEFIT_KEYS.map((key) => (
        <Row key={key} gap="sm" align="flex-start" style={styles.benefit}>
          <IconTile icon={Check} tone="success" size={24} isRound />
          <Text style={styles.text}>{t(`subscription.benefits.${key}`)}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', marginBottom: spacing.xs },
  benefit: { paddingVertical: 1 },
  text: { flexShrink: 1 },
});
