import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useReducer, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Button, createThemedStyles, radii, useTheme } from '@/design-system';
import { useIsOnline } from '@/services/network/connectivity';
import { StreamMessage } from './StreamMessage';

/** A stream's address fails until the broadcast begins, and viewers are let in before that. */
const STREAM_RETRY_DELAY_MS = 10_000;

interface StreamPlayerProps {
  url: string;
  label: string;
}

export function StreamPlayer(props: StreamPlayerProps): ReactElement {
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);
  return <StreamAttempt key={retryCount} {...props} onRetry={retry} />;
}

interface StreamAttemptProps extends StreamPlayerProps {
  onRetry: () => void;
}

function StreamAttempt({ url, label, onRetry }: StreamAttemptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);

  // `status` returns to readyToPlay after every stall, which must not undo a pause.
  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [player, status]);

  useEffect(() => {
    if (status !== 'error') return;
    const timer = setTimeout(onRetry, STREAM_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, onRetry]);

  if (status === 'error') {
    return (
      <StreamMessage
        title={t('agenda.live.errorTitle')}
        message={t(isOnline ? 'agenda.live.errorMessage' : 'agenda.live.offlineMessage')}
      >
        <Button variant="tonal" size="medium" label={t('common.tryAgain')} onPress={onRetry} />
      </StreamMessage>
    );
  }
  return (
    <View role="group" aria-label={label} style={styles.frame}>
      <VideoView
        player={player}
        nativeControls
        contentFit="contain"
        fullscreenOptions={{ enable: true, orientation: 'landscape' }}
        style={styles.video}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.onMediaBackground}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: '100%',
    aspectRatio: 16 / 9,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.row,
    backgroundColor: colors.mediaBackground,
  },
  video: { position: 'absolute', width: '100%', height: '100%' },
  spinner: { pointerEvents: 'none' },
}));
