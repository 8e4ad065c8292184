import { findContinueTarget } from '@domain/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState, listContentStyle, Screen } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import { ChildSwitcher, useSelectedChild } from '@/features/children';
import { useProgress } from '@/features/progress';
import { CourseHeader } from '../components/CourseHeader';
import { CurrentLessonNode } from '../components/CurrentLessonNode';
import { LessonNode } from '../components/LessonNode';
import { LockedCourseCard } from '../components/LockedCourseCard';
import { StageCompleteState } from '../components/StageCompleteState';
import { StageSelector } from '../components/StageSelector';
import { buildRouteItems, isStageComplete, type RouteItem } from '../routeItems';

const INITIAL_ROW_COUNT = 10;
const RENDERED_SCREEN_COUNT = 5;

export function RouteScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useSelectedChild();

  return (
    <Screen
      title={t('courses.title')}
      titleSize="large"
      headerRight={<ChildSwitcher isAgeHidden />}
      isScrollable={false}
    >
      <RouteList key={child.id} childId={child.id} />
    </Screen>
  );
}

function RouteList({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const progress = useProgress(childId);
  const hasCourseAccess = useHasCourseAccess();
  const [chosenStageId, setChosenStageId] = useState<string>();
  const [expandedCourseIds, setExpandedCourseIds] = useState<string[]>([]);

  const target = findContinueTarget(catalog, progress, hasCourseAccess);
  const currentStageId = catalog.courses.find((course) => course.id === target?.lesson.courseId)?.stageId;
  const stageId = chosenStageId ?? currentStageId ?? catalog.stages[0]?.id;
  const routeState = {
    catalog,
    progress,
    hasCourseAccess,
    currentLessonId: target?.lesson.id ?? null,
    expandedCourseIds,
  };
  const items = stageId === undefined ? [] : buildRouteItems(stageId, routeState);
  const nextStage = catalog.stages[catalog.stages.findIndex((stage) => stage.id === stageId) + 1];

  function toggleCourse(courseId: string): void {
    setExpandedCourseIds((ids) =>
      ids.includes(courseId) ? ids.filter((id) => id !== courseId) : [...ids, courseId],
    );
  }

  function renderItem({ item }: { item: RouteItem }): ReactElement {
    if (item.kind === 'course')
      return <CourseHeader item={item} progress={progress} onToggle={() => toggleCourse(item.course.id)} />;
    if (item.kind === 'lockedCourse') return <LockedCourseCard item={item} />;
    if (item.status === 'current')
      return <CurrentLessonNode item={item} positionSec={target?.positionSec ?? 0} />;
    return <LessonNode item={item} status={item.status} />;
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDERED_SCREEN_COUNT}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <StageSelector stages={catalog.stages} selectedStageId={stageId} onSelect={setChosenStageId} />
      }
      ListEmptyComponent={<EmptyState title={t('courses.emptyTitle')} message={t('courses.emptyMessage')} />}
      ListFooterComponent={
        isStageComplete(items) ? (
          <StageCompleteState nextStage={nextStage} onSelectStage={setChosenStageId} />
        ) : null
      }
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  // Rows touch, so that the path is continuous.
  content: { ...listContentStyle, gap: 0, paddingTop: 0 },
  footer: { flexGrow: 1 },
});
