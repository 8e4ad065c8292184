import type { Lesson } from '@domain/catalog';
import type { Child } from '@domain/children';
import { useEffect, type ReactElement } from 'react';
import { recordChange } from '@/features/progress';
import { useSession } from '@/services/session';
import { AgeNotice } from './AgeNotice';
import { LessonExplanation } from './LessonExplanation';
import { LessonHeading } from './LessonHeading';
import { LessonPlayer } from './LessonPlayer';

interface OpenLessonProps {
  lesson: Lesson;
  child: Child;
  autoplay: boolean;
}

export function OpenLesson({ lesson, child, autoplay }: OpenLessonProps): ReactElement {
  const session = useSession();

  useEffect(() => {
    recordChange(session, child.id, { kind: 'open', lessonId: lesson.id });
  }, [session, child.id, lesson.id]);

  return (
    <>
      <LessonPlayer
        key={`${child.id}/${lesson.id}/${lesson.videoAssetId}`}
        lesson={lesson}
        childId={child.id}
        autoplay={autoplay}
      />
      <LessonHeading lesson={lesson} />
      <AgeNotice lesson={lesson} child={child} />
      <LessonExplanation lesson={lesson} />
    </>
  );
}
