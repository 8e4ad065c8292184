import type { TestClip } from '@domain/finalTest';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, Icon, Pressable, radii, spacing } from '@/design-system';
import { MediaImage, MediaViewer } from '@/features/media';

interface ClipThumbnailProps {
  clip: TestClip;
  title: string;
  isWatched?: boolean;
  onWatch?: () => void;
  /** Must give the thumbnail a size. */
  style: StyleProp<ViewStyle>;
}

export function ClipThumbnail({
  clip,
  title,
  isWatched = false,
  onWatch,
  style,
}: ClipThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  function openViewer(): void {
    setIsViewerOpen(true);
    onWatch?.();
  }

  return (
    <>
      <Pressable
        aria-label={t('finalTest.clip.preview', { title })}
        onPress={openViewer}
        style={[styles.thumbnail, style]}
      >
        <MediaImage mediaId={clip.media.mediaId} label="" style={StyleSheet.absoluteFill} />
        <View style={[styles.badge, isWatched && styles.watchedBadge]}>
          {isWatched ? (
            <Icon icon={Check} color="success" size={15} strokeWidth={3} />
          ) : (
            <Icon icon={Play} color="onAccent" size={13} isFilled />
          )}
        </View>
      </Pressable>
      {isViewerOpen && (
        <MediaViewer media={clip.media} label={title} onClose={() => setIsViewerOpen(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  thumbnail: { overflow: 'hidden', borderRadius: radii.thumbnail },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  watchedBadge: { backgroundColor: colors.surface },
}));
