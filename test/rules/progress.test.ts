import { Timestamp } from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, nonMember, signedOut, seedDocuments } = setUpRules();

const DAY_MS = 24 * 60 * 60 * 1000;
const CHILD_PATH = 'users/parent/children/mila';
const PROGRESS_PATH = 'users/parent/progress/mila';
const child = {
  id: 'mila',
  userId: 'parent',
  name: 'Mila',
  birthDate: '2024-09-12',
  environment: 'bath',
  createdAt: 1,
};
const outsiders = [otherParent, staff, nonMember, signedOut].map((actor) => [actor.userId, actor] as const);

describe('children', () => {
  test('the parent creates a child', () => expectAllowed(parent.set(CHILD_PATH, child)));

  test('the parent edits a child', async () => {
    await seedDocuments({ [CHILD_PATH]: child });

    await expectAllowed(parent.update(CHILD_PATH, { name: 'a'.repeat(40), birthDate: null }));
  });

  test('the parent lists the children', () => expectAllowed(parent.list('users/parent/children')));

  test.each(outsiders)('%s cannot list them', (_name, actor) =>
    expectDenied(actor.list('users/parent/children')),
  );

  test.each(outsiders)('%s cannot write one', (_name, actor) => expectDenied(actor.set(CHILD_PATH, child)));

  test('a user who is not a member cannot create a child of their own', () =>
    expectDenied(nonMember.set('users/nonMember/children/mila', { ...child, userId: 'nonMember' })));

  test.each([
    { userId: 'otherParent' },
    { id: 'teun' },
    { name: '  ' },
    { name: 'a'.repeat(41) },
    { birthDate: '12-09-2024' },
    { environment: 'lake' },
    { createdAt: 'today' },
    { deletedAt: 1 },
    { beads: 8 },
  ])('the field %j is refused', (field) => expectDenied(parent.set(CHILD_PATH, { ...child, ...field })));

  test('a late write cannot restore a deleted child', async () => {
    await seedDocuments({ [CHILD_PATH]: { deletedAt: 1 } });

    await expectDenied(parent.set(CHILD_PATH, child));
  });

  test('the parent cannot delete the document directly', () => expectDenied(parent.delete(CHILD_PATH)));
});

describe('progress', () => {
  test('the parent reads it', () => expectAllowed(parent.list('users/parent/progress')));

  test.each(outsiders)('%s cannot read it', (_name, actor) => expectDenied(actor.get(PROGRESS_PATH)));

  test.each([{ beads: { face: { state: 'earned' } } }, { stamps: { diploma: 1 } }])(
    'the parent cannot write %j',
    (fields) => expectDenied(parent.set(PROGRESS_PATH, fields)),
  );
});

describe.each(['catalog/current', 'lessons/face-in'])('%s', (path) => {
  test('is readable by a member without an entitlement', () => expectAllowed(parent.get(path)));

  test('is not readable by a user who is not a member', () => expectDenied(nonMember.get(path)));

  test('is not readable when signed out', () => expectDenied(signedOut.get(path)));

  test('is not writable, even by staff', () => expectDenied(staff.set(path, { title: 'Changed' })));
});

describe('lesson text', () => {
  function seedSubscription(expiresInMs: number) {
    const expiresAt = Timestamp.fromMillis(Date.now() + expiresInMs);
    return seedDocuments({ 'users/parent/entitlements/subscription': { expiresAt } });
  }

  test('is readable with a current subscription', async () => {
    await seedSubscription(DAY_MS);

    await expectAllowed(parent.list('courses/bath/lessonContents'));
  });

  test('is not readable without an entitlement', () =>
    expectDenied(parent.get('courses/bath/lessonContents/face-in')));

  test('is not readable when signed out', () =>
    expectDenied(signedOut.get('courses/bath/lessonContents/face-in')));

  test('is not writable', async () => {
    await seedSubscription(DAY_MS);

    await expectDenied(parent.set('courses/bath/lessonContents/face-in', { bodyMarkdown: '' }));
  });

  describe('after the subscription expired', () => {
    beforeEach(async () => {
      await seedSubscription(-DAY_MS);
      await seedDocuments({ 'users/parent/entitlements/course_bath': { kind: 'course', courseId: 'bath' } });
    });

    test('is readable for an owned course', () => expectAllowed(parent.list('courses/bath/lessonContents')));

    test('is not readable for another course', () =>
      expectDenied(parent.list('courses/pool/lessonContents')));
  });
});

test('a collection that no rule names is denied', () => expectDenied(parent.get('users/parent/secrets/any')));
