import { getChainStates } from '@domain/beads';
import {
  acceptEntries,
  EMPTY_PROGRESS,
  mergeProgress,
  type Progress,
  type ProgressEntry,
} from '@domain/progress';
import fc from 'fast-check';
import { buildCatalog, buildCourseEntitlement, buildLesson, buildSubscription } from '../support/builders';

const catalog = buildCatalog();

const timeArbitrary = fc.integer({ min: 1, max: 20 });
const entriesArbitrary = fc.array(
  fc.record(
    {
      lessonId: fc.constantFrom(...catalog.lessons.map((lesson) => lesson.id)),
      openedAt: timeArbitrary,
      position: fc.record({ positionSec: fc.nat(200), updatedAt: timeArbitrary }),
      completion: fc.record({ done: fc.boolean(), updatedAt: timeArbitrary }),
    },
    { requiredKeys: ['lessonId'] },
  ),
  { maxLength: 20 },
);

function mergeOneByOne(
  entries: ProgressEntry[],
  initial = EMPTY_PROGRESS,
  currentCatalog = catalog,
): Progress {
  return entries.reduce(
    (progress, entry) => mergeProgress(progress, [entry], currentCatalog).progress,
    initial,
  );
}

function buildCompletion(lessonId: string, updatedAt: number, done = true): ProgressEntry {
  return { lessonId, completion: { done, updatedAt } };
}

const faceEarned = mergeOneByOne([buildCompletion('bubbles', 10), buildCompletion('face-in', 20)]);

describe('mergeProgress', () => {
  test('gives the same lessons and chain in any delivery order', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        const forwards = mergeOneByOne(entries);
        const backwards = mergeOneByOne([...entries].reverse());

        expect(backwards.lessons).toEqual(forwards.lessons);
        expect(getChainStates(backwards.beads)).toEqual(getChainStates(forwards.beads));
      }),
    );
  });

  test('changes nothing when entries are repeated', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        const progress = mergeOneByOne(entries);

        expect(mergeProgress(progress, entries, catalog)).toEqual({ progress, appliedEntries: new Set() });
      }),
    );
  });

  test('never removes or redates a stamp', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        expect(mergeOneByOne(entries, faceEarned).stamps).toMatchObject(faceEarned.stamps);
      }),
    );
  });

  test('keeps done when a newer position arrives', () => {
    const progress = mergeOneByOne(
      [{ lessonId: 'face-in', position: { positionSec: 15, updatedAt: 99 } }],
      faceEarned,
    );

    expect(progress.lessons['face-in']).toMatchObject({ positionSec: 15, done: true });
  });

  test('limits the position to the duration of the lesson', () => {
    const progress = mergeOneByOne([{ lessonId: 'face-in', position: { positionSec: 9000, updatedAt: 1 } }]);

    expect(progress.lessons['face-in']?.positionSec).toBe(180);
  });

  test('earns the bead and its stamp at the time of the last completion', () => {
    expect(faceEarned).toMatchObject({
      beads: { face: { state: 'earned', earnedAt: 20 } },
      stamps: { 'bead-face': 20 },
    });
  });

  test('takes the bead back on undo and keeps the stamp', () => {
    const progress = mergeOneByOne([buildCompletion('bubbles', 30, false)], faceEarned);

    expect(progress).toMatchObject({ beads: { face: { state: 'inProgress' } }, stamps: { 'bead-face': 20 } });
  });

  test('unlocks the stamp of a bead that the same batch earns and takes back', () => {
    const entries = [buildCompletion('treasure', 2, false), buildCompletion('treasure', 1)];

    expect(mergeProgress(EMPTY_PROGRESS, entries, catalog).progress.stamps).toEqual({ 'bead-under': 1 });
  });

  test('keeps an earned bead when a lesson is added to it', () => {
    const extendedCatalog = buildCatalog({
      lessons: [...catalog.lessons, buildLesson({ id: 'new', beadKey: 'face' })],
    });

    const progress = mergeOneByOne([{ lessonId: 'new', openedAt: 50 }], faceEarned, extendedCatalog);

    expect(progress.beads.face.state).toBe('earned');
  });
});

describe('getChainStates', () => {
  test('shows eight empty beads while only lessons without a bead were opened', () => {
    const { beads } = mergeOneByOne([{ lessonId: 'safe-start', openedAt: 1 }]);

    expect(Object.values(getChainStates(beads))).toEqual(Array(8).fill('empty'));
  });

  test('shows the lowest unearned bead in progress, whichever bead lesson was opened', () => {
    const { beads } = mergeOneByOne([{ lessonId: 'treasure', openedAt: 1 }]);

    expect(getChainStates(beads)).toMatchObject({ face: 'inProgress', under: 'empty' });
  });
});

describe('acceptEntries', () => {
  const serverTime = 1_000_000;
  const entitlements = [buildSubscription(500_000), buildCourseEntitlement('bath')];

  test.each([
    ['applied', 'an owned course after the subscription expired', buildCompletion('bubbles', serverTime)],
    ['applied', 'work done before the subscription expired', buildCompletion('treasure', 499_999)],
    ['locked', 'work done at the expiry', buildCompletion('treasure', 500_000)],
    ['stale', 'an older completion', buildCompletion('bubbles', 5, false)],
    ['unknownLesson', 'a removed lesson', buildCompletion('removed', 1)],
    ['futureDated', 'a time over a minute ahead', buildCompletion('bubbles', serverTime + 60_001)],
  ])('returns %s for %s', (expectedOutcome, _description, entry) => {
    expect(acceptEntries(faceEarned, [entry], { catalog, entitlements, serverTime }).outcomes).toEqual([
      expectedOutcome,
    ]);
  });

  test('changes nothing without an entitlement', () => {
    fc.assert(
      fc.property(entriesArbitrary, (entries) => {
        expect(
          acceptEntries(EMPTY_PROGRESS, entries, { catalog, entitlements: [], serverTime }).progress,
        ).toEqual(EMPTY_PROGRESS);
      }),
    );
  });
});
