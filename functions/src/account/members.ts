import { DEFAULT_DISPLAY_NAME } from '@domain/account';
import type { Profile, Role } from '@domain/profile';
import type { UserRecord } from 'firebase-admin/auth';
import { auth, firestore, getUserRef, readDocument } from '../shared/firestore';
import { updateWithPrecondition } from '../shared/updateWithPrecondition';
import { getCustomerRef, type Customer } from './customers';

/**
 * Looks in `users`, never in Firebase Auth: anyone can register or switch to an address there without
 * owning it.
 */
export async function findMemberByEmail(email: string): Promise<Profile | null> {
  const [snapshot] = (await firestore.collection('users').where('email', '==', email).limit(1).get()).docs;
  return snapshot ? readDocument<Profile>(snapshot) : null;
}

function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

async function findAuthUser(
  identifier: { uid: string } | { email: string },
): Promise<UserRecord | undefined> {
  return (await auth.getUsers([identifier])).users[0];
}

export async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}

async function createAuthUser({ id, email, role }: Profile): Promise<void> {
  try {
    await auth.createUser({ uid: id, email });
    await auth.setCustomUserClaims(id, { role });
  } catch (error) {
    const isConflict = hasErrorCode(error, 'auth/uid-already-exists', 'auth/email-already-exists');
    const wasCreatedConcurrently = isConflict && (await findAuthUser({ email }))?.uid === id;
    if (!wasCreatedConcurrently) throw error;
  }
}

/**
 * Makes the member the Firebase Auth user of their address. Any other user with that address is deleted
 * rather than adopted, so its password and unexpired tokens belong to a uid that has none of the member's access.
 */
export async function ensureAuthUser(member: Profile): Promise<void> {
  const emailHolder = await findAuthUser({ email: member.email });
  if (emailHolder?.uid === member.id) return;
  if (emailHolder) await deleteAuthUser(emailHolder.uid);

  if (await findAuthUser({ uid: member.id })) await auth.updateUser(member.id, { email: member.email });
  else await createAuthUser(member);
}

function reserveUserId(email: string): Promise<string> {
  return updateWithPrecondition<Customer, string>(getCustomerRef(email), (customer) => {
    if (customer?.userId) return { result: customer.userId };
    const userId = firestore.collection('users').doc().id;
    return { data: { userId }, result: userId };
  });
}

/** Creates a parent without a password, who sets one by reset code. Safe to repeat and to run concurrently. */
export async function createMember(email: string, displayName = DEFAULT_DISPLAY_NAME): Promise<Profile> {
  const id = await reserveUserId(email);
  const member: Profile = { id, email, role: 'parent', displayName, createdAt: Date.now() };
  await ensureAuthUser(member);
  return updateWithPrecondition<Profile, Profile>(getUserRef(id), (stored) =>
    stored ? { result: stored } : { data: member, result: member },
  );
}

export async function assignRole(member: Profile, role: Role): Promise<void> {
  await ensureAuthUser(member);
  // The app refreshes its token when the document changes, so the claim has to be set first.
  await auth.setCustomUserClaims(member.id, { role });
  await getUserRef(member.id).update({ role });
}
