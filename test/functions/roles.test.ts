import type { StaffMember } from '@domain/account';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createEmail } from '../support/accountData';
import {
  auth,
  callFunction,
  createAccount,
  createMember,
  expectRefusal,
  firestore,
  signIn,
} from '../support/emulators';

test('lets staff make a member staff', async () => {
  const [staff, account] = await Promise.all([createMember({ role: 'staff' }), createAccount()]);

  await callFunction(staff, 'setRole', { email: account.email, role: 'staff' });

  const staffMembers = await callFunction<StaffMember[]>(await signIn(account), 'listStaff');
  expect(staffMembers).toContainEqual({
    id: account.userId,
    email: account.email,
    displayName: account.displayName,
  });
});

test('refuses a removed role while the token still has the claim', async () => {
  const [staff, formerStaff] = await Promise.all([
    createMember({ role: 'staff' }),
    createMember({ role: 'staff' }),
  ]);

  await callFunction(staff, 'setRole', { email: formerStaff.email, role: 'parent' });

  await expectRefusal(callFunction(formerStaff, 'listStaff'), 'notStaff');
});

test('refuses a parent who sets a role', async () => {
  const parent = await createMember();

  await expectRefusal(callFunction(parent, 'setRole', { email: parent.email, role: 'staff' }), 'notStaff');
});

test('refuses staff who change their own role', async () => {
  const staff = await createMember({ role: 'staff' });

  await expectRefusal(callFunction(staff, 'setRole', { email: staff.email, role: 'parent' }), 'ownRole');
});

test('refuses a role for a user who is not a member', async () => {
  const [staff, { email }] = await Promise.all([
    createMember({ role: 'staff' }),
    auth.createUser({ email: createEmail() }),
  ]);

  await expectRefusal(callFunction(staff, 'setRole', { email, role: 'staff' }), 'memberNotFound');
});

test('creates the first staff member with the operator command', async () => {
  const email = createEmail();

  await promisify(execFile)('npm', ['run', 'role:grant', '--', email], { env: process.env });

  const { uid, customClaims } = await auth.getUserByEmail(email);
  expect(customClaims).toEqual({ role: 'staff' });
  expect((await firestore.doc(`users/${uid}`).get()).get('role')).toBe('staff');
});
