import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutCard } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useDocumentCount } from '@/services/store';
import { savedDownloadsCollection } from '../collections';

export function DownloadsShortcut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useDocumentCount(savedDownloadsCollection);

  return (
    <ShortcutCard
      title={t('downloads.title')}
      icon={Download}
      tone="success"
      subtitle={count > 0 ? t('downloads.offlineCount', { count }) : t('downloads.shortcutHint')}
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
