import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '@/design-system';

interface MessageStatusProps {
  icon: ReactNode;
  text: string;
  isError?: boolean;
}

export function MessageStatus({ icon, text, isError = false }: MessageStatusProps): ReactElement {
  return (
    <Row gap="xs" role={isError ? 'alert' : undefined} aria-live={isError ? 'polite' : undefined}>
      <View aria-hidden>{icon}</View>
      <Text variant="caption" color={isError ? 'error' : 'textSecondary'} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
