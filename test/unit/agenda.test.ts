import {
  buildStreamUrl,
  canScheduleReminder,
  eventDetailsSchema,
  filterEventsByDay,
  getNextEvent,
  getNextTransitionTime,
  getReminderTime,
  hasEventEnded,
  hasEventStarted,
  isLiveWindowOpen,
  isWatchable,
} from '@domain/agenda';
import fc from 'fast-check';
import { buildAgendaEvent, HOUR_MS, MINUTE_MS } from '../support/agendaBuilders';

const event = buildAgendaEvent();

describe('live window', () => {
  test.each([
    ['is closed just over 10 minutes before startsAt', event.startsAt - 10 * MINUTE_MS - 1, false],
    ['opens 10 minutes before startsAt', event.startsAt - 10 * MINUTE_MS, true],
    ['is open at endsAt', event.endsAt, true],
    ['closes after endsAt', event.endsAt + 1, false],
  ])('%s', (_title, now, expected) => {
    expect(isLiveWindowOpen(event, now)).toBe(expected);
  });

  test('a challenge without a stream is not watchable', () => {
    expect(isWatchable({ ...event, type: 'challenge', streamPlaybackId: null })).toBe(false);
  });

  test('encodes the playback id in the stream address', () => {
    expect(buildStreamUrl('https://live.example.com/{playbackId}.m3u8', 'a/b')).toBe(
      'https://live.example.com/a%2Fb.m3u8',
    );
  });
});

describe('reminders', () => {
  test('are due 30 minutes before startsAt', () => {
    expect(getReminderTime(event)).toBe(event.startsAt - 30 * MINUTE_MS);
  });

  test('cannot be scheduled for the present instant', () => {
    expect(canScheduleReminder(event, getReminderTime(event))).toBe(false);
  });
});

test('no rule changes its result before the next transition time', () => {
  const readState = (now: number) =>
    [isLiveWindowOpen, canScheduleReminder, hasEventStarted, hasEventEnded].map((rule) => rule(event, now));

  fc.assert(
    fc.property(fc.integer({ min: event.startsAt - HOUR_MS, max: event.endsAt }), (now) => {
      const transitionTime = getNextTransitionTime([event], now);

      expect(readState(transitionTime - 1)).toEqual(readState(now));
      expect(readState(transitionTime)).not.toEqual(readState(now));
    }),
  );
});

describe('getNextEvent', () => {
  const now = event.startsAt - HOUR_MS;
  const runningChallenge = buildAgendaEvent({
    type: 'challenge',
    startsAt: now - HOUR_MS,
    endsAt: now + 99 * HOUR_MS,
  });

  test('skips events that have ended', () => {
    expect(getNextEvent([buildAgendaEvent({ startsAt: now - 2 * HOUR_MS }), event], now)).toBe(event);
  });

  test('prefers an upcoming event to a running challenge', () => {
    expect(getNextEvent([runningChallenge, event], now)).toBe(event);
  });

  test('returns a running challenge when nothing else remains', () => {
    expect(getNextEvent([runningChallenge], now)).toBe(runningChallenge);
  });
});

describe('filterEventsByDay', () => {
  const challenge = buildAgendaEvent({
    startsAt: new Date(2030, 2, 1, 9).getTime(),
    endsAt: new Date(2030, 2, 4).getTime(),
  });

  test('includes an event on a day between its start and end', () => {
    expect(filterEventsByDay([challenge], new Date(2030, 2, 2))).toEqual([challenge]);
  });

  test('excludes the day at whose midnight an event ends', () => {
    expect(filterEventsByDay([challenge], new Date(2030, 2, 4))).toEqual([]);
  });
});

describe('eventDetailsSchema', () => {
  test.each([
    ['titleRequired', { title: '  ' }],
    ['titleTooLong', { title: 'a'.repeat(81) }],
    ['descriptionTooLong', { description: 'a'.repeat(1001) }],
    ['playbackIdInvalid', { streamPlaybackId: 'https://example.com/live' }],
    ['endNotAfterStart', { endsAt: event.startsAt }],
    ['durationTooLong', { endsAt: event.startsAt + 400 * 24 * HOUR_MS }],
    ['endInPast', { startsAt: 1, endsAt: 2 }],
  ])('reports %s', (message, overrides) => {
    expect(eventDetailsSchema.safeParse({ ...event, ...overrides }).error?.issues).toMatchObject([
      { message },
    ]);
  });

  test('stores an empty playback id as null', () => {
    expect(eventDetailsSchema.parse({ ...event, streamPlaybackId: ' ' }).streamPlaybackId).toBeNull();
  });
});
