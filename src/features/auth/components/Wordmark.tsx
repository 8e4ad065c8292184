import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, illustrations, Row, Stack, Text } from '@/design-system';

export function Wordmark(): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="xs">
      <Row gap="md" justify="center" wrap>
        <Avatar name={t('auth.appName')} image={illustrations.logoMark} />
        <Text role="heading" variant="display">
          {t('auth.appName')}
        </Text>
      </Row>
      <Text color="textSecondary" align="center">
        {t('auth.tagline')}
      </Text>
    </Stack>
  );
}
