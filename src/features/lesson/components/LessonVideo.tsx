import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import type { PlaybackController } from '../playback/PlaybackController';

interface LessonVideoProps {
  uri: string;
  controller: PlaybackController;
  viewRef: RefObject<VideoView | null>;
  onError: () => void;
}

/** One player for one URI. In fullscreen the platform shows its own controls, which offer the embedded captions. */
export function LessonVideo({ uri, controller, viewRef, onError }: LessonVideoProps): ReactElement {
  const player = useVideoPlayer(uri);
  const isFullscreenRef = useRef(false);
  const handleError = useEffectEvent(() => {
    // Android's fullscreen view would stay open on the released player.
    if (isFullscreenRef.current) void viewRef.current?.exitFullscreen().finally(onError);
    else onError();
  });

  useEffect(() => controller.attach(player, () => handleError()), [controller, player]);

  return (
    <VideoView
      ref={viewRef}
      player={player}
      nativeControls={false}
      contentFit="contain"
      playsInline
      // A SurfaceView ignores the rounded corners and draws over the cover on Android.
      surfaceType="textureView"
      fullscreenOptions={{ enable: true }}
      onFullscreenEnter={() => (isFullscreenRef.current = true)}
      onFullscreenExit={() => (isFullscreenRef.current = false)}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
