import { reloadAppAsync } from 'expo';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { createThemedStyles, EmptyState, sizes, spacing } from '@/design-system';
import type { CrashReporter } from '@/services/crash-reporter/crashReporter';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}

/** Uses no provider, since a provider may be what failed. */
function CrashScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        title={t('account.crash.title')}
        message={t('account.crash.message')}
        action={{ label: t('account.crash.restart'), icon: RotateCw, onPress: () => reloadAppAsync() }}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.huge },
}));
