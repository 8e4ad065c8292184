import { orderBy, where } from 'firebase/firestore';
import { buildSubmission } from '../support/finalTestBuilders';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, formerStaff, nonMember, signedOut, seedDocuments } = setUpRules();

const SUBMISSION_PATH = 'testSubmissions/parent.mila';
const CERTIFICATE_PATH = 'users/parent/certificates/diploma';
const QUEUE_CONSTRAINTS = [where('status', 'in', ['submitted', 'inReview']), orderBy('submittedAt')];

beforeEach(() =>
  seedDocuments({
    [SUBMISSION_PATH]: buildSubmission(),
    [CERTIFICATE_PATH]: { id: 'diploma', childId: 'mila' },
  }),
);

describe('testSubmissions', () => {
  test('parent lists their own', () =>
    expectAllowed(parent.list('testSubmissions', where('userId', '==', 'parent'))));

  test('staff lists the queue', () => expectAllowed(staff.list('testSubmissions', ...QUEUE_CONSTRAINTS)));

  test.each([otherParent, formerStaff, nonMember, signedOut])('$userId cannot get one', (actor) =>
    expectDenied(actor.get(SUBMISSION_PATH)),
  );

  test('otherParent cannot list those of parent', () =>
    expectDenied(otherParent.list('testSubmissions', where('userId', '==', 'parent'))));

  test.each([parent, formerStaff])('$userId cannot list the queue', (actor) =>
    expectDenied(actor.list('testSubmissions', ...QUEUE_CONSTRAINTS)),
  );

  test.each([parent, staff])('$userId cannot write a verdict', (actor) =>
    expectDenied(actor.update(SUBMISSION_PATH, { status: 'passed' })),
  );

  test('parent cannot change the clips', () => expectDenied(parent.update(SUBMISSION_PATH, { clips: [] })));

  test('parent cannot create one', () =>
    expectDenied(parent.set('testSubmissions/parent.teun', buildSubmission({ childId: 'teun' }))));

  test('parent cannot delete one', () => expectDenied(parent.delete(SUBMISSION_PATH)));
});

describe('certificates', () => {
  test('parent lists their own', () => expectAllowed(parent.list('users/parent/certificates')));

  test.each([otherParent, staff, nonMember, signedOut])('$userId cannot get one', (actor) =>
    expectDenied(actor.get(CERTIFICATE_PATH)),
  );

  test.each([parent, staff])('$userId cannot create one', (actor) =>
    expectDenied(actor.set('users/parent/certificates/forged', { id: 'forged', childId: 'mila' })),
  );
});
