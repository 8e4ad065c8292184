import { fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '@/navigation/StackNavigator';
import { buildCatalog, buildCourseEntitlement, buildLesson } from '../support/builders';
import { storeProgress, type ProgressOptions } from '../support/progressBuilders';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

const BATH_LESSON_IDS = ['safe-start', 'bubbles', 'face-in'];

async function renderRoute(progress: ProgressOptions, options: RenderAppOptions = {}) {
  const app = await renderApp({ ...options, prepare: ({ server }) => storeProgress(server, progress) });
  await screen.findByText(/of 8 beads$/);
  await app.navigate('Tabs', { screen: 'Route' });
  return app;
}

test('names the status of each lesson', async () => {
  await renderRoute({ doneLessonIds: ['safe-start'], position: { lessonId: 'bubbles', positionSec: 130 } });

  expect(screen.getByLabelText('Safe from the start, Done · 3:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blowing bubbles, You are here, 2:10 of 3:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Face in, Up next · 3:00')).toBeOnTheScreen();
});

test('opens on the stage of the current lesson', async () => {
  await renderRoute({ doneLessonIds: BATH_LESSON_IDS });

  expect(screen.getByLabelText('Stage 2, Self-reliance')).toBeSelected();
});

test('expands a finished course on a press', async () => {
  await renderRoute({ doneLessonIds: BATH_LESSON_IDS });
  fireEvent.press(screen.getByLabelText('Stage 1, Water confidence'));

  fireEvent.press(screen.getByText('Bath beginnings'));

  expect(screen.getByLabelText('Face in, Done · 3:00')).toBeOnTheScreen();
});

test('opens the next stage from a complete stage', async () => {
  await renderRoute({ doneLessonIds: BATH_LESSON_IDS });
  fireEvent.press(screen.getByLabelText('Stage 1, Water confidence'));

  fireEvent.press(screen.getByText('Go to the next stage'));

  expect(screen.getByLabelText('Stage 2, Self-reliance')).toBeSelected();
});

test('opens the final test from the complete last stage', async () => {
  await renderRoute({ doneLessonIds: buildCatalog().lessons.map((lesson) => lesson.id) });
  fireEvent.press(screen.getByLabelText('Stage 2, Self-reliance'));

  fireEvent.press(screen.getByText('Open the final test'));

  expect(navigationRef.getCurrentRoute()?.name).toBe('FinalTest');
});

test('offers no next stage while a lesson is not done', async () => {
  await renderRoute({ doneLessonIds: ['safe-start'] });

  expect(screen.queryByText('Stage complete')).toBeNull();
});

test('marks a bought course as owned', async () => {
  await renderRoute({}, { entitlements: [buildCourseEntitlement('bath')] });

  expect(screen.getByText('Owned')).toBeOnTheScreen();
});

test('opens Subscription for a locked course on "Subscribe or buy"', async () => {
  await renderRoute({}, { entitlements: [] });

  fireEvent.press(screen.getByText('Subscribe or buy'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'Subscription',
    params: { courseId: 'bath' },
  });
});

test('explains a stage without lessons', async () => {
  await renderRoute({}, { catalog: buildCatalog({ lessons: [buildLesson({ id: 'only' })] }) });

  fireEvent.press(screen.getByLabelText('Stage 2, Self-reliance'));

  expect(screen.getByText('No lessons here yet')).toBeOnTheScreen();
});

test('mounts only the first rows of 300 lessons', async () => {
  const lessons = Array.from({ length: 300 }, (_, index) =>
    buildLesson({ id: `lesson-${index}`, order: index }),
  );

  await renderRoute({}, { catalog: buildCatalog({ lessons }) });

  expect(screen.getAllByLabelText(/^lesson-\d+,/).length).toBeLessThan(30);
});
