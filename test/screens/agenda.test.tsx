import type { AgendaEvent, SaveEventRequest } from '@domain/agenda';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { createdPlayers } from '../fakes/fakeExpoVideo';
import { buildAgendaEvent, HOUR_MS, MINUTE_MS } from '../support/agendaBuilders';
import { USER_ID } from '../support/builders';
import { renderApp, type RenderAppOptions, type TestApp } from '../support/renderApp';

const START_TIME = Date.now();
const session = buildAgendaEvent({ id: 'floats' });
const challenge = buildAgendaEvent({
  id: 'bubbles',
  type: 'challenge',
  title: 'Bubble week',
  streamPlaybackId: null,
  startsAt: session.startsAt + 48 * HOUR_MS,
});
const JOIN_PATH = `users/${USER_ID}/challengeJoins/bubbles`;

function renderWithEvents(events: AgendaEvent[], options?: RenderAppOptions): Promise<TestApp> {
  return renderApp({
    ...options,
    prepare: ({ server }) => events.forEach((event) => server.set(`events/${event.id}`, event)),
  });
}

async function openAgenda(events: AgendaEvent[]): Promise<TestApp> {
  const app = await renderWithEvents(events);
  await app.navigate('Tabs', { screen: 'Community', params: { section: 'agenda' } });
  return app;
}

async function openEvent(event: AgendaEvent): Promise<TestApp> {
  const app = await renderWithEvents([event]);
  await app.navigate('EventDetail', { eventId: event.id });
  return app;
}

async function pressButton(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
}

beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

describe('list', () => {
  test('Home shows the next event', async () => {
    await renderWithEvents([challenge, session]);

    expect(await screen.findByText('First floats')).toBeOnTheScreen();
    expect(screen.queryByText('Bubble week')).toBeNull();
  });

  test('replaces the empty state when an event is published', async () => {
    const { server } = await openAgenda([]);
    await screen.findByText('Nothing planned yet');

    server.set('events/floats', session);

    expect(await screen.findByText('First floats')).toBeOnTheScreen();
  });

  test('filters by type', async () => {
    await openAgenda([session, challenge]);

    fireEvent.press(await screen.findByText('Challenges'));

    expect(screen.getByText('Bubble week')).toBeOnTheScreen();
    expect(screen.queryByText('First floats')).toBeNull();
  });

  test('lists only the events of the selected day', async () => {
    jest.setSystemTime(new Date(2026, 5, 10, 12));
    const startsAt = new Date(2026, 5, 12, 20).getTime();
    await openAgenda([buildAgendaEvent({ startsAt }), challenge]);

    await pressButton('Friday 12 June, 1 event');

    expect(screen.getByText('First floats')).toBeOnTheScreen();
    expect(screen.queryByText('Bubble week')).toBeNull();
  });
});

describe('detail', () => {
  test('sends a join made offline after reconnecting', async () => {
    const app = await openEvent(challenge);
    await app.setOnline(false);
    await pressButton('Join challenge');
    await screen.findByText('You’re in!');

    await app.setOnline(true);

    await waitFor(() =>
      expect(app.server.get(JOIN_PATH)).toMatchObject({ eventId: 'bubbles', userId: USER_ID }),
    );
  });

  test('leaves a challenge', async () => {
    const { server } = await openEvent(challenge);
    server.set(JOIN_PATH, { eventId: 'bubbles', userId: USER_ID, joinedAt: 1 });

    await pressButton('Leave challenge');

    await waitFor(() => expect(server.get(JOIN_PATH)).toBeNull());
  });

  test('says when the open event is deleted', async () => {
    const { server } = await openEvent(session);

    server.delete('events/floats');

    expect(await screen.findByText('This event is no longer on the agenda')).toBeOnTheScreen();
  });

  test('enables "Watch live" by itself 10 minutes before the start', async () => {
    await openEvent(buildAgendaEvent({ startsAt: Date.now() + 10 * MINUTE_MS + 5000 }));
    expect(await screen.findByLabelText('Watch live')).toBeDisabled();

    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(screen.getByLabelText('Watch live')).toBeEnabled();
  });

  test('disables "Watch live" by itself after the end', async () => {
    await openEvent(buildAgendaEvent({ startsAt: Date.now() - HOUR_MS + 5000 }));
    expect(await screen.findByLabelText('Watch live')).toBeEnabled();

    await act(() => jest.advanceTimersByTimeAsync(5001));

    expect(screen.getByLabelText('Watch live')).toBeDisabled();
  });
});

describe('live stream', () => {
  test('plays the configured address', async () => {
    await openEvent(buildAgendaEvent({ startsAt: Date.now() }));

    await pressButton('Watch live');
    act(() => createdPlayers.at(-1)?.finishLoading());

    expect(createdPlayers.at(-1)).toMatchObject({
      source: 'https://live.example.com/stream-1.m3u8',
      playing: true,
    });
  });

  test('starts when staff add the playback id', async () => {
    const event = buildAgendaEvent({ startsAt: Date.now(), streamPlaybackId: null });
    const { server } = await openEvent(event);
    await pressButton('Watch live');
    await screen.findByText('The stream isn’t ready yet');

    server.set(`events/${event.id}`, { ...event, streamPlaybackId: 'stream-2' });

    expect(await screen.findByTestId('video-view')).toBeOnTheScreen();
  });

  test('tries again by itself after a failure', async () => {
    await openEvent(buildAgendaEvent({ startsAt: Date.now() }));
    await pressButton('Watch live');
    act(() => createdPlayers.at(-1)?.fail());
    await screen.findByText('The stream isn’t playing');

    await act(() => jest.advanceTimersByTimeAsync(10_000));

    expect(screen.getByTestId('video-view')).toBeOnTheScreen();
  });
});

describe('staff editor', () => {
  async function openForm(eventId?: string): Promise<TestApp> {
    const app = await renderWithEvents([session], { profile: { role: 'staff' } });
    app.server.functions.saveEvent = (request: SaveEventRequest) =>
      app.server.set(`events/${request.eventId}`, request.details);
    app.server.functions.deleteEvent = (request: { eventId: string }) =>
      app.server.delete(`events/${request.eventId}`);
    await screen.findByText('First floats');
    await app.navigate('EventForm', { eventId });
    return app;
  }

  async function pickTime(label: RegExp, time: number): Promise<void> {
    await pressButton(label);
    fireEvent.changeText(screen.getByTestId('date-picker'), format(time, "yyyy-MM-dd'T'HH:mmxxx"));
  }

  test('requires a title', async () => {
    await openForm();

    await pressButton('Publish event');

    expect(await screen.findByText('Give the event a title.')).toBeOnTheScreen();
  });

  test('requires the end to follow the start', async () => {
    await openForm('floats');

    await pickTime(/^End time/, session.startsAt - HOUR_MS);
    await pressButton('Save changes');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
  });

  test('keeps the duration when the start moves', async () => {
    const { server } = await openForm('floats');

    await pickTime(/^Start time/, session.startsAt + 3 * HOUR_MS);
    await pressButton('Save changes');

    await waitFor(() =>
      expect(server.get('events/floats')).toMatchObject({ endsAt: session.endsAt + 3 * HOUR_MS }),
    );
  });

  test('keeps the typed text when saving fails', async () => {
    const app = await openForm();
    fireEvent.changeText(screen.getByLabelText('Title'), 'Seaside');
    await app.setOnline(false);

    await pressButton('Publish event');

    expect(await screen.findByText(/We can’t reach Paddlekin/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Seaside')).toBeOnTheScreen();
  });

  test('deletes an event after a confirmation', async () => {
    const { server } = await openForm('floats');

    await pressButton('Delete event');
    await pressButton('Delete');

    await waitFor(() => expect(server.get('events/floats')).toBeNull());
  });
});
