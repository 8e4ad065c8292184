import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/design-system';
import { useAppNavigation } from '@/features/routes';

export function MissingThread(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('coaching.title')}>
      <EmptyState
        title={t('coaching.thread.goneTitle')}
        message={t('coaching.thread.goneMessage')}
        action={{ label: t('coaching.thread.goneAction'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
