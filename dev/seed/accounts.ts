import type { Lesson } from '@domain/catalog';
import type { Environment } from '@domain/children';
import type { ProgressEntry } from '@domain/progress';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { subMonths } from 'date-fns/subMonths';
import { auth, firestore, getUserRef } from '../../functions/src/shared/firestore';
import { loadCatalog } from '../../functions/src/shared/loadCatalog';
import { FAMILY_LOGIN, LAPSED_LOGIN, LOGINS, NEW_SUBSCRIBER_LOGIN, STAFF_LOGIN } from '../logins';
import { writeAccount, writeChild, writeProgress, type AccountAccess } from './writeAccount';

const SUBSCRIBER_ACCESS: AccountAccess = { role: 'parent', subscription: 'active', courseIds: [] };
const RESUME_POSITION_SEC = 130;
const DAYS_BETWEEN_LESSONS = 4;

interface SeedChild {
  id: string;
  name: string;
  ageMonths: number;
  environment: Environment;
  doneLessons: Lesson[];
}

function createDoneEntries(lessons: Lesson[]): ProgressEntry[] {
  return lessons.map((lesson, index) => {
    const updatedAt = subDays(new Date(), (lessons.length - index) * DAYS_BETWEEN_LESSONS).getTime();
    return { lessonId: lesson.id, openedAt: updatedAt, completion: { done: true, updatedAt } };
  });
}

async function seedChild(userId: string, { ageMonths, doneLessons, ...details }: SeedChild): Promise<void> {
  const birthDate = formatISO(subMonths(new Date(), ageMonths), { representation: 'date' });
  await writeChild({ ...details, userId, birthDate, createdAt: Date.now() });
  await writeProgress(userId, details.id, createDoneEntries(doneLessons));
}

async function seedFamily(lessons: Lesson[]): Promise<void> {
  const { userId, childIds } = FAMILY_LOGIN;
  const currentIndex = lessons.findIndex((lesson) => lesson.beadKey === 'floatBelly');
  const currentLesson = lessons[currentIndex];
  if (!currentLesson) throw new Error('The catalog has no lesson with beadKey floatBelly');

  await writeAccount(FAMILY_LOGIN, SUBSCRIBER_ACCESS);
  await seedChild(userId, {
    id: childIds.mila,
    name: 'Mila',
    ageMonths: 38,
    environment: 'pool',
    doneLessons: lessons.slice(0, currentIndex),
  });
  const updatedAt = subHours(new Date(), 3).getTime();
  await writeProgress(userId, childIds.mila, [
    {
      lessonId: currentLesson.id,
      openedAt: updatedAt,
      position: { positionSec: RESUME_POSITION_SEC, updatedAt },
    },
  ]);
  await seedChild(userId, {
    id: childIds.teun,
    name: 'Teun',
    ageMonths: 9,
    environment: 'bath',
    doneLessons: lessons.slice(0, 4),
  });
}

async function seedLapsedSubscriber(lessons: Lesson[]): Promise<void> {
  const courseIds = lessons.slice(0, 1).map((lesson) => lesson.courseId);
  await writeAccount(LAPSED_LOGIN, { role: 'parent', subscription: 'expired', courseIds });
  await seedChild(LAPSED_LOGIN.userId, {
    id: LAPSED_LOGIN.childIds.yara,
    name: 'Yara',
    ageMonths: 20,
    environment: 'bath',
    doneLessons: lessons.slice(0, 2),
  });
}

async function deleteAccounts(): Promise<void> {
  const userIds = LOGINS.map((login) => login.userId);
  await auth.deleteUsers(userIds);
  await Promise.all(userIds.map((userId) => firestore.recursiveDelete(getUserRef(userId))));
}

/** Replaces the test logins and everything under their user documents. */
export async function seedAccounts(): Promise<void> {
  const { lessons } = await loadCatalog();
  await deleteAccounts();
  await writeAccount(NEW_SUBSCRIBER_LOGIN, SUBSCRIBER_ACCESS);
  await writeAccount(STAFF_LOGIN, { ...SUBSCRIBER_ACCESS, role: 'staff' });
  await seedFamily(lessons);
  await seedLapsedSubscriber(lessons);
}
