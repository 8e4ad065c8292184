import { Button, Icon, spacing, Text, useTheme } from '@/design-system';
import { useIsOnline } from '@/services/network/connectivity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { MediaUriState } from '../hooks/useMediaUri';

interface MediaStatusProps {
  state: MediaUriState;
  errorMessage: string;
}

/** The loading and error states of a photo or video on the dark media background. */
export function MediaStatus({ state, errorMessage }: MediaStatusProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  return (
    <View style={styles.status}>
      {state.isError ? (
        <>
          <Icon icon={isOnline ? CircleAlert : WifiOff} color="onMediaBackground" size={28} />
          <Text role="alert" color="onMediaBackground" align="center">
            {isOnline ? errorMessage : t('common.needsConnection')}
          </Text>
          <Button label={t('common.tryAgain')} variant="tonal" size="medium" onPress={state.retry} />
        </>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.onMediaBackground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.md },
});
