import { buildRouteItems, type LessonItem, type RouteState } from '@/features/courses/routeItems';
import { buildCatalog } from '../support/builders';
import { buildProgress } from '../support/progressBuilders';

const BATH_LESSON_IDS = ['safe-start', 'bubbles', 'face-in'];

function buildItems(overrides: Partial<RouteState>) {
  return buildRouteItems('confidence', {
    catalog: buildCatalog(),
    progress: buildProgress({}),
    hasCourseAccess: () => true,
    currentLessonId: null,
    expandedCourseIds: [],
    ...overrides,
  });
}

function buildLessonItems(overrides: Partial<RouteState>): LessonItem[] {
  return buildItems(overrides).filter((item) => item.kind === 'lesson');
}

test('lists only the courses and lessons of the stage', () => {
  expect(buildItems({}).map((item) => item.key)).toEqual([
    'course:bath',
    'lesson:safe-start',
    'lesson:bubbles',
    'lesson:face-in',
  ]);
});

test('marks lessons as done, current and up next', () => {
  const items = buildLessonItems({
    progress: buildProgress({ doneLessonIds: ['safe-start'] }),
    currentLessonId: 'bubbles',
  });

  expect(items.map((item) => item.status)).toEqual(['done', 'current', 'upNext']);
});

test('marks the path as travelled up to the lesson after the last one done', () => {
  const items = buildLessonItems({ progress: buildProgress({ doneLessonIds: ['safe-start'] }) });

  expect(items.map((item) => item.incomingLink.isTravelled)).toEqual([true, true, false]);
});

test.each(BATH_LESSON_IDS)('puts the current lesson %s in the left column', (currentLessonId) => {
  const items = buildLessonItems({ currentLessonId });

  expect(items.find((item) => item.status === 'current')?.column).toBe('left');
});

test('ends the path at the last lesson of the stage', () => {
  expect(buildLessonItems({}).at(-1)?.outgoingLink).toBeNull();
});

test('shows each lesson of a course without access once, as locked', () => {
  expect(buildItems({ hasCourseAccess: () => false })).toMatchObject([
    { kind: 'lockedCourse', firstLesson: { id: 'safe-start' } },
    { lesson: { id: 'bubbles' }, status: 'locked' },
    { lesson: { id: 'face-in' }, status: 'locked' },
  ]);
});

test('collapses a finished course to its header', () => {
  expect(buildItems({ progress: buildProgress({ doneLessonIds: BATH_LESSON_IDS }) })).toMatchObject([
    { kind: 'course', isExpanded: false },
  ]);
});

test('omits a course without lessons', () => {
  expect(buildItems({ catalog: buildCatalog({ lessons: [] }) })).toEqual([]);
});
