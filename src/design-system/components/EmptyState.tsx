import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { illustrations } from '../illustrations';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { spacing } from '../tokens';
import { Button, type ButtonProps } from './Button';

interface EmptyStateProps {
  title: string;
  message: string;
  action?: ButtonProps;
  /** A smaller form for a section that shares the screen with other content. */
  isCompact?: boolean;
}

export function EmptyState({ title, message, action, isCompact = false }: EmptyStateProps): ReactElement {
  return (
    <Stack gap={isCompact ? 'md' : 'xl'} align="center" justify="center" style={styles.container}>
      <Image
        source={illustrations.emptyState}
        accessibilityLabel=""
        contentFit="contain"
        style={isCompact ? styles.compactIllustration : styles.illustration}
      />
      <Stack gap="sm" style={styles.text}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.lg },
  illustration: { width: '100%', maxWidth: 330, aspectRatio: 400 / 280 },
  compactIllustration: { width: 180, height: 126 },
  text: { width: '100%', maxWidth: 320 },
});
