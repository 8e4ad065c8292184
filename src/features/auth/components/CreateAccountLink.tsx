import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text } from '@/design-system';
import { useOpenWebsitePage } from '@/services/website/useOpenWebsitePage';

export function CreateAccountLink(): ReactElement {
  const { t } = useTranslation();
  const openWebsitePage = useOpenWebsitePage();

  return (
    <Pressable role="link" onPress={() => openWebsitePage('createAccount')}>
      <Text variant="small" color="textSecondary" align="center">
        {t('auth.newHere')}{' '}
        <Text variant="label" color="primary">
          {t('auth.createAccount')}
        </Text>
      </Text>
    </Pressable>
  );
}
