import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;

  return (
    <Row role="alert" aria-live="polite" accessible gap="xs" style={styles.shrink}>
      <Icon icon={CircleAlert} color="error" size={16} strokeWidth={2.4} />
      <Text variant="label" color="error" style={styles.shrink}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
