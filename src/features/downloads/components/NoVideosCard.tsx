import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';

export function NoVideosCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <Card gap="md" radius="row">
      <Stack>
        <Text variant="rowTitle">{t('downloads.noVideos.title')}</Text>
        <Text variant="small" color="textSecondary">
          {t('downloads.noVideos.message')}
        </Text>
      </Stack>
      <Button
        label={t('downloads.noVideos.action')}
        icon={Route}
        variant="tonal"
        size="medium"
        onPress={() => navigation.popTo('Tabs', { screen: 'Route' })}
      />
    </Card>
  );
}
