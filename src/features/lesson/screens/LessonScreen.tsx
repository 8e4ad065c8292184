import { findLesson, getCourseLessons } from '@domain/catalog';
import LockOpen from 'lucide-react-native/icons/lock-open';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, IconButton, Screen, Text } from '@/design-system';
import { useCatalog, useHasCourseAccess } from '@/features/catalog';
import { useSelectedChild } from '@/features/children';
import type { ScreenProps } from '@/features/routes';
import { useHasSeenSafety } from '@/features/safety';
import { Benefits } from '@/features/subscription';
import { CompletionFooter } from '../components/CompletionFooter';
import { LessonHeading } from '../components/LessonHeading';
import { OpenLesson } from '../components/OpenLesson';
import { VideoNotice } from '../components/VideoNotice';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement | null {
  const { t } = useTranslation();
  const { lessonId, autoplay = false } = route.params;
  const catalog = useCatalog();
  const child = useSelectedChild();
  const hasCourseAccess = useHasCourseAccess();
  const hasSeenSafety = useHasSeenSafety();
  const lesson = findLesson(catalog, lessonId);
  const isOpen = lesson !== undefined && hasCourseAccess(lesson.courseId);
  const needsSafetyPage = isOpen && !hasSeenSafety;

  useEffect(() => {
    if (needsSafetyPage) navigation.replace('Safety', { nextLessonId: lessonId });
  }, [needsSafetyPage, navigation, lessonId]);

  if (needsSafetyPage) return null;
  if (!lesson) {
    const action = {
      label: t('lesson.removed.action'),
      onPress: () => navigation.popTo('Tabs', { screen: 'Route' }),
    };
    return (
      <Screen title={t('lesson.removed.header')}>
        <EmptyState title={t('lesson.removed.title')} message={t('lesson.removed.message')} action={action} />
      </Screen>
    );
  }

  const courseLessons = getCourseLessons(catalog, lesson.courseId);
  const title = t('lesson.header', {
    number: courseLessons.indexOf(lesson) + 1,
    total: courseLessons.length,
  });

  if (!isOpen) {
    const unlockCourse = (): void => navigation.navigate('Subscription', { courseId: lesson.courseId });
    return (
      <Screen
        title={title}
        footer={<Button icon={LockOpen} label={t('lesson.unlock')} onPress={unlockCourse} />}
      >
        <VideoNotice lesson={lesson} failure="locked" />
        <LessonHeading lesson={lesson} />
        <Card gap="md">
          <Text role="heading" variant="subheading">
            {t('lesson.benefitsTitle')}
          </Text>
          <Benefits />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      headerRight={
        <IconButton
          icon={MessageCircleQuestionMark}
          label={t('lesson.ask')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Ask' })}
        />
      }
      footer={<CompletionFooter lesson={lesson} child={child} />}
    >
      <OpenLesson lesson={lesson} child={child} autoplay={autoplay} />
    </Screen>
  );
}
