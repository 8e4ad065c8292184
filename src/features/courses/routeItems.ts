import { getCourseLessons, type Catalog, type Course, type Lesson } from '@domain/catalog';
import { countDoneLessons, getLessonProgress, type Progress } from '@domain/progress';

export type LessonStatus = 'done' | 'current' | 'upNext' | 'open' | 'locked';
export type PathColumn = 'left' | 'right';

/** The stretch of path between a lesson and the item above or below it. */
export interface PathLink {
  column: PathColumn;
  isTravelled: boolean;
}

export interface CourseItem {
  kind: 'course';
  key: string;
  course: Course;
  courseNumber: number;
  lessons: Lesson[];
  doneCount: number;
  isFinished: boolean;
  isExpanded: boolean;
  /** Leads from the header to the first lesson. */
  startLink: PathLink;
}

/** Heads a course without access, and stands for its first lesson. */
export interface LockedCourseItem {
  kind: 'lockedCourse';
  key: string;
  course: Course;
  courseNumber: number;
  firstLesson: Lesson;
}

export interface LessonItem {
  kind: 'lesson';
  key: string;
  lesson: Lesson;
  lessonNumber: number;
  status: LessonStatus;
  column: PathColumn;
  incomingLink: PathLink;
  /** Null after the stage's last lesson. */
  outgoingLink: PathLink | null;
}

export type RouteItem = CourseItem | LockedCourseItem | LessonItem;

export interface RouteState {
  catalog: Pick<Catalog, 'courses' | 'lessons'>;
  progress: Progress;
  hasCourseAccess: (courseId: string) => boolean;
  currentLessonId: string | null;
  /** Finished courses show only their header, unless they are listed here. */
  expandedCourseIds: readonly string[];
}

function buildLessonItems(lessons: Lesson[], state: RouteState, isLastCourse: boolean): LessonItem[] {
  const currentIndex = lessons.findIndex((lesson) => lesson.id === state.currentLessonId);

  function getStatus(lesson: Lesson, index: number): LessonStatus {
    if (!state.hasCourseAccess(lesson.courseId)) return 'locked';
    if (getLessonProgress(state.progress, lesson.id).done) return 'done';
    if (index === currentIndex) return 'current';
    return currentIndex !== -1 && index === currentIndex + 1 ? 'upNext' : 'open';
  }

  // The path zigzags, with the current lesson on the left, where its card has the most room.
  function getColumn(index: number): PathColumn {
    const isInsideCourse = index >= 0 && index < lessons.length;
    return isInsideCourse && Math.abs(index - Math.max(currentIndex, 0)) % 2 === 1 ? 'right' : 'left';
  }

  const statuses = lessons.map(getStatus);
  return lessons.map((lesson, index) => {
    const status = getStatus(lesson, index);
    const isReached =
      index === 0 ? status === 'done' || status === 'current' : statuses[index - 1] === 'done';
    const endsStage = isLastCourse && index === lessons.length - 1;
    return {
      kind: 'lesson',
      key: `lesson:${lesson.id}`,
      lesson,
      lessonNumber: index + 1,
      status,
      column: getColumn(index),
      incomingLink: { column: getColumn(index - 1), isTravelled: isReached },
      outgoingLink: endsStage ? null : { column: getColumn(index + 1), isTravelled: status === 'done' },
    };
  });
}

function buildCourseItems(course: Course, state: RouteState, isLastCourse: boolean): RouteItem[] {
  const lessons = getCourseLessons(state.catalog, course.id);
  const [firstLesson] = lessons;
  if (!firstLesson) return [];
  const heading = {
    key: `course:${course.id}`,
    course,
    courseNumber: state.catalog.courses.indexOf(course) + 1,
  };

  if (!state.hasCourseAccess(course.id)) {
    return [
      { ...heading, kind: 'lockedCourse', firstLesson },
      ...buildLessonItems(lessons.slice(1), state, isLastCourse),
    ];
  }

  const doneCount = countDoneLessons(state.progress, lessons);
  const isFinished = doneCount === lessons.length;
  const isExpanded = !isFinished || state.expandedCourseIds.includes(course.id);
  const lessonItems = isExpanded ? buildLessonItems(lessons, state, isLastCourse) : [];
  const startLink: PathLink = {
    column: 'left',
    isTravelled: lessonItems[0]?.incomingLink.isTravelled ?? false,
  };
  return [
    { ...heading, kind: 'course', lessons, doneCount, isFinished, isExpanded, startLink },
    ...lessonItems,
  ];
}

export function isStageComplete(items: RouteItem[]): boolean {
  const headings = items.filter((item) => item.kind !== 'lesson');
  return headings.length > 0 && headings.every((item) => item.kind === 'course' && item.isFinished);
}

/** Flattens a stage's courses and lessons into the rows of one virtualized list. */
export function buildRouteItems(stageId: string, state: RouteState): RouteItem[] {
  const courses = state.catalog.courses.filter((course) => course.stageId === stageId);
  return courses.flatMap((course, index) => buildCourseItems(course, state, index === courses.length - 1));
}
