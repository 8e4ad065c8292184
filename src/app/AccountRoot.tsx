import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConnectionBanner, createThemedStyles, fontAssets } from '@/design-system';
import { SignedInNavigator } from '@/navigation/SignedInNavigator';
import { SignedOutNavigator } from '@/navigation/SignedOutNavigator';
import { useIsOnline } from '@/services/network/connectivity';
import { useServices } from '@/services/services';
import { SessionContext } from '@/services/session/session';
import { ToastHost } from './ToastHost';
import { trackAccount, type AccountState } from './trackAccount';

/** Renders the navigator for the signed-in account, or the signed-out one. */
export function AccountRoot(): ReactElement | null {
  const services = useServices();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [account, setAccount] = useState<AccountState | null>(null);
  const isReady = account !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => trackAccount(services, setAccount), [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  const { session, queryClient } = account;

  return (
    <View style={styles.root}>
      {session && !isOnline && <ConnectionBanner />}
      {/* The banner covers the top inset, so the screens measure their insets below it. */}
      <SafeAreaProvider>
        <QueryClientProvider key={session?.userId} client={queryClient}>
          <SessionContext value={session}>
            {session ? <SignedInNavigator /> : <SignedOutNavigator />}
          </SessionContext>
        </QueryClientProvider>
        <ToastHost />
      </SafeAreaProvider>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
