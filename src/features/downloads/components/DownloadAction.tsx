import type { DownloadSource } from '@domain/downloads';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, IconButton, type SheetAction } from '@/design-system';
import { useSession } from '@/services/session';
import { cancelDownloads, deleteDownloads, shareDownload, startDownloads } from '../actions';
import type { DownloadState } from '../hooks/useDownloads';

interface DownloadActionProps {
  source: DownloadSource;
  state: DownloadState;
}

function SavedFileMenu({ source, state }: DownloadActionProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);

  const actions: SheetAction[] = [];
  if (!state.isLocked && state.copyStatus === 'outdated') {
    actions.push({
      label: t('downloads.actions.update'),
      icon: RefreshCw,
      onPress: () => startDownloads(session, [source]),
    });
  }
  // A lesson video is paid content, so it stays in the app.
  if (!state.isLocked && source.kind !== 'lessonVideo') {
    actions.push({
      label: t('downloads.actions.share'),
      icon: Share2,
      onPress: () => shareDownload(session, source),
    });
  }
  actions.push({
    label: t('downloads.actions.delete'),
    icon: Trash2,
    isDestructive: true,
    onPress: () => deleteDownloads(session, [source.id]),
  });

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('downloads.actions.options', { title: source.title })}
        variant="plain"
        color="textSecondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet isVisible title={source.title} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

export function DownloadAction({ source, state }: DownloadActionProps): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const { title } = source;

  if (state.percent !== null) {
    return (
      <IconButton
        icon={X}
        label={t('downloads.actions.cancel', { title })}
        variant="tonal"
        onPress={() => cancelDownloads(session, [source.id])}
      />
    );
  }
  if (state.copyStatus !== 'missing') return <SavedFileMenu source={source} state={state} />;
  if (state.isLocked) return null;
  return (
    <IconButton
      icon={Download}
      label={t('downloads.actions.download', { title })}
      variant="tonal"
      onPress={() => startDownloads(session, [source])}
    />
  );
}
