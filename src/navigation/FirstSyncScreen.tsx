import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ErrorState, illustrations, Screen, Skeleton, Stack, Text } from '@/design-system';
import { useServices } from '@/services/services';
import type { QueryState } from '@/services/store';

/** Shown until the account's first data reaches this device. */
export function FirstSyncScreen({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();

  return (
    <Screen contentStyle={styles.content}>
      {query.isError ? (
        <>
          <ErrorState
            title={t('navigation.firstSync.errorTitle')}
            message={t('navigation.firstSync.errorMessage')}
            onRetry={query.refetch}
          />
          <Button variant="plain" label={t('navigation.firstSync.signOut')} onPress={auth.signOut} />
        </>
      ) : (
        <Stack
          role="progressbar"
          accessible
          aria-busy
          aria-label={t('navigation.firstSync.loading')}
          align="center"
          gap="lg"
        >
          <Image source={illustrations.logoMark} accessibilityLabel="" style={styles.logo} />
          <Text variant="heading" align="center">
            {t('navigation.firstSync.loading')}
          </Text>
          <Skeleton width={160} height={8} />
        </Stack>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  logo: { width: 112, height: 112 },
});
