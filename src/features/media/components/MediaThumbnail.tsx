import { createThemedStyles, Icon, Pressable, radii, spacing, Text } from '@/design-system';
import { formatDuration } from '@domain/duration';
import type { MediaAttachment } from '@domain/media';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';

interface MediaThumbnailProps {
  media: MediaAttachment;
  label: string;
  /** Must give the thumbnail a size. */
  style?: StyleProp<ViewStyle>;
}

/** A photo, or a video's thumbnail with its duration, that opens full screen on a tap. */
export function MediaThumbnail({ media, label, style }: MediaThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const duration = media.kind === 'video' ? formatDuration(media.durationSec ?? 0) : null;

  return (
    <>
      <Pressable
        aria-label={duration ? t('media.videoLabel', { label, duration }) : label}
        onPress={() => setIsViewerOpen(true)}
        style={[styles.thumbnail, style]}
      >
        <MediaImage mediaId={media.mediaId} label="" style={StyleSheet.absoluteFill} />
        {duration && (
          <View style={styles.duration}>
            <Icon icon={Play} color="onMediaBackground" size={11} isFilled />
            <Text variant="caption" color="onMediaBackground">
              {duration}
            </Text>
          </View>
        )}
      </Pressable>
      {isViewerOpen && <MediaViewer media={media} label={label} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { overflow: 'hidden', borderRadius: radii.thumbnail },
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.mediaBackground,
  },
}));
