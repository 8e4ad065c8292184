import { buildAgendaEvent } from '../support/agendaBuilders';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, nonMember, signedOut, seedDocuments } = setUpRules();

const JOIN_PATH = 'users/parent/challengeJoins/bubbles';
const join = { eventId: 'bubbles', userId: 'parent', joinedAt: 1 };

beforeEach(() =>
  seedDocuments({
    'events/bubbles': buildAgendaEvent({ id: 'bubbles', type: 'challenge' }),
    'events/floats': buildAgendaEvent({ id: 'floats', type: 'live' }),
  }),
);

describe.each(['events', 'pools', 'poolCatalog'])('%s', (collectionName) => {
  test('a member reads it', () => expectAllowed(parent.list(collectionName)));

  test.each([signedOut, nonMember])('$userId cannot read it', (actor) =>
    expectDenied(actor.list(collectionName)),
  );

  test.each([parent, staff])('$userId cannot write it', (actor) =>
    expectDenied(actor.set(`${collectionName}/new`, { name: 'New' })),
  );

  test('staff cannot delete from it', () => expectDenied(staff.delete(`${collectionName}/bubbles`)));
});

describe('challengeJoins', () => {
  test('a parent joins a challenge', () => expectAllowed(parent.set(JOIN_PATH, join)));

  test('a parent cannot join a live session', () =>
    expectDenied(parent.set('users/parent/challengeJoins/floats', { ...join, eventId: 'floats' })));

  test('a parent cannot join a deleted challenge', () =>
    expectDenied(parent.set('users/parent/challengeJoins/deleted', { ...join, eventId: 'deleted' })));

  test.each([{ userId: 'otherParent' }, { eventId: 'floats' }, { joinedAt: 'now' }, { score: 1 }])(
    'a join with %j is denied',
    (overrides) => expectDenied(parent.set(JOIN_PATH, { ...join, ...overrides })),
  );

  test.each([otherParent, staff, signedOut])('$userId cannot join for a parent', (actor) =>
    expectDenied(actor.set(JOIN_PATH, join)),
  );

  test('a non-member cannot join', () =>
    expectDenied(nonMember.set('users/nonMember/challengeJoins/bubbles', { ...join, userId: 'nonMember' })));

  describe('after joining', () => {
    beforeEach(() => seedDocuments({ [JOIN_PATH]: join }));

    test('the parent lists the joins', () => expectAllowed(parent.list('users/parent/challengeJoins')));

    test('the parent repeats the write', () => expectAllowed(parent.set(JOIN_PATH, join)));

    test('the parent leaves', () => expectAllowed(parent.delete(JOIN_PATH)));

    test.each([otherParent, signedOut])('$userId cannot read the join', (actor) =>
      expectDenied(actor.get(JOIN_PATH)),
    );

    test.each([otherParent, signedOut])('$userId cannot delete the join', (actor) =>
      expectDenied(actor.delete(JOIN_PATH)),
    );
  });
});
