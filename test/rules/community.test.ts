import { where } from 'firebase/firestore';
import { buildComment, buildPost } from '../support/communityBuilders';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, formerStaff, nonMember, signedOut, seedDocuments } = setUpRules();

const POST = buildPost({ id: 'visible', userId: 'parent' });
const HIDDEN_POST = buildPost({ id: 'hidden', userId: 'parent', hidden: true });
const BLOCK_PATH = 'users/parent/blockedMembers/otherParent';
const BLOCK = { id: 'otherParent', displayName: 'Omar', createdAt: 1 };
const IS_VISIBLE = where('hidden', '==', false);

beforeEach(() =>
  seedDocuments({
    'posts/visible': POST,
    'posts/visible/comments/visible': buildComment(POST, { userId: 'parent' }),
    'posts/visible/comments/hidden': buildComment(POST, { hidden: true }),
    'posts/hidden': HIDDEN_POST,
    'posts/hidden/comments/visible': buildComment(HIDDEN_POST),
    'reports/report': { postId: 'visible', reporterId: 'parent' },
  }),
);

describe.each(['posts', 'posts/visible/comments'])('%s', (path) => {
  test('a member lists the visible ones', () => expectAllowed(otherParent.list(path, IS_VISIBLE)));

  test('a member cannot list without the hidden filter', () => expectDenied(otherParent.list(path)));

  test.each([parent, formerStaff])('$userId cannot read a hidden one', (actor) =>
    expectDenied(actor.get(`${path}/hidden`)),
  );

  test('staff read a hidden one', () => expectAllowed(staff.get(`${path}/hidden`)));

  test.each([nonMember, signedOut])('$userId cannot read a visible one', (actor) =>
    expectDenied(actor.get(`${path}/visible`)),
  );

  test.each([parent, staff])('$userId cannot write one directly', async (actor) => {
    await expectDenied(actor.set(`${path}/new`, { ...POST, userId: actor.userId }));
    await expectDenied(actor.update(`${path}/hidden`, { hidden: false, reportCount: 0 }));
    await expectDenied(actor.delete(`${path}/visible`));
  });
});

test('a member cannot read the comments of a hidden post', () =>
  expectDenied(otherParent.list('posts/hidden/comments', IS_VISIBLE)));

test.each([parent, staff])('$userId can neither read nor write reports', async (actor) => {
  await expectDenied(actor.get('reports/report'));
  await expectDenied(actor.set('reports/new', { postId: 'visible', reporterId: actor.userId }));
});

describe('blockedMembers', () => {
  test('the owner adds, reads and removes a block', async () => {
    await expectAllowed(parent.set(BLOCK_PATH, BLOCK));
    await expectAllowed(parent.list('users/parent/blockedMembers'));
    await expectAllowed(parent.delete(BLOCK_PATH));
  });

  test.each([otherParent, staff, signedOut])(
    '$userId can neither read nor write another list',
    async (actor) => {
      await expectDenied(actor.get(BLOCK_PATH));
      await expectDenied(actor.set(BLOCK_PATH, BLOCK));
      await expectDenied(actor.delete(BLOCK_PATH));
    },
  );

  test.each([{ id: 'staff' }, { displayName: 'x'.repeat(101) }, { createdAt: 'today' }, { note: 'extra' }])(
    'a block with %j is refused',
    (fields) => expectDenied(parent.set(BLOCK_PATH, { ...BLOCK, ...fields })),
  );

  test('a member cannot block themselves', () =>
    expectDenied(parent.set('users/parent/blockedMembers/parent', { ...BLOCK, id: 'parent' })));
});
