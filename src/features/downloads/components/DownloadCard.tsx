import type { DownloadKind } from '@domain/downloads';
import Award from 'lucide-react-native/icons/award';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  Card,
  IconTile,
  Pressable,
  radii,
  spacing,
  Stack,
  Text,
  useIsLargeText,
  type IconComponent,
  type Tone,
} from '@/design-system';
import { LessonCover } from '@/features/catalog';
import { useAppNavigation } from '@/features/routes';
import { useDownloadState } from '../hooks/useDownloads';
import type { DownloadListItem } from '../hooks/useDownloadSections';
import { DownloadAction } from './DownloadAction';
import { DownloadStatus } from './DownloadStatus';

const THUMBNAIL_SIZE = 56;

const TILES: Record<Exclude<DownloadKind, 'lessonVideo'>, { icon: IconComponent; tone: Tone }> = {
  certificate: { icon: Award, tone: 'warning' },
  workbook: { icon: BookOpen, tone: 'primary' },
  gameGuide: { icon: Dices, tone: 'success' },
};

export function DownloadCard({ source, description, lesson }: DownloadListItem): ReactElement {
  const navigation = useAppNavigation();
  const state = useDownloadState(source);
  const hasThumbnail = !useIsLargeText();

  function openDownload(): void {
    if (state.isLocked) navigation.navigate('Subscription', { courseId: source.courseId ?? undefined });
    else if (lesson) navigation.navigate('Lesson', { lessonId: lesson.id });
    else navigation.navigate('DocumentViewer', { downloadId: source.originId });
  }

  return (
    <Card padding="md" gap="sm" radius="row" style={styles.card}>
      <Pressable onPress={openDownload} style={styles.content}>
        {hasThumbnail && lesson && <LessonCover lesson={lesson} style={styles.cover} />}
        {hasThumbnail && source.kind !== 'lessonVideo' && (
          <IconTile {...TILES[source.kind]} size={THUMBNAIL_SIZE} />
        )}
        <Stack gap="xs" flex={1}>
          <Stack>
            <Text variant="rowTitle">{source.title}</Text>
            <Text variant="small" color="textSecondary">
              {description}
            </Text>
          </Stack>
          <DownloadStatus state={state} sizeBytes={source.sizeBytes} />
        </Stack>
      </Pressable>
      <DownloadAction source={source} state={state} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: THUMBNAIL_SIZE * 1.2, height: THUMBNAIL_SIZE, borderRadius: radii.iconTile },
});
