import { createThemedStyles, IconButton, Row, sizes, spacing, Text } from '@/design-system';
import type { MediaAttachment } from '@domain/media';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMediaUri } from '../hooks/useMediaUri';
import { MediaStatus } from './MediaStatus';
import { VideoClipPlayer } from './VideoClipPlayer';

const MAX_ZOOM_SCALE = 4;

interface MediaViewerProps {
  /** Null closes the viewer. */
  media: Pick<MediaAttachment, 'mediaId' | 'kind'> | null;
  label: string;
  onClose: () => void;
}

/** Shows a photo or plays a video on the whole screen. */
export function MediaViewer({ media, label, onClose }: MediaViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!media) return null;

  return (
    <Modal
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
          },
        ]}
      >
        <Row gap="md" style={styles.header}>
          <Text
            role="heading"
            variant="subheading"
            color="onMediaBackground"
            numberOfLines={2}
            style={styles.fill}
          >
            {label}
          </Text>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
        {media.kind === 'video' ? (
          <VideoClipPlayer mediaId={media.mediaId} label={label} autoplay style={styles.fill} />
        ) : (
          <FullScreenPhoto mediaId={media.mediaId} label={label} />
        )}
      </View>
    </Modal>
  );
}

function FullScreenPhoto({ mediaId, label }: { mediaId: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useMediaUri(mediaId);
  if (!state.uri) return <MediaStatus state={state} errorMessage={t('media.photoError')} />;

  return (
    <ScrollView maximumZoomScale={MAX_ZOOM_SCALE} contentContainerStyle={styles.fill}>
      <Image
        source={{ uri: state.uri }}
        cachePolicy="memory"
        contentFit="contain"
        accessible
        accessibilityLabel={label}
        onError={state.reportLoadError}
        style={styles.fill}
      />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.mediaBackground },
  header: { paddingHorizontal: sizes.screenPadding, paddingVertical: spacing.md },
  fill: { flex: 1 },
}));
