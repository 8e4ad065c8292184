import { getTimeZoneCity, timeZoneSchema } from '@domain/timeZones';
import {
  areDetailsLocked,
  compareWorkshops,
  isSlotBeforeStart,
  listDistinctSlots,
  mergeTicketEvent,
  sortTickets,
  ticketChildSchema,
  workshopDetailsSchema,
  type Ticket,
  type TicketEvent,
} from '@domain/workshops';
import fc from 'fast-check';
import { ticketChildFormSchema } from '@/features/workshops/ticketChildForm';
import { resolveWorkshop } from '../../functions/src/workshops/resolveWorkshop';
import { buildTicket, buildWorkshop } from '../support/workshopBuilders';

const HOUR_MS = 3_600_000;
const CHILD = { name: 'Mila', ageMonths: 7, swimLevel: 'newToWater' } as const;
const SLOT = { groupName: 'Otters', startTime: '10:30' };

function buildEvent(status: TicketEvent['status'], occurredAt: number): TicketEvent {
  return { ticketId: 'ticket-1', workshopId: 'spring-splash', status, occurredAt };
}

function applyEvents(events: TicketEvent[]): Ticket | undefined {
  return events.reduce<Ticket | undefined>(
    (ticket, event) => mergeTicketEvent(ticket, 'parent', event) ?? ticket,
    undefined,
  );
}

describe('mergeTicketEvent', () => {
  test('creates a ticket without details or slot from a purchase', () => {
    expect(applyEvents([buildEvent('bought', 1000)])).toEqual(buildTicket());
  });

  test('ignores a repeated purchase', () => {
    expect(mergeTicketEvent(buildTicket({ child: CHILD }), 'parent', buildEvent('bought', 1000))).toBeNull();
  });

  test('keeps the details and slot when the purchase is reported again later', () => {
    const ticket = buildTicket({ child: CHILD, slot: SLOT });

    expect(mergeTicketEvent(ticket, 'parent', buildEvent('bought', 2000))).toMatchObject({
      child: CHILD,
      slot: SLOT,
    });
  });

  test('keeps a ticket refunded when its purchase arrives late', () => {
    expect(applyEvents([buildEvent('refunded', 2000), buildEvent('bought', 1000)])?.status).toBe('refunded');
  });

  test('erases the details and slot on a refund', () => {
    const ticket = buildTicket({ child: CHILD, slot: SLOT });

    expect(mergeTicketEvent(ticket, 'parent', buildEvent('refunded', 2000))).toMatchObject({
      child: null,
      slot: null,
    });
  });

  test('erases the details when the ticket moves to another account', () => {
    const ticket = mergeTicketEvent(buildTicket({ child: CHILD }), 'otherParent', buildEvent('bought', 2000));

    expect(ticket).toMatchObject({ userId: 'otherParent', child: null });
  });

  test('gives the same ticket for any order and repetition of events', () => {
    const event = fc
      .tuple(fc.constantFrom('bought' as const, 'refunded' as const), fc.nat(5))
      .map(([status, occurredAt]) => buildEvent(status, occurredAt));
    const deliveries = fc.array(event, { minLength: 1 }).chain((events) => {
      const repeatedEvents = [...events, ...events];
      return fc.tuple(
        fc.constant(events),
        fc.shuffledSubarray(repeatedEvents, { minLength: repeatedEvents.length }),
      );
    });

    fc.assert(
      fc.property(deliveries, ([events, shuffledEvents]) => {
        expect(applyEvents(shuffledEvents)).toEqual(applyEvents(events));
      }),
    );
  });
});

describe('areDetailsLocked', () => {
  const workshop = buildWorkshop();

  test('is false until 48 hours before startsAt', () => {
    expect(areDetailsLocked(workshop, workshop.startsAt - 48 * HOUR_MS - 1)).toBe(false);
  });

  test('is true from 48 hours before startsAt', () => {
    expect(areDetailsLocked(workshop, workshop.startsAt - 48 * HOUR_MS)).toBe(true);
  });
});

test.each([
  ['09:59', true],
  ['10:00', false],
])('isSlotBeforeStart for a slot at %s and a start at 10:00 is %s', (startTime, expected) => {
  expect(isSlotBeforeStart({ ...SLOT, startTime }, buildWorkshop())).toBe(expected);
});

test('compareWorkshops orders upcoming workshops before past ones, nearest first', () => {
  const workshops = [-100, 200, -50, 100].map((hours) => buildWorkshop({ startsAt: hours * HOUR_MS }));

  workshops.sort((first, second) => compareWorkshops(first, second, 0));

  expect(workshops.map(({ startsAt }) => startsAt / HOUR_MS)).toEqual([100, 200, -50, -100]);
});

test.each([
  ['2027-03-27', 'Europe/Amsterdam', '2027-03-27T09:00Z'],
  ['2027-03-28', 'Europe/Amsterdam', '2027-03-28T08:00Z'],
  ['2027-03-28', 'Pacific/Auckland', '2027-03-27T21:00Z'],
  ['2027-03-28', 'America/St_Johns', '2027-03-28T12:30Z'],
])('resolveWorkshop converts 10:00 on %s in %s to %s', (date, timeZone, expected) => {
  expect(resolveWorkshop(buildWorkshop({ date, timeZone })).startsAt).toBe(Date.parse(expected));
});

test.each([
  [{ id: 'spring splash' }, 'codeInvalid'],
  [{ title: ' ' }, 'titleRequired'],
  [{ venue: '' }, 'venueRequired'],
  [{ date: '2027-02-30' }, 'dateRequired'],
  [{ startTime: '24:00' }, 'timeRequired'],
  [{ timeZone: 'Europe/Atlantis' }, 'timeZoneInvalid'],
])('workshopDetailsSchema rejects %j as %s', (overrides, expected) => {
  expect(workshopDetailsSchema.safeParse(buildWorkshop(overrides)).error?.issues[0].message).toBe(expected);
});

test.each([-1, 1.5, 216, Number.NaN])('ticketChildSchema rejects ageMonths %d', (ageMonths) => {
  expect(ticketChildSchema.safeParse({ ...CHILD, ageMonths }).success).toBe(false);
});

test('timeZoneSchema rejects an ambiguous abbreviation', () => {
  expect(timeZoneSchema.safeParse('BST').success).toBe(false);
});

test('getTimeZoneCity returns the last segment with spaces', () => {
  expect(getTimeZoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});

test.each([
  ['age', ['baby', 'toddler', 'beginner', 'noDetails']],
  ['level', ['baby', 'beginner', 'toddler', 'noDetails']],
  ['slot', ['beginner', 'noDetails', 'toddler', 'baby']],
] as const)('sortTickets by %s returns %j', (order, expected) => {
  const tickets = [
    buildTicket({ id: 'noDetails' }),
    buildTicket({ id: 'beginner', child: { ...CHILD, ageMonths: 60 } }),
    buildTicket({ id: 'toddler', child: { ...CHILD, ageMonths: 30, swimLevel: 'floats' }, slot: SLOT }),
    buildTicket({ id: 'baby', child: CHILD, slot: { ...SLOT, startTime: '11:00' } }),
  ];

  expect(sortTickets(tickets, order).map(({ id }) => id)).toEqual(expected);
});

test('listDistinctSlots returns each slot once, earliest first', () => {
  const lateSlot = { ...SLOT, startTime: '11:00' };
  const tickets = [lateSlot, SLOT, null, SLOT].map((slot) => buildTicket({ slot }));

  expect(listDistinctSlots(tickets)).toEqual([SLOT, lateSlot]);
});

test.each([
  ['', '7', 7],
  ['3', '', 36],
  ['1', '6', 18],
  ['', '', undefined],
  ['1.5', '', undefined],
  ['18', '0', undefined],
])('ticketChildFormSchema parses "%s" years and "%s" months as ageMonths %s', (years, months, expected) => {
  expect(ticketChildFormSchema.safeParse({ ...CHILD, ageMonths: { years, months } }).data?.ageMonths).toBe(
    expected,
  );
});
