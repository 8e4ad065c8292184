import { useKeepAwake } from 'expo-keep-awake';
import Maximize from 'lucide-react-native/icons/maximize';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Icon, IconButton, Pressable, Row, spacing } from '@/design-system';
import type { PlaybackController } from '../playback/PlaybackController';
import { SeekBar } from './SeekBar';

interface PlayerControlsProps {
  controller: PlaybackController;
  durationSec: number;
  onFullscreen: () => void;
}

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function PlayerControls({ controller, durationSec, onFullscreen }: PlayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useStore(controller.state, (state) => state.isPlaying);
  const isReady = useStore(controller.state, (state) => state.isReady);
  const positionSec = useStore(controller.state, (state) => Math.floor(state.positionSec));

  return (
    <Row style={styles.bar}>
      {isPlaying && <KeepAwake />}
      <Pressable
        aria-label={t(isPlaying ? 'lesson.player.pause' : 'lesson.player.play')}
        onPress={() => (isPlaying ? controller.pause() : controller.play())}
        style={styles.playButton}
      >
        <Icon icon={isPlaying ? Pause : Play} color="onMediaBackground" isFilled />
      </Pressable>
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        onSeek={(targetSec) => controller.seekTo(targetSec)}
      />
      <IconButton
        icon={Maximize}
        variant="plain"
        color="onMediaBackground"
        label={t('lesson.player.fullscreen')}
        isDisabled={!isReady}
        onPress={onFullscreen}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  playButton: { alignItems: 'center' },
});
