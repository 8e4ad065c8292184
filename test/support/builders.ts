import type { Entitlement } from '@domain/access';
import { BEAD_KEYS } from '@domain/beads';
import type { Catalog, Lesson } from '@domain/catalog';
import type { Child } from '@domain/children';
import type { Profile } from '@domain/profile';
import { FakeServer } from '../fakes/FakeServer';

export const USER_ID = 'sanne';
export const CHILD_ID = 'mila';
export const DAY_MS = 24 * 60 * 60 * 1000;

export const LESSON_MARKDOWN = `Take it slowly.

## Steps

1. **Get down to eye level.** Shoulders in the water.
2. **Count to three.** Then cuddle.

## If it goes wrong

Pause and play instead.

## Safety

Stop when your child is cold.
`;

export function buildLesson(overrides: Partial<Lesson> & { id: string }): Lesson {
  return {
    courseId: 'bath',
    order: 1,
    title: overrides.id,
    aim: 'Feel at ease in the water.',
    beadKey: null,
    minimumAgeMonths: 0,
    illustration: 'bath',
    coverAssetId: null,
    videoAssetId: `courses/${overrides.courseId ?? 'bath'}/${overrides.id}.mp4`,
    videoSizeBytes: 1_000_000,
    durationSec: 180,
    catalogVersion: 'v1',
    ...overrides,
  };
}

export function buildCatalog(overrides: Partial<Catalog> = {}): Catalog {
  return {
    version: 'v1',
    stages: [
      { id: 'confidence', order: 1, title: 'Water confidence' },
      { id: 'self-reliance', order: 2, title: 'Self-reliance' },
    ],
    courses: [
      {
        id: 'bath',
        stageId: 'confidence',
        order: 1,
        title: 'Bath beginnings',
        price: { amount: 29, currency: 'EUR' },
      },
      {
        id: 'pool',
        stageId: 'self-reliance',
        order: 1,
        title: 'Under and up',
        price: { amount: 39, currency: 'EUR' },
      },
    ],
    lessons: [
      buildLesson({ id: 'safe-start', order: 1, title: 'Safe from the start' }),
      buildLesson({ id: 'bubbles', order: 2, title: 'Blowing bubbles', beadKey: 'face' }),
      buildLesson({ id: 'face-in', order: 3, title: 'Face in', beadKey: 'face' }),
      buildLesson({
        id: 'treasure',
        courseId: 'pool',
        title: 'Treasure hunt',
        beadKey: 'under',
        minimumAgeMonths: 36,
      }),
    ],
    stamps: [
      ...BEAD_KEYS.map((key, index) => ({
        id: `bead-${key}`,
        title: `Stamp ${index + 1}`,
        rule: 'beadEarned' as const,
        threshold: index + 1,
      })),
      { id: 'explorer', title: 'Explorer', rule: 'adventuresCount', threshold: 1 },
      { id: 'diploma', title: 'Diploma', rule: 'testPassed', threshold: 1 },
    ],
    exercises: [
      {
        key: 'frontFloat',
        title: 'Float on the belly',
        instructions: 'Three seconds.',
        illustration: 'floatBelly',
      },
      {
        key: 'backFloat',
        title: 'Float on the back',
        instructions: 'Ten seconds.',
        illustration: 'floatBack',
      },
    ],
    files: [],
    tiers: [
      { id: 'monthly', price: { amount: 9.99, currency: 'EUR' } },
      { id: 'yearly', price: { amount: 79, currency: 'EUR' } },
    ],
    synonyms: [],
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: USER_ID,
    email: 'sanne@example.com',
    role: 'parent',
    displayName: 'Sanne',
    createdAt: 0,
    ...overrides,
  };
}

export function buildChild(overrides: Partial<Child> = {}): Child {
  return {
    id: CHILD_ID,
    userId: USER_ID,
    name: 'Mila',
    birthDate: null,
    environment: 'bath',
    createdAt: 1,
    ...overrides,
  };
}

export function buildSubscription(expiresAt = Date.now() + 30 * DAY_MS): Entitlement {
  return { id: 'subscription', kind: 'subscriptionMonthly', expiresAt, source: 'website' };
}

export function buildCourseEntitlement(courseId: string): Entitlement {
  return { id: `course_${courseId}`, kind: 'course', courseId, source: 'website' };
}

export interface FamilyOptions {
  profile?: Partial<Profile>;
  children?: Child[];
  entitlements?: Entitlement[];
  catalog?: Catalog;
}

/** By default the server holds the subscriber USER_ID, the child CHILD_ID and the catalog of `buildCatalog`. */
export function createFamilyServer(options: FamilyOptions = {}): FakeServer {
  const {
    profile,
    children = [buildChild()],
    entitlements = [buildSubscription()],
    catalog = buildCatalog(),
  } = options;
  const server = new FakeServer();
  server.publishCatalog(catalog, () => LESSON_MARKDOWN);
  server.set(`users/${USER_ID}`, buildProfile(profile));
  children.forEach((child) => server.set(`users/${USER_ID}/children/${child.id}`, child));
  entitlements.forEach((entitlement) =>
    server.set(`users/${USER_ID}/entitlements/${entitlement.id}`, entitlement),
  );
  return server;
}
