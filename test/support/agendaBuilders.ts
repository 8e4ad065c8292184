import type { AgendaEvent } from '@domain/agenda';
import { randomUUID } from 'node:crypto';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** By default a live session of one hour that starts in two days. */
export function buildAgendaEvent(overrides: Partial<AgendaEvent> = {}): AgendaEvent {
  const startsAt = overrides.startsAt ?? (Math.floor(Date.now() / HOUR_MS) + 48) * HOUR_MS;
  return {
    id: randomUUID(),
    type: 'live',
    title: 'First floats',
    description: '',
    startsAt,
    endsAt: startsAt + HOUR_MS,
    streamPlaybackId: 'stream-1',
    ...overrides,
  };
}
