import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/design-system';

export function MissingThread(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('coaching.title')}>
      <EmptyState title={t('coaching.thread.goneTitle')} message={t('coaching.thread.goneMessage')} />
    </Screen>
  );
}
