import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { spacing } from '../tokens';
import { Button } from './Button';
import { IconTile } from './IconTile';

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: IconComponent;
  onRetry?: () => unknown;
}

export function ErrorState({ title, message, icon = CloudAlert, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="xl" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} tone="error" size={88} isRound />
      <Stack role="alert" gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title ?? t('common.errorTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {message ?? t('common.errorMessage')}
        </Text>
      </Stack>
      {onRetry && <Button label={t('common.tryAgain')} icon={RotateCw} onPress={onRetry} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.xl },
  text: { width: '100%', maxWidth: 320 },
});
