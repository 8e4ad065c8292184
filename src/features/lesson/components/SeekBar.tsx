import { formatDuration } from '@domain/duration';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';
import { createThemedStyles, radii, Row, sizes, Text } from '@/design-system';

const THUMB_SIZE = 18;
const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The times share a row with the track, so they scale less than body text. */
const MAX_TIME_SCALE = 1.3;

interface SeekBarProps {
  positionSec: number;
  durationSec: number;
  onSeek: (positionSec: number) => void;
}

function TimeLabel({ timeSec }: { timeSec: number }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      color="onMediaBackground"
      maxFontSizeMultiplier={MAX_TIME_SCALE}
      style={styles.time}
    >
      {formatDuration(timeSec)}
    </Text>
  );
}

/** A touch anywhere on the 48-point strip seeks, because a wet thumb cannot grab a small handle. */
export function SeekBar({ positionSec, durationSec, onSeek }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [trackWidth, setTrackWidth] = useState(1);
  const [drag, setDrag] = useState<{ trackPageX: number; positionSec: number } | null>(null);
  const shownSec = drag?.positionSec ?? positionSec;

  function moveDrag(trackPageX: number, { nativeEvent }: GestureResponderEvent): void {
    const fraction = Math.min(Math.max((nativeEvent.pageX - trackPageX) / trackWidth, 0), 1);
    setDrag({ trackPageX, positionSec: Math.round(fraction * durationSec) });
  }

  function finishDrag(): void {
    if (drag) onSeek(drag.positionSec);
    setDrag(null);
  }

  return (
    <Row flex={1} gap="md">
      <TimeLabel timeSec={shownSec} />
      <View
        accessible
        role="slider"
        aria-label={t('lesson.player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={shownSec}
        aria-valuetext={t('lesson.player.positionValue', {
          position: formatDuration(shownSec),
          duration: formatDuration(durationSec),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            positionSec +
              (nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP_SEC : -ACCESSIBILITY_STEP_SEC),
          )
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          moveDrag(event.nativeEvent.pageX - event.nativeEvent.locationX, event);
          // Keeps Android's scroll view from taking over the drag.
          return true;
        }}
        onResponderMove={(event) => drag && moveDrag(drag.trackPageX, event)}
        onResponderRelease={finishDrag}
        onResponderTerminate={() => setDrag(null)}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${Math.min(shownSec / durationSec, 1) * 100}%` }]}>
            <View style={styles.thumb} />
          </View>
        </View>
      </View>
      <TimeLabel timeSec={durationSec} />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: { fontVariant: ['tabular-nums'] },
  touchArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.mediaTrack, pointerEvents: 'none' },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    justifyContent: 'center',
  },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onMediaBackground,
  },
}));
