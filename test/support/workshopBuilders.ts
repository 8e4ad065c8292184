import type { Ticket, Workshop } from '@domain/workshops';

export function buildWorkshop(overrides: Partial<Workshop> = {}): Workshop {
  return {
    id: 'spring-splash',
    title: 'Spring splash',
    venue: 'Westside pool',
    date: '2099-03-14',
    startTime: '10:00',
    timeZone: 'Europe/Amsterdam',
    startsAt: Date.parse('2099-03-14T09:00Z'),
    ...overrides,
  };
}

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-1',
    userId: 'parent',
    workshopId: 'spring-splash',
    status: 'bought',
    statusChangedAt: 1000,
    child: null,
    slot: null,
    ...overrides,
  };
}
