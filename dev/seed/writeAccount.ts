import { getCourseEntitlementId, SUBSCRIPTION_ENTITLEMENT_ID } from '@domain/access';
import type { Child } from '@domain/children';
import type { Profile, Role } from '@domain/profile';
import { mergeProgress, type ProgressEntry } from '@domain/progress';
import { addDays } from 'date-fns/addDays';
import { Timestamp } from 'firebase-admin/firestore';
import { updateProgress } from '../../functions/src/progress/updateProgress';
import { auth, firestore, getUserRef } from '../../functions/src/shared/firestore';
import { loadCatalog } from '../../functions/src/shared/loadCatalog';

const SUBSCRIPTION_EXPIRY_DAYS = { active: 300, expired: -20 };

export interface Account {
  userId: string;
  email: string;
  password: string;
  displayName: string;
}

export interface AccountAccess {
  role: Role;
  subscription: 'active' | 'expired' | 'none';
  /** Courses that the account owns permanently. */
  courseIds: string[];
}

/** Creates the Auth user and the documents that the website's events would have written. */
export async function writeAccount(
  { userId, email, password, displayName }: Account,
  { role, subscription, courseIds }: AccountAccess,
): Promise<void> {
  await auth.createUser({ uid: userId, email, password, displayName });
  await auth.setCustomUserClaims(userId, { role });

  const batch = firestore.batch();
  const entitlements = getUserRef(userId).collection('entitlements');
  const profile: Profile = { id: userId, email, role, displayName, createdAt: Date.now() };
  batch.set(getUserRef(userId), profile);
  if (subscription !== 'none') {
    batch.set(entitlements.doc(SUBSCRIPTION_ENTITLEMENT_ID), {
      kind: 'subscriptionYearly',
      expiresAt: Timestamp.fromDate(addDays(new Date(), SUBSCRIPTION_EXPIRY_DAYS[subscription])),
      source: 'website',
    });
  }
  for (const courseId of courseIds) {
    const entitlement = { kind: 'course', courseId, expiresAt: null, source: 'website' };
    batch.set(entitlements.doc(getCourseEntitlementId(courseId)), entitlement);
  }
  await batch.commit();
}

export async function writeChild(child: Child): Promise<void> {
  await getUserRef(child.userId).collection('children').doc(child.id).set(child);
}

/** Merges `entries` and awards beads and stamps as saveProgress does, without the access checks. */
export async function writeProgress(
  userId: string,
  childId: string,
  entries: ProgressEntry[],
): Promise<void> {
  const catalog = await loadCatalog();
  await updateProgress(userId, childId, (current) => mergeProgress(current, entries, catalog));
}
