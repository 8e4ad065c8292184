import type { Lesson } from '@domain/catalog';
import type { VideoView } from 'expo-video';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, radii, Row, Stack } from '@/design-system';
import { LessonDownloadButton } from '@/features/downloads';
import { useAppNavigation } from '@/features/routes';
import { usePlaybackController } from '../hooks/usePlaybackController';
import { useVideoSource } from '../hooks/useVideoSource';
import { LessonVideo } from './LessonVideo';
import { PlayerControls } from './PlayerControls';
import { PlayerOptions } from './PlayerOptions';
import { PlayerOverlay } from './PlayerOverlay';
import { VideoNotice } from './VideoNotice';

interface LessonPlayerProps {
  lesson: Lesson;
  childId: string;
  autoplay: boolean;
}

export function LessonPlayer({ lesson, childId, autoplay }: LessonPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const viewRef = useRef<VideoView>(null);
  const controller = usePlaybackController(lesson, childId, autoplay);
  const source = useVideoSource(lesson);

  if (source.failure) {
    const unlockAction = {
      label: t('lesson.unlock'),
      onPress: () => navigation.navigate('Subscription', { courseId: lesson.courseId }),
    };
    const retryAction = { label: t('common.tryAgain'), onPress: source.retry };
    return (
      <VideoNotice
        lesson={lesson}
        failure={source.failure}
        action={source.failure === 'locked' ? unlockAction : retryAction}
      />
    );
  }

  return (
    <Stack gap="xs">
      <View style={styles.frame}>
        <View style={styles.picture}>
          {source.uri && (
            <LessonVideo
              key={source.loadCount}
              uri={source.uri}
              controller={controller}
              viewRef={viewRef}
              onError={source.handlePlayerError}
            />
          )}
          <PlayerOverlay lesson={lesson} controller={controller} />
        </View>
        <PlayerControls
          controller={controller}
          durationSec={lesson.durationSec}
          onFullscreen={() => void viewRef.current?.enterFullscreen()}
        />
      </View>
      <Row gap="sm" wrap>
        <PlayerOptions controller={controller} />
        <LessonDownloadButton lesson={lesson} />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.mediaBackground },
  picture: { aspectRatio: 16 / 10 },
}));
