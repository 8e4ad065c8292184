import { createThemedStyles, Icon, motion, Skeleton, spacing, Text } from '@/design-system';
import { useIsOnline } from '@/services/network/connectivity';
import { getThumbnailMediaId, parseMediaId } from '@domain/media';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMediaUri } from '../hooks/useMediaUri';

interface MediaImageProps {
  /** A photo, or a video whose thumbnail is shown. */
  mediaId: string;
  /** Empty for a decorative image. */
  label: string;
  /** Must give the image a size. */
  style?: StyleProp<ViewStyle>;
}

export function MediaImage({ mediaId, label, style }: MediaImageProps): ReactElement {
  const styles = useStyles();
  const media = parseMediaId(mediaId);
  const imageId = media?.kind === 'video' ? getThumbnailMediaId(mediaId) : mediaId;
  const { uri, isError, reportLoadError } = useMediaUri(imageId);

  return (
    <View style={[styles.frame, style]}>
      {uri && (
        <Image
          source={{ uri, cacheKey: imageId }}
          // The disk cache outlasts the account, so it takes only what every member may see.
          cachePolicy={media?.scope.purpose === 'post' ? 'memory-disk' : 'memory'}
          recyclingKey={imageId}
          accessible={label !== ''}
          accessibilityLabel={label}
          transition={motion.crossFadeMs}
          onError={reportLoadError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!uri && !isError && <Skeleton height="100%" radius={0} style={styles.skeleton} />}
      {isError && <UnavailableImage />}
    </View>
  );
}

function UnavailableImage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <View style={styles.unavailable}>
      <Icon icon={isOnline ? ImageOff : WifiOff} color="textSecondary" size={20} />
      <Text variant="caption" color="textSecondary" align="center" numberOfLines={2}>
        {t(isOnline ? 'media.unavailable' : 'common.needsConnection')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  skeleton: { position: 'absolute', backgroundColor: colors.border },
  unavailable: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
