import { Button, Card, illustrations, Row, Stack, Text, useIsLargeText } from '@/design-system';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface FirstAdventurePromptProps {
  childName: string;
  onPress: () => void;
}

/** Shorter than EmptyState, so that its button is on screen below the stamps. */
export function FirstAdventurePrompt({ childName, onPress }: FirstAdventurePromptProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Card gap="md" style={styles.card}>
      <Row gap="md">
        {!isLargeText && (
          <Image
            source={illustrations.emptyState}
            accessibilityLabel=""
            contentFit="contain"
            style={styles.illustration}
          />
        )}
        <Stack flex={1}>
          <Text role="heading" variant="subheading">
            {t('passport.adventures.emptyTitle')}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('passport.adventures.emptyMessage', { name: childName })}
          </Text>
        </Stack>
      </Row>
      <Button label={t('passport.adventures.logFirst')} icon={Camera} size="medium" onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 6 },
  illustration: { width: '38%', maxWidth: 150, aspectRatio: 400 / 280 },
});
