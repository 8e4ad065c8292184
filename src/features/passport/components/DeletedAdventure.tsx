import { EmptyState, Screen } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Replaces a screen whose adventure was deleted on another device. */
export function DeletedAdventure(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Screen title={t('passport.adventure.title')} onBack={navigation.goBack}>
      <EmptyState
        title={t('passport.adventure.goneTitle')}
        message={t('passport.adventure.goneMessage')}
        action={{
          label: t('passport.adventure.backToPassport'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Passport' }),
        }}
      />
    </Screen>
  );
}
