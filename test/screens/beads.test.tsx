import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';
import { CHILD_ID } from '../support/builders';
import { storeProgress } from '../support/progressBuilders';
import { renderApp, type RenderAppOptions } from '../support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(notificationAsync).mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

describe('bead earned', () => {
  async function renderBeadEarned() {
    const app = await renderApp({
      prepare: ({ server }) => storeProgress(server, { doneLessonIds: ['bubbles', 'face-in'] }),
    });
    await screen.findByText('1 of 8 beads');
    await app.navigate('BeadEarned', { childId: CHILD_ID, beadKey: 'face' });
    return app;
  }

  test('names the child, the new stamp and the next bead', async () => {
    await renderBeadEarned();

    expect(screen.getByText('Mila can dip in!')).toBeOnTheScreen();
    expect(screen.getByText('Stamp 1')).toBeOnTheScreen();
    expect(screen.getByText('Under water')).toBeOnTheScreen();
  });

  test.each([false, true])('plays one success haptic when reduced motion is %s', async (isMotionReduced) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await renderBeadEarned();

    await waitFor(() => expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]));
  });

  test('returns to Home on "Keep going"', async () => {
    const app = await renderBeadEarned();

    fireEvent.press(screen.getByText('Keep going'));

    expect(app.getRouteName()).toBe('Home');
  });

  test('opens the adventure form on "Add a photo to the passport"', async () => {
    const app = await renderBeadEarned();

    fireEvent.press(screen.getByText('Add a photo to the passport'));

    expect(app.getRouteName()).toBe('AdventureForm');
  });
});

describe('bead lessons', () => {
  async function openBead(beadName: RegExp, options: RenderAppOptions = {}) {
    await renderApp({
      ...options,
      prepare: ({ server }) => storeProgress(server, { doneLessonIds: ['bubbles'] }),
    });
    fireEvent.press(await screen.findByLabelText(beadName));
  }

  test("lists the bead's lessons with their status", async () => {
    await openBead(/^Bead 1 of 8/);

    expect(screen.getByLabelText('Blowing bubbles, Done · 3:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Face in, To do · 3:00')).toBeOnTheScreen();
  });

  test('marks a lesson without access as locked', async () => {
    await openBead(/^Bead 2 of 8/, { entitlements: [] });

    expect(screen.getByLabelText('Treasure hunt, Locked · 3:00')).toBeOnTheScreen();
  });

  test('offers the route for a bead without lessons', async () => {
    await openBead(/^Bead 8 of 8/);

    expect(screen.getByText('Open the route')).toBeOnTheScreen();
  });
});
