import type { AgendaEvent } from '@domain/agenda';
import { buildAgendaEvent } from '../support/agendaBuilders';
import { callFunction, createMember, expectRefusal, firestore, type Member } from '../support/emulators';

let staff: Member;
let parent: Member;
let event: AgendaEvent;

beforeAll(async () => {
  [staff, parent] = await Promise.all([createMember({ role: 'staff' }), createMember()]);
});

beforeEach(() => {
  event = buildAgendaEvent({ type: 'challenge' });
});

afterEach(() => firestore.doc(`events/${event.id}`).delete());

function saveEvent(member: Member, isNew: boolean, overrides: Partial<AgendaEvent> = {}): Promise<unknown> {
  return callFunction(member, 'saveEvent', { eventId: event.id, isNew, details: { ...event, ...overrides } });
}

async function readEvent(): Promise<unknown> {
  return (await firestore.doc(`events/${event.id}`).get()).data();
}

test('creates an event once when the request is repeated', async () => {
  await saveEvent(staff, true);
  await saveEvent(staff, true);

  expect(await readEvent()).toEqual(event);
});

test('edits an event', async () => {
  await saveEvent(staff, true);

  await saveEvent(staff, false, { title: 'Renamed', streamPlaybackId: '' });

  expect(await readEvent()).toEqual({ ...event, title: 'Renamed', streamPlaybackId: null });
});

test('does not restore a deleted event through an edit', () =>
  expectRefusal(saveEvent(staff, false), 'eventDeleted'));

test('refuses an event that ends before it starts', () =>
  expectRefusal(saveEvent(staff, true, { endsAt: event.startsAt - 1 }), 'invalidInput'));

test('refuses a parent who saves', () => expectRefusal(saveEvent(parent, true), 'notStaff'));

test('refuses a parent who deletes', () =>
  expectRefusal(callFunction(parent, 'deleteEvent', { eventId: event.id }), 'notStaff'));

test('deletes an event with its joins', async () => {
  const joinRef = firestore.doc(`users/${parent.userId}/challengeJoins/${event.id}`);
  await saveEvent(staff, true);
  await joinRef.set({ eventId: event.id, userId: parent.userId, joinedAt: 1 });

  await callFunction(staff, 'deleteEvent', { eventId: event.id });

  expect(await readEvent()).toBeUndefined();
  expect((await joinRef.get()).exists).toBe(false);
});
