import type { DownloadSource } from '@domain/downloads';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  createThemedStyles,
  ErrorState,
  IconTile,
  ProgressBar,
  radii,
  spacing,
  Stack,
  Text,
  type IconComponent,
} from '@/design-system';
import { useIsOnline } from '@/services/network/connectivity';
import { useSession } from '@/services/session';
import { deleteDownloads, formatFileSize } from '../actions';
import { getDownloadFailure, type DownloadFailure } from '../DownloadError';
import { useDocumentUri } from '../hooks/useDocumentUri';
import { useDownloadState } from '../hooks/useDownloads';

const FAILURE_ICONS: Record<DownloadFailure, IconComponent> = {
  offline: WifiOff,
  diskFull: HardDrive,
  locked: Lock,
  interrupted: CloudAlert,
  cancelled: X,
};

function DocumentProgress({ source }: { source: DownloadSource }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { percent } = useDownloadState(source);
  if (percent === null) return null;

  return (
    <Stack gap="lg" align="center" justify="center" flex={1}>
      <IconTile icon={Download} size={88} isRound />
      <Text variant="heading">{t('downloads.viewer.downloading')}</Text>
      <ProgressBar progress={percent / 100} label={source.title} style={styles.progressBar} />
      <Text variant="small" color="textSecondary">
        {t('downloads.status.progress', { percent, size: formatFileSize(source.sizeBytes) })}
      </Text>
    </Stack>
  );
}

function DocumentPages({ uri, onError }: { uri: string; onError: (error: unknown) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { PdfView } = useSession().services;
  const [position, setPosition] = useState({ pageNumber: 0, pageCount: 0 });

  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onError={onError}
      />
      {position.pageCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.pageNumber}>
          {t('downloads.viewer.page', position)}
        </Text>
      )}
    </View>
  );
}

export function DocumentView({ source }: { source: DownloadSource }): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const uriQuery = useDocumentUri(source);
  const [isUnreadable, setIsUnreadable] = useState(false);

  function handleRenderError(error: unknown): void {
    session.services.crashReporter.reportError(error);
    setIsUnreadable(true);
  }

  async function reloadDocument(): Promise<void> {
    // Offline, the saved copy is the only one, so it is opened again instead of replaced.
    if (isOnline) await deleteDownloads(session, [source.id]);
    await uriQuery.refetch();
    setIsUnreadable(false);
  }

  if (uriQuery.isFetching || uriQuery.isPending) return <DocumentProgress source={source} />;
  if (uriQuery.isError) {
    const failure = getDownloadFailure(uriQuery.error);
    return (
      <ErrorState
        icon={FAILURE_ICONS[failure]}
        title={t(`downloads.failures.${failure}.title`)}
        message={t(`downloads.failures.${failure}.message`, { size: formatFileSize(source.sizeBytes) })}
        onRetry={() => uriQuery.refetch()}
      />
    );
  }
  if (isUnreadable) {
    return (
      <ErrorState
        icon={FileX}
        title={t('downloads.viewer.unreadableTitle')}
        message={t('downloads.viewer.unreadableMessage')}
        onRetry={reloadDocument}
      />
    );
  }
  return <DocumentPages uri={uriQuery.data} onError={handleRenderError} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  progressBar: { width: 220 },
  pages: {
    flex: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
    backgroundColor: colors.surfaceMuted,
  },
  pageNumber: { paddingVertical: spacing.md },
}));
