import { formatEventSpan } from '@/features/agenda/formatEventTime';
import { buildAgendaEvent } from '../support/agendaBuilders';

function formatLocalSpan(start: string, end: string): string {
  return formatEventSpan(buildAgendaEvent({ startsAt: Date.parse(start), endsAt: Date.parse(end) }));
}

test('shows the times of a session that crosses midnight', () => {
  expect(formatLocalSpan('2030-03-01T23:30', '2030-03-02T00:30')).toBe('23:30–00:30');
});

test('shows the dates of a challenge', () => {
  expect(formatLocalSpan('2030-03-01T09:00', '2030-03-07T18:00')).toBe('1 Mar – 7 Mar');
});

test('omits the day on whose first instant a challenge ends', () => {
  expect(formatLocalSpan('2030-03-01T00:00', '2030-03-08T00:00')).toBe('1 Mar – 7 Mar');
});
