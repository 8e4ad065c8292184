import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, Toast } from '@/design-system';
import { dismissToast, useToastStore } from '@/services/toast';

const TOAST_DURATION_MS = 6000;
const HEADER_CLEARANCE = sizes.touchTarget + spacing.lg;

/** Toasts appear below the header, where they hide no Back button and the keyboard cannot cover them. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + HEADER_CLEARANCE }]}>
      <Toast message={toast.message} tone={toast.tone} onDismiss={dismissToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: sizes.screenPadding,
    right: sizes.screenPadding,
    pointerEvents: 'box-none',
  },
});
