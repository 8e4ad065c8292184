import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, ProgressBar, Row, Stack, Text } from '@/design-system';
import { useIsOnline } from '@/services/network/connectivity';
import { formatFileSize } from '../actions';
import type { DownloadState } from '../hooks/useDownloads';

function StatusBadge({ copyStatus, isLocked }: DownloadState): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isLocked) return <Badge label={t('downloads.status.locked')} tone="neutral" icon={Lock} />;
  if (copyStatus === 'missing') {
    return isOnline ? null : (
      <Badge label={t('downloads.status.needsConnection')} tone="warning" icon={WifiOff} />
    );
  }
  if (copyStatus === 'outdated' && isOnline)
    return <Badge label={t('downloads.status.outdated')} icon={RefreshCw} />;
  return <Badge label={t('downloads.status.offline')} tone="success" icon={Check} />;
}

export function DownloadStatus({
  state,
  sizeBytes,
}: {
  state: DownloadState;
  sizeBytes: number;
}): ReactElement {
  const { t } = useTranslation();
  const { percent } = state;
  const size = formatFileSize(sizeBytes);

  if (percent !== null) {
    return (
      <Stack gap="xs">
        <ProgressBar progress={percent / 100} />
        <Text variant="caption" color="textSecondary">
          {percent === 0 ? t('downloads.status.waiting') : t('downloads.status.progress', { percent, size })}
        </Text>
      </Stack>
    );
  }
  return (
    <Row gap="sm" wrap>
      <StatusBadge {...state} />
      <Text variant="caption" color="textSecondary">
        {size}
      </Text>
    </Row>
  );
}
