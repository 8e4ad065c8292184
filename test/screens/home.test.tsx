import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { BeadChain } from '@/features/beads';
import { hasSeenSafetySetting } from '@/features/safety/useHasSeenSafety';
import { navigationRef } from '@/navigation/StackNavigator';
import { writeSetting } from '@/services/store';
import { buildCatalog, buildChild, buildCourseEntitlement } from '../support/builders';
import { storeProgress, type ProgressOptions } from '../support/progressBuilders';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

const BATH_LESSON_IDS = ['safe-start', 'bubbles', 'face-in'];

async function renderHome(progress: ProgressOptions, options: RenderAppOptions = {}) {
  const app = await renderApp({
    ...options,
    prepare: ({ server, session }) => {
      storeProgress(server, progress);
      writeSetting(session.store, hasSeenSafetySetting, true);
    },
  });
  await screen.findByText(/of 8 beads$/);
  return app;
}

test('shows eight empty beads for a new child', async () => {
  await renderHome({});

  expect(screen.getAllByLabelText(/^Bead \d of 8, .*, not started$/)).toHaveLength(8);
});

test('shows the bead after an earned one as in progress', async () => {
  await renderHome({ doneLessonIds: BATH_LESSON_IDS });

  expect(screen.getByLabelText('Bead 1 of 8, Face in water, earned')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bead 2 of 8, Under water, in progress')).toBeOnTheScreen();
});

test('offers the first lesson before any activity', async () => {
  await renderHome({});

  expect(screen.getByLabelText(/^Start lesson, Safe from the start/)).toBeOnTheScreen();
});

test('shows the saved position on the continue card', async () => {
  await renderHome({ position: { lessonId: 'bubbles', positionSec: 130 } });

  expect(screen.getByLabelText('Continue lesson, Blowing bubbles, 2:10 of 3:00')).toBeOnTheScreen();
});

test('opens the lesson with autoplay from the continue card', async () => {
  await renderHome({ position: { lessonId: 'bubbles', positionSec: 130 } });

  fireEvent.press(screen.getByLabelText(/^Continue lesson/));

  expect(navigationRef.getRootState().routes.at(-1)?.params).toMatchObject({
    lessonId: 'bubbles',
    autoplay: true,
  });
});

test('offers no lesson without access to a course', async () => {
  await renderHome({}, { entitlements: [] });

  expect(screen.queryByLabelText(/^(Start|Continue) lesson/)).toBeNull();
});

test('points to the route once the owned course is done', async () => {
  const app = await renderHome(
    { doneLessonIds: BATH_LESSON_IDS },
    { entitlements: [buildCourseEntitlement('bath')] },
  );

  fireEvent.press(screen.getByText('Your lessons are all done'));

  expect(app.getRouteName()).toBe('Route');
});

test('points to the final test once every lesson is done', async () => {
  const app = await renderHome({ doneLessonIds: buildCatalog().lessons.map((lesson) => lesson.id) });

  fireEvent.press(screen.getByText('Every lesson done'));

  expect(app.getRouteName()).toBe('FinalTest');
});

test("shows the other child's beads after switching child", async () => {
  const children = [buildChild(), buildChild({ id: 'teun', name: 'Teun', createdAt: 2 })];
  await renderHome({ doneLessonIds: BATH_LESSON_IDS }, { children });

  fireEvent.press(screen.getByLabelText('Mila, switch child'));
  fireEvent.press(await screen.findByText('Teun'));

  expect(await screen.findByText('0 of 8 beads')).toBeOnTheScreen();
});

test('opens More from the avatar', async () => {
  const app = await renderHome({});

  fireEvent.press(screen.getByLabelText('More'));

  expect(app.getRouteName()).toBe('More');
});

describe('on a phone with side insets', () => {
  let replacedInsets: jest.ReplaceProperty<unknown>;

  beforeEach(() => {
    replacedInsets = jest.replaceProperty(initialWindowMetrics!, 'insets', {
      top: 0,
      bottom: 0,
      left: 40,
      right: 40,
    });
  });

  afterEach(() => replacedInsets.restore());

  test('keeps the chain inside the safe area', async () => {
    await renderHome({});

    expect(screen.UNSAFE_getByType(BeadChain).props.width).toBe(Dimensions.get('window').width - 80);
  });
});
