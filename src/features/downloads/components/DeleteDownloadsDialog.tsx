import { sumSizeBytes, type SavedDownload } from '@domain/downloads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/design-system';
import { useSession } from '@/services/session';
import { deleteDownloads, formatFileSize } from '../actions';

interface DeleteDownloadsDialogProps {
  title: string;
  downloads: Pick<SavedDownload, 'id' | 'sizeBytes'>[];
  onClose: () => void;
}

export function DeleteDownloadsDialog({
  title,
  downloads,
  onClose,
}: DeleteDownloadsDialogProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();

  function handleConfirm(): Promise<void> {
    onClose();
    return deleteDownloads(
      session,
      downloads.map((download) => download.id),
    );
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      title={title}
      message={t('downloads.confirmDelete.message', { size: formatFileSize(sumSizeBytes(downloads)) })}
      confirmLabel={t('downloads.confirmDelete.confirm')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
