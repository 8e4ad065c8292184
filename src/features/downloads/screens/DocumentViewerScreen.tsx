import { getCertificateSource, getFileSource, type DownloadSource } from '@domain/downloads';
import FileSearch from 'lucide-react-native/icons/file-search';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, IconButton, Screen, Skeleton } from '@/design-system';
import { useCatalog } from '@/features/catalog';
import { useAppNavigation, type ScreenProps } from '@/features/routes';
import { useSession } from '@/services/session';
import { useDocument, useSyncedQuery } from '@/services/store';
import { shareDownload } from '../actions';
import { certificatesCollection } from '../collections';
import { DocumentView } from '../components/DocumentView';
import { useDownloadState } from '../hooks/useDownloads';

function useDocumentSource(downloadId: string): DownloadSource | undefined {
  const file = useCatalog().files.find(({ id }) => id === downloadId);
  const certificate = useDocument(certificatesCollection, downloadId);
  if (certificate) return getCertificateSource(certificate);
  return file && getFileSource(file);
}

function DocumentScreen({ source }: { source: DownloadSource }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useAppNavigation();
  const { copyStatus, isLocked } = useDownloadState(source);

  if (isLocked) {
    const openSubscription = (): void =>
      navigation.navigate('Subscription', { courseId: source.courseId ?? undefined });
    return (
      <Screen title={source.title}>
        <EmptyState
          title={t('downloads.failures.locked.title')}
          message={t('downloads.failures.locked.message')}
          action={{ label: t('downloads.viewer.unlock'), icon: LockOpen, onPress: openSubscription }}
        />
      </Screen>
    );
  }

  const shareButton = copyStatus !== 'missing' && (
    <IconButton
      icon={Share2}
      label={t('downloads.actions.share')}
      onPress={() => shareDownload(session, source)}
    />
  );
  return (
    <Screen title={source.title} headerRight={shareButton} isScrollable={false}>
      <DocumentView key={source.id} source={source} />
    </Screen>
  );
}

export function DocumentViewerScreen({ route }: ScreenProps<'DocumentViewer'>): ReactElement {
  const { t } = useTranslation();
  // A new certificate can reach the device a moment after the verdict that links to it.
  const sourceQuery = useSyncedQuery(useDocumentSource(route.params.downloadId));
  if (sourceQuery.data) return <DocumentScreen source={sourceQuery.data} />;

  return (
    <Screen title={t('downloads.viewer.title')}>
      {sourceQuery.isError ? (
        <ErrorState
          icon={FileSearch}
          title={t('downloads.viewer.unavailableTitle')}
          message={t('downloads.viewer.unavailableMessage')}
          onRetry={sourceQuery.refetch}
        />
      ) : (
        <Skeleton height={480} />
      )}
    </Screen>
  );
}
