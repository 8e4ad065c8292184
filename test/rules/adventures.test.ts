import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, signedOut, seedDocuments } = setUpRules();

const ADVENTURE_PATH = 'users/parent/adventures/a1';
const MARKER_PATH = 'users/parent/deletedAdventures/a2';
const ADVENTURE = { id: 'a1', childId: 'c1', photoId: 'users/parent/children/c1/adventure/p1.jpg' };

beforeEach(() => seedDocuments({ [ADVENTURE_PATH]: ADVENTURE, [MARKER_PATH]: { childId: 'c1' } }));

test('a parent lists their own adventures', () => expectAllowed(parent.list('users/parent/adventures')));

test.each(Object.entries({ otherParent, staff, signedOut }))('%s cannot read an adventure', (_name, actor) =>
  expectDenied(actor.get(ADVENTURE_PATH)),
);

test('a parent cannot create an adventure directly', () =>
  expectDenied(parent.set('users/parent/adventures/a3', ADVENTURE)));

test('a parent cannot change photoId directly', () =>
  expectDenied(parent.update(ADVENTURE_PATH, { photoId: 'users/otherParent/children/c2/adventure/p2.jpg' })));

test('a parent cannot delete an adventure directly', () => expectDenied(parent.delete(ADVENTURE_PATH)));

test('a parent cannot remove a deletion marker', () => expectDenied(parent.delete(MARKER_PATH)));
