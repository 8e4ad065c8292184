import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useDocumentCount } from '@/services/store';
import { savedDownloadsCollection } from '../collections';

export function DownloadsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useDocumentCount(savedDownloadsCollection);

  return (
    <ListRow
      title={t('downloads.title')}
      icon={Download}
      tone="primary"
      value={count > 0 ? t('downloads.offlineCount', { count }) : undefined}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
