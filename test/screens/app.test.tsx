import type { Progress } from '@domain/progress';
import { act, screen, waitFor } from '@testing-library/react-native';
import { courseTextsCollection, readCatalog } from '@/features/catalog/collections';
import { recordChange } from '@/features/progress';
import {
  buildCatalog,
  buildChild,
  buildLesson,
  buildProfile,
  CHILD_ID,
  LESSON_MARKDOWN,
  USER_ID,
} from '../support/builders';
import { renderApp, type TestApp } from '../support/renderApp';

const PROGRESS_PATH = `users/${USER_ID}/progress/${CHILD_ID}`;

async function queueBeadOffline(app: TestApp) {
  await app.setOnline(false);
  recordChange(app.session, CHILD_ID, { kind: 'done', lessonId: 'bubbles' });
  recordChange(app.session, CHILD_ID, { kind: 'done', lessonId: 'face-in' });
}

test('opens Home offline after a restart, with the bead that is not sent yet', async () => {
  const app = await renderApp();
  await queueBeadOffline(app);

  await app.relaunch();

  expect(await screen.findByText('1 of 8 beads')).toBeOnTheScreen();
});

test('says that changes are waiting', async () => {
  const app = await renderApp();
  await queueBeadOffline(app);

  await app.relaunch();

  expect(await screen.findByText('Saved on this device. Waiting to sync.')).toBeOnTheScreen();
});

test('opens Home before Firebase Auth reports the restored sign-in', async () => {
  const app = await renderApp();
  app.services.auth.subscribeToUser = () => () => {};

  await app.relaunch();

  expect(await screen.findByText('0 of 8 beads')).toBeOnTheScreen();
});

test('sends queued progress by itself once a dead network starts working', async () => {
  const app = await renderApp();
  await queueBeadOffline(app);
  await app.setOnline(true);
  app.services.backend.setReachable(false);
  await app.relaunch();

  app.services.backend.setReachable(true);

  await waitFor(() => expect(app.server.get<Progress>(PROGRESS_PATH)?.beads.face.state).toBe('earned'));
});

describe('when another parent signs in on a device with queued progress', () => {
  async function switchAccount() {
    const app = await renderApp();
    app.server.set('users/other', buildProfile({ id: 'other' }));
    app.server.set('users/other/children/finn', buildChild({ id: 'finn', userId: 'other', name: 'Finn' }));
    await queueBeadOffline(app);
    await act(async () => app.services.auth.setUser({ id: 'other', email: 'other@example.com' }));
    await app.setOnline(true);
    await screen.findByText('Finn');
    return app;
  }

  test('that parent neither sees nor sends it', async () => {
    const app = await switchAccount();

    expect(screen.getByText('0 of 8 beads')).toBeOnTheScreen();
    expect(app.session.outbox.list()).toHaveLength(1);
  });

  test('it is sent when the first parent signs in again', async () => {
    const app = await switchAccount();

    await act(async () => app.services.auth.setUser(buildProfile()));

    await waitFor(() => expect(app.server.get<Progress>(PROGRESS_PATH)?.beads.face.state).toBe('earned'));
  });
});

test('discards queued progress for a child deleted on another device', async () => {
  const app = await renderApp({
    children: [buildChild(), buildChild({ id: 'teun', name: 'Teun', createdAt: 2 })],
  });
  await queueBeadOffline(app);
  await app.server.callFunction('deleteChild', { childId: CHILD_ID }, USER_ID);

  await app.setOnline(true);

  await screen.findByText('Teun');
  await waitFor(() => expect([app.session.outbox.list(), app.server.get(PROGRESS_PATH)]).toEqual([[], null]));
});

test('removes the offline copy of an account that was deleted on another device', async () => {
  const app = await renderApp();

  app.server.delete(`users/${USER_ID}`);

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(() => expect(readCatalog(app.session)).toBeNull());
});

describe('the catalog', () => {
  test('is replaced together with its text after a publish', async () => {
    const app = await renderApp();
    const catalog = buildCatalog({ version: 'v2', lessons: [buildLesson({ id: 'new' })] });

    app.server.publishCatalog(catalog, () => LESSON_MARKDOWN);

    await waitFor(() => expect(readCatalog(app.session)?.version).toBe('v2'));
    expect(app.session.store.get(courseTextsCollection, 'bath')?.markdownByLessonId.new).toBe(
      LESSON_MARKDOWN,
    );
  });

  test('is not fetched again on a restart', async () => {
    const app = await renderApp();
    const fetchQuery = jest.spyOn(app.services.backend, 'fetchQuery');

    await app.relaunch();
    await screen.findByText('0 of 8 beads');

    expect(fetchQuery.mock.calls.filter(([{ path }]) => /lesson/.test(path))).toEqual([]);
  });

  test('loses the text of a course whose access ended', async () => {
    const app = await renderApp();

    app.server.delete(`users/${USER_ID}/entitlements/subscription`);

    await waitFor(() => expect(app.session.store.list(courseTextsCollection)).toEqual([]));
  });
});
