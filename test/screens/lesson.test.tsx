import type { Progress } from '@domain/progress';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import * as keepAwake from 'expo-keep-awake';
import { AppState } from 'react-native';
import * as lessonHeading from '@/features/lesson/components/LessonHeading';
import { recordChange } from '@/features/progress';
import { BackendError } from '@/services/backend/BackendError';
import { createdPlayers, enterFullscreen } from '../fakes/fakeExpoVideo';
import {
  buildChild,
  buildCourseEntitlement,
  buildSubscription,
  CHILD_ID,
  USER_ID,
} from '../support/builders';
import { renderApp, type RenderAppOptions, type TestApp } from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

beforeEach(() => {
  createdPlayers.length = 0;
  jest.clearAllMocks();
});

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openLesson(lessonId: string, options: RenderAppOptions = {}) {
  const app = await renderApp(options);
  app.services.mediaStore.getUrl = jest.fn(
    async () => `https://media.example.com/${createdPlayers.length}.mp4`,
  );
  await app.navigate('Lesson', { lessonId });
  await pressButton(/stay within reach/);
  await screen.findByText('Count to three');
  return app;
}

async function loadPlayer(playerIndex = 0) {
  await waitFor(() => expect(createdPlayers.length).toBeGreaterThan(playerIndex));
  const player = createdPlayers[playerIndex];
  await act(async () => {
    player.finishLoading();
    player.finishSeek();
  });
  return player;
}

function readServerLesson({ server }: TestApp, lessonId: string, childId = CHILD_ID) {
  return server.get<Progress>(`users/${USER_ID}/progress/${childId}`)?.lessons[lessonId];
}

test('shows the safety page only before the first lesson', async () => {
  const app = await openLesson('bubbles');
  await pressButton('Back');

  await app.navigate('Lesson', { lessonId: 'face-in' });

  expect(await screen.findByText('Lesson 3 of 3')).toBeOnTheScreen();
});

test('records that the lesson was opened', async () => {
  const app = await openLesson('bubbles');

  await waitFor(() => expect(readServerLesson(app, 'bubbles')?.openedAt).toEqual(expect.any(Number)));
});

test('saves the position on leaving', async () => {
  const app = await openLesson('bubbles');
  const player = await loadPlayer();
  await act(async () => player.advance(25));

  await pressButton('Back');

  await waitFor(() => expect(readServerLesson(app, 'bubbles')?.positionSec).toBe(25));
});

test('saves the position when the app goes to the background', async () => {
  const app = await openLesson('bubbles');
  const player = await loadPlayer();
  await act(async () => player.advance(4));

  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, onChange]) => onChange('background')),
  );

  await waitFor(() => expect(readServerLesson(app, 'bubbles')?.positionSec).toBe(4));
});

test('moves a paused video to the position that another device saved', async () => {
  const app = await openLesson('bubbles');
  await loadPlayer();
  await pressButton('Pause');
  const entries = [{ lessonId: 'bubbles', position: { positionSec: 130, updatedAt: Date.now() } }];

  await app.server.callFunction('saveProgress', { childId: CHILD_ID, entries }, USER_ID);

  expect(await screen.findByText('2:10')).toBeOnTheScreen();
});

test('renders only the player controls during playback', async () => {
  const renderHeading = jest.spyOn(lessonHeading, 'LessonHeading');
  const app = await openLesson('bubbles');
  const player = await loadPlayer();
  const renderCount = renderHeading.mock.calls.length;

  await act(async () => player.advance(20));
  await waitFor(() => expect(readServerLesson(app, 'bubbles')?.positionSec).toBe(20));

  expect(renderCount).toBeGreaterThan(0);
  expect(renderHeading).toHaveBeenCalledTimes(renderCount);
});

test('keeps the screen awake while playing', async () => {
  await openLesson('bubbles');

  await loadPlayer();

  expect(keepAwake.useKeepAwake).toHaveBeenCalled();
});

test('plays at half speed', async () => {
  await openLesson('bubbles');
  const player = await loadPlayer();

  await pressButton('Speed 1×');
  fireEvent.press(await screen.findByRole('radio', { name: /^0.5×/ }));

  await waitFor(() => expect(player.playbackRate).toBe(0.5));
});

test('opens native fullscreen', async () => {
  await openLesson('bubbles');
  await loadPlayer();

  await pressButton('Full screen');

  expect(enterFullscreen).toHaveBeenCalled();
});

describe('when the video URL has expired', () => {
  test('playback resumes at the same position with a new URL', async () => {
    await openLesson('bubbles');
    const player = await loadPlayer();
    await act(async () => player.advance(80));

    await act(async () => player.fail());

    const renewedPlayer = await loadPlayer(1);
    expect([renewedPlayer.source, renewedPlayer.currentTime]).toEqual([
      'https://media.example.com/1.mp4',
      80,
    ]);
  });

  test('renewals are bounded', async () => {
    await openLesson('bubbles');

    for (const playerIndex of [0, 1, 2]) {
      const player = await loadPlayer(playerIndex);
      await act(async () => player.fail());
    }

    expect(await screen.findByText('The video won’t play')).toBeOnTheScreen();
  });

  test('lapsed access shows the lock', async () => {
    const app = await openLesson('bubbles');
    const player = await loadPlayer();
    jest
      .mocked(app.services.mediaStore.getUrl)
      .mockRejectedValue(new BackendError('permission-denied', 'No entitlement'));

    await act(async () => player.fail());

    expect(await screen.findByText('This lesson is locked')).toBeOnTheScreen();
  });
});

test('shows the steps offline and says that the video needs a connection', async () => {
  const app = await openLesson('bubbles');
  await app.setOnline(false);
  await app.relaunch();

  await app.navigate('Lesson', { lessonId: 'treasure' });

  expect(await screen.findByText('The video needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Count to three')).toBeOnTheScreen();
});

test('marking the last lesson of a bead done earns the bead, also offline', async () => {
  const app = await openLesson('face-in', {
    prepare: ({ session }) => recordChange(session, CHILD_ID, { kind: 'done', lessonId: 'bubbles' }),
  });
  await app.setOnline(false);

  await pressButton('Mark as done for Mila');

  await waitFor(() => expect(app.getRouteName()).toBe('BeadEarned'));
});

test('undo takes a completion back', async () => {
  const app = await openLesson('bubbles');
  await pressButton('Mark as done for Mila');
  await waitFor(() => expect(readServerLesson(app, 'bubbles')?.done).toBe(true));

  await pressButton('Undo');

  await waitFor(() => expect(readServerLesson(app, 'bubbles')?.done).toBe(false));
});

test('a done lesson leads to the next one', async () => {
  await openLesson('bubbles');
  await pressButton('Mark as done for Mila');

  await pressButton('Next lesson');

  expect(await screen.findByText('Lesson 3 of 3')).toBeOnTheScreen();
});

test('one child’s completion does not count for a sibling', async () => {
  await openLesson('bubbles', {
    children: [buildChild(), buildChild({ id: 'teun', name: 'Teun', createdAt: 2 })],
    prepare: ({ session }) => recordChange(session, 'teun', { kind: 'done', lessonId: 'bubbles' }),
  });

  expect(screen.getByRole('button', { name: 'Mark as done for Mila' })).toBeOnTheScreen();
});

test('a lesson above the child’s age shows a note and stays open', async () => {
  await openLesson('treasure', { children: [buildChild({ birthDate: format(new Date(), 'yyyy-MM-dd') })] });

  expect(screen.getByText('Usually from 3 years')).toBeOnTheScreen();
});

test('a locked lesson leads to the subscription screen', async () => {
  const app = await renderApp({ entitlements: [buildSubscription(1), buildCourseEntitlement('bath')] });
  await app.navigate('Lesson', { lessonId: 'treasure' });

  await pressButton('Subscribe or buy');

  await waitFor(() => expect(app.getRouteName()).toBe('Subscription'));
});

test('the lock returns when the subscription expires on screen', async () => {
  const app = await openLesson('bubbles');

  app.server.set(`users/${USER_ID}/entitlements/subscription`, buildSubscription(Date.now() + 300));

  expect(await screen.findByText('This lesson is locked')).toBeOnTheScreen();
});

test('a link to a removed lesson explains itself', async () => {
  const app = await renderApp();

  await app.navigate('Lesson', { lessonId: 'removed' });

  expect(await screen.findByText('This lesson has moved on')).toBeOnTheScreen();
});
