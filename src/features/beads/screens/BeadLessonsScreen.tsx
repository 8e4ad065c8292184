import { getBeadLessons, type Lesson } from '@domain/catalog';
import { formatDuration } from '@domain/duration';
import { countDoneLessons, getLessonProgress } from '@domain/progress';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Card,
  EmptyState,
  IconTile,
  listContentStyle,
  radii,
  Row,
  Screen,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { LessonCover, useCatalog, useHasCourseAccess } from '@/features/catalog';
import { useSelectedChild } from '@/features/children';
import { useProgress } from '@/features/progress';
import { useAppNavigation, type ScreenProps } from '@/features/routes';
import { BeadSummary } from '../components/BeadSummary';

const STATUS_TILES = {
  done: { icon: Check, tone: 'success' },
  open: { icon: Play, tone: 'primary' },
  locked: { icon: Lock, tone: 'neutral' },
} as const;

type LessonStatus = keyof typeof STATUS_TILES;

export function BeadLessonsScreen({ navigation, route }: ScreenProps<'BeadLessons'>): ReactElement {
  const { beadKey } = route.params;
  const { t } = useTranslation();
  const child = useSelectedChild();
  const progress = useProgress(child.id);
  const hasCourseAccess = useHasCourseAccess();
  const lessons = getBeadLessons(useCatalog(), beadKey);

  function getLessonStatus(lesson: Lesson): LessonStatus {
    if (!hasCourseAccess(lesson.courseId)) return 'locked';
    return getLessonProgress(progress, lesson.id).done ? 'done' : 'open';
  }

  return (
    <Screen title={t(`beads.names.${beadKey}`)} isScrollable={false}>
      <FlatList
        data={lessons}
        keyExtractor={(lesson) => lesson.id}
        contentContainerStyle={listContentStyle}
        ListHeaderComponent={
          <Stack gap="xl">
            <BeadSummary beadKey={beadKey} childName={child.name} progress={progress} />
            {lessons.length > 0 && (
              <Row justify="space-between" gap="sm" wrap>
                <Text role="heading" variant="heading">
                  {t('beads.lessons.heading')}
                </Text>
                <Text variant="small" color="textSecondary">
                  {t('beads.lessons.doneCount', {
                    doneCount: countDoneLessons(progress, lessons),
                    total: lessons.length,
                  })}
                </Text>
              </Row>
            )}
          </Stack>
        }
        ListEmptyComponent={
          <EmptyState
            isCompact
            title={t('beads.lessons.emptyTitle')}
            message={t('beads.lessons.emptyMessage')}
            action={{
              label: t('beads.lessons.openRoute'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Route' }),
            }}
          />
        }
        renderItem={({ item }) => <BeadLessonRow lesson={item} status={getLessonStatus(item)} />}
      />
    </Screen>
  );
}

function BeadLessonRow({ lesson, status }: { lesson: Lesson; status: LessonStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const details = t(`beads.lessons.statuses.${status}`, { duration: formatDuration(lesson.durationSec) });

  return (
    <Card
      padding="sm"
      radius="row"
      aria-label={`${lesson.title}, ${details}`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={styles.row}
    >
      <LessonCover lesson={lesson} style={styles.cover} />
      <Stack flex={1}>
        <Text variant="rowTitle">{lesson.title}</Text>
        <Text variant="small" color="textSecondary">
          {details}
        </Text>
      </Stack>
      <IconTile {...STATUS_TILES[status]} size={32} isRound />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.lg },
  cover: { width: 92, height: 62, borderRadius: radii.thumbnail - 2 },
});
