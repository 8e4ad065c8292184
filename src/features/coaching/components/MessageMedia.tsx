import type { MediaAttachment } from '@domain/media';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, ProgressBar, radii, spacing, Stack } from '@/design-system';
import { MediaThumbnail } from '@/features/media';

interface MessageMediaProps {
  media: MediaAttachment;
  isFailed?: boolean;
  uploadFraction?: number;
}

export function MessageMedia({ media, isFailed = false, uploadFraction }: MessageMediaProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Stack style={[styles.frame, isFailed && styles.failedFrame]}>
      <MediaThumbnail media={media} label={t(`coaching.mediaKinds.${media.kind}`)} style={styles.thumbnail} />
      {uploadFraction !== undefined && (
        <ProgressBar progress={uploadFraction} trackColor="surface" style={styles.progress} />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: 200,
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.primaryContainer,
  },
  failedFrame: { borderWidth: 2, borderColor: colors.error },
  thumbnail: { height: 136, borderRadius: 0 },
  progress: { margin: spacing.md },
}));
