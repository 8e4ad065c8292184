import { createThemedStyles, radii } from '@/design-system';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useMediaUri } from '../hooks/useMediaUri';
import { MediaStatus } from './MediaStatus';

interface VideoClipPlayerProps {
  mediaId: string;
  label: string;
  autoplay?: boolean;
  /** Replaces the default shape, a rounded 4:3 frame at full width. */
  style?: StyleProp<ViewStyle>;
}

/** Plays an uploaded or just picked clip with the platform's own controls. */
export function VideoClipPlayer({
  mediaId,
  label,
  autoplay = false,
  style,
}: VideoClipPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useMediaUri(mediaId);

  return (
    <View role="group" aria-label={label} style={[styles.frame, style ?? styles.defaultShape]}>
      {state.uri ? (
        <LoadedClip uri={state.uri} autoplay={autoplay} onError={state.reportLoadError} />
      ) : (
        <MediaStatus state={state} errorMessage={t('media.videoError')} />
      )}
    </View>
  );
}

interface LoadedClipProps {
  uri: string;
  autoplay: boolean;
  onError: () => void;
}

function LoadedClip({ uri, autoplay, onError }: LoadedClipProps): ReactElement {
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());

  useEffect(() => {
    if (autoplay) player.play();
  }, [autoplay, player]);

  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mediaBackground },
  defaultShape: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.thumbnail },
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
