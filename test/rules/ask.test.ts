import { buildQuestion, buildQuota } from '../support/askBuilders';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules';

const { parent, otherParent, staff, signedOut, seedDocuments } = setUpRules();

describe.each([
  ['users/parent/questions/first', buildQuestion()],
  ['users/parent/quotas/questions', buildQuota(30)],
])('%s', (path, data) => {
  beforeEach(() => seedDocuments({ [path]: data }));

  test('the owner reads it', () => expectAllowed(parent.get(path)));

  test.each([otherParent, staff, signedOut])('$userId cannot read it', (actor) =>
    expectDenied(actor.get(path)),
  );

  test('the owner can neither change nor delete it', async () => {
    await expectDenied(parent.set(path, data));
    await expectDenied(parent.delete(path));
  });
});
