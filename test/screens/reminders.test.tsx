import type { AgendaEvent } from '@domain/agenda';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAgendaEvent, HOUR_MS, MINUTE_MS } from '../support/agendaBuilders';
import { renderApp, type TestApp } from '../support/renderApp';

const challenge = buildAgendaEvent({ id: 'bubbles', type: 'challenge', title: 'Bubble week' });

async function openChallenge(event: AgendaEvent = challenge): Promise<TestApp> {
  const app = await renderApp({ prepare: ({ server }) => server.set('events/bubbles', event) });
  await app.navigate('EventDetail', { eventId: 'bubbles' });
  return app;
}

async function openWithReminder(): Promise<TestApp> {
  const app = await openChallenge();
  fireEvent.press(await screen.findByLabelText('Add reminder'));
  await screen.findByText('Reminder set');
  return app;
}

function waitForPendingTimes({ services }: TestApp, expectedTimes: number[]): Promise<void> {
  return waitFor(() =>
    expect(services.notifier.listPending().map(({ at }) => at.getTime())).toEqual(expectedTimes),
  );
}

// The clock moves only when a test or a wait advances it, which makes the interval between two taps exact.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('schedules a notification 30 minutes before the start', async () => {
  const { services } = await openWithReminder();

  expect(services.notifier.listPending()).toEqual([
    { at: new Date(challenge.startsAt - 30 * MINUTE_MS), title: 'Bubble week', eventId: 'bubbles' },
  ]);
});

test('keeps one notification after two taps and a relaunch', async () => {
  const app = await openChallenge();
  const button = await screen.findByLabelText('Add reminder');

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('Reminder set');
  await app.relaunch();
  await app.navigate('EventDetail', { eventId: 'bubbles' });

  expect(await screen.findByText('Reminder set')).toBeOnTheScreen();
  expect(app.services.notifier.listPending()).toHaveLength(1);
});

test('does not remove the reminder with the second tap of a double tap', async () => {
  const { services } = await openWithReminder();

  await act(async () => fireEvent.press(screen.getByLabelText('Remove reminder')));

  expect(services.notifier.listPending()).toHaveLength(1);
});

test('removes a reminder', async () => {
  const app = await openWithReminder();
  await act(() => jest.advanceTimersByTimeAsync(1000));

  fireEvent.press(screen.getByLabelText('Remove reminder'));

  await waitForPendingTimes(app, []);
});

test('follows a moved event', async () => {
  const app = await openWithReminder();

  app.server.set('events/bubbles', { ...challenge, startsAt: challenge.startsAt - HOUR_MS });

  await waitForPendingTimes(app, [challenge.startsAt - 90 * MINUTE_MS]);
});

test('announces at once an event that moves to within 30 minutes', async () => {
  const app = await openWithReminder();

  app.server.set('events/bubbles', { ...challenge, startsAt: Date.now() + 20 * MINUTE_MS });

  expect(await screen.findByText(/“Bubble week” has moved/)).toBeOnTheScreen();
  await waitForPendingTimes(app, []);
});

test('goes with a deleted event', async () => {
  const app = await openWithReminder();

  app.server.delete('events/bubbles');

  await waitForPendingTimes(app, []);
});

test('stays after an offline relaunch', async () => {
  const app = await openWithReminder();

  await app.setOnline(false);
  await app.relaunch();

  expect(app.services.notifier.listPending()).toHaveLength(1);
});

test('goes at sign-out', async () => {
  const app = await openWithReminder();

  await act(() => app.services.auth.signOut());

  await waitForPendingTimes(app, []);
});

test('links to the settings when notifications are denied', async () => {
  const { services } = await openChallenge();
  services.notifier.permission = 'denied';

  fireEvent.press(await screen.findByLabelText('Add reminder'));
  fireEvent.press(await screen.findByLabelText('Open Settings'));

  expect(services.openSettings).toHaveBeenCalled();
  expect(services.notifier.listPending()).toEqual([]);
});

test('explains a start less than 30 minutes away', async () => {
  await openChallenge({ ...challenge, startsAt: Date.now() + 20 * MINUTE_MS });

  expect(await screen.findByText(/too late for a reminder/)).toBeOnTheScreen();
});

test('opens the event when its notification is tapped', async () => {
  const app = await renderApp({ prepare: ({ server }) => server.set('events/bubbles', challenge) });

  act(() => app.services.notifier.tap('bubbles'));

  expect(await screen.findByLabelText('Join challenge')).toBeOnTheScreen();
});

test('opens the event when its notification launches the app', async () => {
  await renderApp({
    prepare({ server, services }) {
      server.set('events/bubbles', challenge);
      services.notifier.tap('bubbles');
    },
  });

  expect(await screen.findByLabelText('Join challenge')).toBeOnTheScreen();
});
