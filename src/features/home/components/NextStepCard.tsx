import { countDoneLessons, findContinueTarget, type Progress } from '@domain/progress';
import Award from 'lucide-react-native/icons/award';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import { useAppNavigation } from '@/features/routes';
import { ContinueLessonCard } from './ContinueLessonCard';

/** The lesson to play, or where to go once every accessible lesson is done. Null without access to any lesson. */
export function NextStepCard({ progress }: { progress: Progress }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const hasCourseAccess = useHasCourseAccess();
  const target = findContinueTarget(catalog, progress, hasCourseAccess);

  if (target) return <ContinueLessonCard target={target} />;
  if (!catalog.lessons.some((lesson) => hasCourseAccess(lesson.courseId))) return null;

  return (
    <Card padding="xs">
      {countDoneLessons(progress, catalog.lessons) === catalog.lessons.length ? (
        <ListRow
          icon={Award}
          tone="warning"
          title={t('home.finished.allLessonsTitle')}
          subtitle={t('home.finished.allLessonsMessage')}
          onPress={() => navigation.navigate('FinalTest')}
        />
      ) : (
        <ListRow
          icon={Route}
          title={t('home.finished.ownedLessonsTitle')}
          subtitle={t('home.finished.ownedLessonsMessage')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Route' })}
        />
      )}
    </Card>
  );
}
