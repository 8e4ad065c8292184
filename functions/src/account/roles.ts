import { roleRequestSchema, type StaffMember } from '@domain/account';
import type { Profile } from '@domain/profile';
import * as z from 'zod';
import { createRefusal, defineStaffCallable } from '../shared/defineCallable';
import { firestore, readDocument } from '../shared/firestore';
import { assignRole, findMemberByEmail } from './members';

export const setRole = defineStaffCallable(roleRequestSchema, async ({ email, role }, caller) => {
  const member = await findMemberByEmail(email);
  if (!member) throw createRefusal('not-found', 'memberNotFound', 'No member has the given email');
  if (member.id === caller.userId) {
    throw createRefusal(
      'failed-precondition',
      'ownRole',
      `User ${caller.userId} cannot change their own role`,
    );
  }
  await assignRole(member, role);
});

export const listStaff = defineStaffCallable(z.unknown(), async (): Promise<StaffMember[]> => {
  const { docs } = await firestore.collection('users').where('role', '==', 'staff').get();
  return docs
    .map(readDocument<Profile>)
    .map(({ id, email, displayName }) => ({ id, email, displayName }))
    .sort((first, second) => first.displayName.localeCompare(second.displayName));
});
