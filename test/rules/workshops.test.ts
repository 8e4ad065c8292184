import { where } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';
import { buildTicket, buildWorkshop } from '../support/workshopBuilders';

const { parent, otherParent, staff, formerStaff, nonMember, signedOut, seedDocuments } = setUpRules();

const WORKSHOP_PATH = 'workshops/spring-splash';
const TICKET_PATH = 'tickets/ticket-1';
const IS_IN_WORKSHOP = where('workshopId', '==', 'spring-splash');

beforeEach(() => seedDocuments({ [WORKSHOP_PATH]: buildWorkshop(), [TICKET_PATH]: buildTicket() }));

describe('workshops', () => {
  test.each([parent, staff])('$userId lists them', (actor) => expectAllowed(actor.list('workshops')));

  test.each([nonMember, signedOut])('$userId cannot get one', (actor) =>
    expectDenied(actor.get(WORKSHOP_PATH)),
  );

  test.each([parent, staff])('$userId cannot change one', (actor) =>
    expectDenied(actor.update(WORKSHOP_PATH, { startsAt: 0 })),
  );
});

describe('tickets', () => {
  test('parent lists their own', () =>
    expectAllowed(parent.list('tickets', where('userId', '==', 'parent'))));

  test('staff lists those of a workshop', () => expectAllowed(staff.list('tickets', IS_IN_WORKSHOP)));

  test.each([otherParent, formerStaff, nonMember, signedOut])('$userId cannot get one', (actor) =>
    expectDenied(actor.get(TICKET_PATH)),
  );

  test.each([parent, formerStaff])('$userId cannot list those of a workshop', (actor) =>
    expectDenied(actor.list('tickets', IS_IN_WORKSHOP)),
  );

  test('parent cannot create one', () =>
    expectDenied(parent.set('tickets/forged', buildTicket({ id: 'forged' }))));

  test.each([parent, staff])('$userId cannot write a slot', (actor) =>
    expectDenied(actor.update(TICKET_PATH, { slot: { groupName: 'Otters', startTime: '10:00' } })),
  );

  test('parent cannot write the child details past the lock check', () =>
    expectDenied(parent.update(TICKET_PATH, { child: { name: 'Mila', ageMonths: 7, swimLevel: 'floats' } })));
});
