import { callFunction, createMember, expectRefusal, firestore, type Member } from '../support/emulators';

import type { Slot, Ticket, Workshop } from '@domain/workshops';
import { randomUUID } from 'node:crypto';
import { applyTicketEvent } from '../../functions/src/workshops/applyTicketEvent';
import { workshopsCleanup } from '../../functions/src/workshops/cleanup';
import { buildWorkshop } from '../support/workshopBuilders';
import {
  createTicket,
  createWorkshop,
  deleteCreatedWorkshops,
  readTicket,
  reserveWorkshopId,
} from '../support/workshopData';

const HOUR_MS = 3_600_000;
const CHILD = { name: 'Teun', ageMonths: 9, swimLevel: 'newToWater' } as const;
const SLOT = { groupName: 'Otters', startTime: '10:30' };

let parent: Member;
let staff: Member;

beforeAll(async () => {
  [parent, staff] = await Promise.all([createMember(), createMember({ role: 'staff' })]);
});

afterAll(deleteCreatedWorkshops);

describe('saveWorkshop', () => {
  function createThroughFunction(workshop: Workshop, caller = staff): Promise<unknown> {
    return callFunction(caller, 'saveWorkshop', { workshop, isNew: true });
  }

  test('derives startsAt from the local time and time zone', async () => {
    const workshop = buildWorkshop({ id: reserveWorkshopId(), timeZone: 'Asia/Tokyo', startsAt: 0 });

    await createThroughFunction(workshop);

    const snapshot = await firestore.doc(`workshops/${workshop.id}`).get();
    expect(snapshot.get('startsAt')).toBe(Date.parse('2099-03-14T01:00Z'));
  });

  test('accepts a repeated creation', async () => {
    const workshop = await createWorkshop();

    await expect(createThroughFunction(workshop)).resolves.toEqual(workshop);
  });

  test('refuses the code of another workshop', async () => {
    const workshop = await createWorkshop();

    await expectRefusal(createThroughFunction({ ...workshop, title: 'Another' }), 'codeTaken');
  });

  test('refuses a new workshop in the past', () =>
    expectRefusal(
      createThroughFunction(buildWorkshop({ id: reserveWorkshopId(), date: '2020-01-01' })),
      'startInPast',
    ));

  test('refuses a parent', () => expectRefusal(createThroughFunction(buildWorkshop(), parent), 'notStaff'));

  test('removes only the slots that precede a later start', async () => {
    const workshop = await createWorkshop();
    const lateSlot = { ...SLOT, startTime: '11:00' };
    const tickets = await Promise.all([SLOT, lateSlot].map((slot) => createTicket(workshop, { slot })));

    await callFunction(staff, 'saveWorkshop', {
      workshop: { ...workshop, startTime: '11:00' },
      isNew: false,
    });

    const storedTickets = await Promise.all(tickets.map(({ id }) => readTicket(id)));
    expect(storedTickets.map((ticket) => ticket?.slot)).toEqual([null, lateSlot]);
  });
});

describe('saveTicketChild', () => {
  async function createParentTicket(hoursAhead: number, overrides: Partial<Ticket> = {}): Promise<Ticket> {
    const workshop = await createWorkshop({ startsAt: Date.now() + hoursAhead * HOUR_MS });
    return createTicket(workshop, { userId: parent.userId, ...overrides });
  }

  function saveChild(ticket: Ticket): Promise<unknown> {
    return callFunction(parent, 'saveTicketChild', { ticketId: ticket.id, child: CHILD });
  }

  test('stores the details 49 hours before the start', async () => {
    const ticket = await createParentTicket(49);

    await saveChild(ticket);

    expect((await readTicket(ticket.id))?.child).toEqual(CHILD);
  });

  test('refuses 47 hours before the start', async () =>
    expectRefusal(saveChild(await createParentTicket(47)), 'detailsLocked'));

  test('refuses the ticket of another parent', async () =>
    expectRefusal(saveChild(await createParentTicket(49, { userId: 'otherParent' })), 'ticketNotFound'));

  test('refuses a refunded ticket', async () =>
    expectRefusal(saveChild(await createParentTicket(49, { status: 'refunded' })), 'ticketNotFound'));
});

describe('assignWorkshopSlot', () => {
  let workshop: Workshop;

  beforeAll(async () => {
    workshop = await createWorkshop();
  });

  function assignSlot(tickets: Ticket[], slot: Slot | null, caller = staff): Promise<unknown> {
    const ticketIds = tickets.map((ticket) => ticket.id);
    return callFunction(caller, 'assignWorkshopSlot', { workshopId: workshop.id, ticketIds, slot });
  }

  test('gives several tickets the slot', async () => {
    const tickets = [await createTicket(workshop), await createTicket(workshop)];

    await assignSlot(tickets, SLOT);

    const storedTickets = await Promise.all(tickets.map(({ id }) => readTicket(id)));
    expect(storedTickets.map((ticket) => ticket?.slot)).toEqual([SLOT, SLOT]);
  });

  test('keeps both the slot and details that are saved concurrently', async () => {
    const ticket = await createTicket(workshop, { userId: parent.userId });

    await Promise.all([
      assignSlot([ticket], SLOT),
      callFunction(parent, 'saveTicketChild', { ticketId: ticket.id, child: CHILD }),
    ]);

    expect(await readTicket(ticket.id)).toMatchObject({ slot: SLOT, child: CHILD });
  });

  test('removes a slot', async () => {
    const ticket = await createTicket(workshop, { slot: SLOT });

    await assignSlot([ticket], null);

    expect((await readTicket(ticket.id))?.slot).toBeNull();
  });

  test('changes no ticket when one belongs to another workshop', async () => {
    const tickets = [await createTicket(workshop), await createTicket(await createWorkshop())];

    await expectRefusal(assignSlot(tickets, SLOT), 'ticketNotFound');

    expect((await readTicket(tickets[0].id))?.slot).toBeNull();
  });

  test('refuses a slot before the start', async () =>
    expectRefusal(
      assignSlot([await createTicket(workshop)], { ...SLOT, startTime: '09:00' }),
      'slotBeforeStart',
    ));

  test('refuses the ticket holder', async () =>
    expectRefusal(
      assignSlot([await createTicket(workshop, { userId: parent.userId })], SLOT, parent),
      'notStaff',
    ));
});

test('applyTicketEvent ends refunded when a purchase and its refund arrive concurrently', async () => {
  const ids = { ticketId: randomUUID(), workshopId: 'not-yet-created' };

  await Promise.all([
    applyTicketEvent(parent.userId, { ...ids, status: 'refunded', occurredAt: 2000 }),
    applyTicketEvent(parent.userId, { ...ids, status: 'bought', occurredAt: 1000 }),
  ]);

  expect((await readTicket(ids.ticketId))?.status).toBe('refunded');
});

test('child deletion erases only the details of that child', async () => {
  const workshop = await createWorkshop();
  const tickets = await Promise.all(
    ['teun', 'mila'].map((childId) =>
      createTicket(workshop, { userId: parent.userId, child: { ...CHILD, childId } }),
    ),
  );

  await workshopsCleanup.deleteChildData?.(parent.userId, 'teun');

  const storedTickets = await Promise.all(tickets.map(({ id }) => readTicket(id)));
  expect(storedTickets.map((ticket) => ticket?.child)).toEqual([null, tickets[1].child]);
});

test('account deletion removes only the tickets of that account', async () => {
  const workshop = await createWorkshop();
  const deletedTicket = await createTicket(workshop, { userId: randomUUID() });
  const otherTicket = await createTicket(workshop, { userId: randomUUID() });

  await workshopsCleanup.deleteAccountData?.(deletedTicket.userId);

  expect([await readTicket(deletedTicket.id), await readTicket(otherTicket.id)]).toEqual([
    undefined,
    otherTicket,
  ]);
});
