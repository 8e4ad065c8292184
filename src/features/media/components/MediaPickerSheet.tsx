import { ListRow, ListSection, Notice, ProgressBar, Sheet, Text } from '@/design-system';
import type { MediaSource } from '@/services/media-picker/mediaPicker';
import { MAX_VIDEO_DURATION_SEC, type MediaKind } from '@domain/media';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickFailure } from '../pickMedia';
import { CameraPermissionNotice } from './CameraPermissionNotice';

const SOURCES: MediaSource[] = ['camera', 'library'];
const ICONS = { camera: { photo: Camera, video: Video }, library: { photo: ImageIcon, video: Film } };

export type PickerSheetState =
  { step: 'choosing'; failure?: PickFailure } | { step: 'compressing'; fraction: number };

interface MediaPickerSheetProps {
  state: PickerSheetState;
  kinds: readonly MediaKind[];
  onPick: (source: MediaSource, kind: MediaKind) => void;
  onClose: () => void;
}

/** One sheet for every step, because iOS cannot present a modal while another is being dismissed. */
export function MediaPickerSheet({ state, kinds, onPick, onClose }: MediaPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const limits = { seconds: MAX_VIDEO_DURATION_SEC };

  if (state.step === 'compressing') {
    return (
      <Sheet isVisible title={t('media.picker.preparingTitle')} onClose={onClose}>
        <Text color="textSecondary">{t('media.picker.preparingMessage')}</Text>
        <ProgressBar progress={state.fraction} label={t('media.picker.preparingTitle')} />
      </Sheet>
    );
  }

  const { failure } = state;
  const titleKey = (kinds.length === 1 && kinds[0]) || 'both';
  return (
    <Sheet isVisible title={t(`media.picker.titles.${titleKey}`)} onClose={onClose}>
      {failure === 'permissionDenied' && <CameraPermissionNotice />}
      {failure && failure !== 'permissionDenied' && (
        <Notice tone="error" message={t(`media.picker.${failure}`, limits)} />
      )}
      <ListSection>
        {kinds.flatMap((kind) =>
          SOURCES.map((source) => (
            <ListRow
              key={`${source}-${kind}`}
              title={t(`media.picker.${source}.${kind}`)}
              subtitle={kind === 'video' ? t('media.picker.videoLimit', limits) : undefined}
              icon={ICONS[source][kind]}
              onPress={() => onPick(source, kind)}
            />
          )),
        )}
      </ListSection>
    </Sheet>
  );
}
