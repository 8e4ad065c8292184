import { BackendError } from '@/services/backend/BackendError';
import type { Adventure } from '@domain/passport';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PICKED_MEDIA } from '../fakes/createFakeMediaPicker';
import { buildChild, CHILD_ID, USER_ID } from '../support/builders';
import { renderApp, type RenderAppOptions, type TestApp } from '../support/renderApp';

const ADVENTURES_PATH = `users/${USER_ID}/adventures`;

const SHELL_BAY: Adventure = {
  id: 'shell-bay',
  childId: CHILD_ID,
  photoId: `users/${USER_ID}/children/${CHILD_ID}/adventure/sea.jpg`,
  date: '2024-08-22',
  place: 'Shell Bay',
  note: 'First waves.',
  createdAt: 1,
};

async function openPassport(adventures: Adventure[] = [], options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    prepare({ server }) {
      adventures.forEach((adventure) => server.set(`${ADVENTURES_PATH}/${adventure.id}`, adventure));
      server.functions.saveAdventure = (adventure: Adventure) =>
        server.set(`${ADVENTURES_PATH}/${adventure.id}`, adventure);
      server.functions.deleteAdventure = ({ adventureId }: { adventureId: string }) =>
        server.delete(`${ADVENTURES_PATH}/${adventureId}`);
    },
  });
  await app.navigate('Tabs', { screen: 'Passport' });
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function fillNewAdventure(place: string): Promise<void> {
  await pressButton('Add adventure');
  await pressButton('Choose a photo from the library');
  await screen.findByRole('button', { name: 'Change photo' });
  fireEvent.changeText(screen.getByLabelText('Place (optional)'), place);
}

function listServerAdventures({ server }: TestApp): Adventure[] {
  return server.query<Adventure>({ path: ADVENTURES_PATH });
}

describe('stamps', () => {
  test('a locked stamp says how it is earned', async () => {
    await openPassport();

    await pressButton(/^Stamp 1, locked/);

    expect(screen.getByText('Earn the bead “Face in water”.')).toBeOnTheScreen();
  });

  test('the first adventure unlocks its stamp offline', async () => {
    const app = await openPassport();
    await app.setOnline(false);

    await fillNewAdventure('Westside pool');
    await pressButton('Save adventure');

    expect(await screen.findByRole('button', { name: /^Explorer, unlocked/ })).toBeOnTheScreen();
  });

  test('a stamp is animated only the first time that it is shown', async () => {
    const app = await openPassport([SHELL_BAY]);
    await screen.findByTestId('stamp-unlock-animation');
    await waitFor(() => expect(screen.queryByTestId('stamp-unlock-animation')).toBeNull());

    await app.relaunch();
    await app.navigate('Tabs', { screen: 'Passport' });

    await screen.findByRole('button', { name: /^Explorer, unlocked/ });
    expect(screen.queryByTestId('stamp-unlock-animation')).toBeNull();
  });
});

describe('the timeline', () => {
  test('prompts for the first adventure when only a sibling has one', async () => {
    const children = [buildChild(), buildChild({ id: 'teun', name: 'Teun', createdAt: 2 })];

    await openPassport([{ ...SHELL_BAY, childId: 'teun' }], { children });

    expect(await screen.findByRole('button', { name: 'Log your first adventure' })).toBeOnTheScreen();
  });

  test('lists the newest date first', async () => {
    await openPassport([
      SHELL_BAY,
      { ...SHELL_BAY, id: 'later', date: '2024-09-01', place: 'Westside pool' },
    ]);

    const places = await screen.findAllByText(/Shell Bay|Westside pool/);

    expect(places.map((place) => place.props.children)).toEqual(['Westside pool', 'Shell Bay']);
  });

  test('removes the local photo of an adventure that another device deleted', async () => {
    const { server, services } = await openPassport([SHELL_BAY]);
    await waitFor(() => expect(services.fileStorage.files.size).toBe(1));

    server.delete(`${ADVENTURES_PATH}/${SHELL_BAY.id}`);

    await waitFor(() => expect(services.fileStorage.files.size).toBe(0));
  });
});

describe('the form', () => {
  test('requires a photo', async () => {
    await openPassport();
    await pressButton('Add adventure');

    await pressButton('Save adventure');

    expect(await screen.findByText('Add a photo of this adventure.')).toBeOnTheScreen();
  });

  test('links to the settings when the camera is denied', async () => {
    const { services } = await openPassport();
    services.mediaPicker.cameraPermission = 'denied';
    await pressButton('Add adventure');

    await pressButton('Open Settings');

    expect(services.openSettings).toHaveBeenCalled();
  });

  test('asks before leaving while a photo is being prepared', async () => {
    const { services } = await openPassport();
    services.mediaPicker.pick = () => new Promise(() => {});
    await pressButton('Add adventure');
    await pressButton('Choose a photo from the library');
    await waitFor(() => expect(screen.getByRole('button', { name: /^Choose a photo/ })).toBeBusy());

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('cannot be saved while a replacement photo is being prepared', async () => {
    const { services } = await openPassport();
    await fillNewAdventure('Westside pool');
    services.mediaPicker.pick = () => new Promise(() => {});

    await pressButton('Change photo');
    await pressButton('Choose a photo');
    await pressButton('Close');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Save adventure' })).toBeDisabled());
  });

  test('keeps its draft across a restart', async () => {
    const app = await openPassport();
    await fillNewAdventure('Westside pool');

    await app.relaunch();
    await app.navigate('AdventureForm');

    expect(await screen.findByDisplayValue('Westside pool')).toBeOnTheScreen();
  });

  test('deletes the picked photo when the parent confirms discarding', async () => {
    const { services } = await openPassport();
    await fillNewAdventure('Westside pool');

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(services.fileStorage.files.size).toBe(0));
  });

  test('receives the photo of a pick during which the system destroyed the app', async () => {
    const app = await openPassport();
    app.services.mediaPicker.pick = () => new Promise(() => {});
    await pressButton('Add adventure');
    await pressButton('Take a photo with the camera');
    app.services.mediaPicker.pendingResult = { status: 'picked', media: PICKED_MEDIA.photo };

    await app.relaunch();
    await app.navigate('AdventureForm');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });

  test('reopens with the text of an adventure that the server refused', async () => {
    const app = await openPassport();
    app.services.mediaStore.failure = new BackendError('not-found', 'The file is gone', 'mediaMissing');
    await fillNewAdventure('Westside pool');
    await pressButton('Save adventure');
    await screen.findByText(/We kept your words/);

    await pressButton('Add adventure');

    expect(await screen.findByDisplayValue('Westside pool')).toBeOnTheScreen();
  });
});

describe('an existing adventure', () => {
  test('can be edited', async () => {
    const app = await openPassport([SHELL_BAY]);
    await pressButton(/Shell Bay/);
    await pressButton('Edit adventure');

    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Salty!');
    await pressButton('Save adventure');

    await waitFor(() => expect(listServerAdventures(app)).toEqual([{ ...SHELL_BAY, note: 'Salty!' }]));
  });

  test('does not upload its photo again when only the note changes', async () => {
    const app = await openPassport([SHELL_BAY]);
    await waitFor(() => expect(app.services.fileStorage.files.size).toBe(1));
    await app.navigate('AdventureForm', { adventureId: SHELL_BAY.id });

    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Salty!');
    await pressButton('Save adventure');

    await waitFor(() => expect(listServerAdventures(app)).toMatchObject([{ note: 'Salty!' }]));
    expect(app.services.mediaStore.objects.size).toBe(0);
  });

  test('that is edited before its first send still uploads its photo', async () => {
    const app = await openPassport();
    await app.setOnline(false);
    await fillNewAdventure('Westside pool');
    await pressButton('Save adventure');
    await pressButton(/Westside pool/);
    await pressButton('Edit adventure');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Salty!');
    await pressButton('Save adventure');

    await app.setOnline(true);

    await waitFor(() => expect(app.services.mediaStore.objects.size).toBe(1));
  });

  test('is deleted after a confirmation', async () => {
    const app = await openPassport([SHELL_BAY]);
    await pressButton(/Shell Bay/);

    await pressButton('Delete adventure');
    await pressButton('Delete');

    await waitFor(() => expect(listServerAdventures(app)).toEqual([]));
  });

  test('that was uploaded but never saved leaves no stored photo when it is deleted', async () => {
    const app = await openPassport();
    app.services.backend.setReachable(false);
    await fillNewAdventure('Westside pool');
    await pressButton('Save adventure');
    await waitFor(() => expect(app.services.mediaStore.objects.size).toBe(1));

    await pressButton(/Westside pool/);
    await pressButton('Delete adventure');
    await pressButton('Delete');
    await app.setOnline(true);

    await waitFor(() => expect(app.services.mediaStore.objects.size).toBe(0));
  });
});
