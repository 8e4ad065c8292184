import type { Lesson } from '@domain/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button, Card, Icon, Row, spacing, Stack, Text, type ButtonProps } from '@/design-system';
import { LessonCover } from '@/features/catalog';
import type { VideoFailure } from '../hooks/useVideoSource';

const FAILURE_ICONS = { locked: Lock, needsConnection: WifiOff, unplayable: CircleAlert };

interface VideoNoticeProps {
  lesson: Lesson;
  failure: VideoFailure;
  action?: ButtonProps;
}

/** Takes the player's position when the video cannot be played. */
export function VideoNotice({ lesson, failure, action }: VideoNoticeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card padding="none" style={styles.card}>
      <LessonCover lesson={lesson} style={styles.cover} />
      <Stack gap="md" style={styles.body}>
        <Row gap="md" role="status">
          <Icon icon={FAILURE_ICONS[failure]} color="primary" />
          <Stack flex={1}>
            <Text variant="rowTitle">{t(`lesson.videoFailure.${failure}.title`)}</Text>
            <Text variant="small" color="textSecondary">
              {t(`lesson.videoFailure.${failure}.message`)}
            </Text>
          </Stack>
        </Row>
        {action && <Button variant="tonal" size="medium" {...action} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  cover: { aspectRatio: 2, borderRadius: 0 },
  body: { padding: spacing.lg },
});
