import { hasCourseAccess } from '@domain/access';
import { assembleCatalog } from '@domain/catalog';
import { childDetailsSchema, isBelowMinimumAge } from '@domain/children';
import { formatDuration } from '@domain/duration';
import {
  appendAction,
  convertActionsToEntries,
  EMPTY_PROGRESS,
  findContinueTarget,
  getEntryTime,
  mergeProgress,
  type ProgressAction,
  type ProgressEntry,
} from '@domain/progress';
import { unlockStamps } from '@domain/stamps';
import fc from 'fast-check';
import { buildCatalog, buildCourseEntitlement, buildSubscription } from '../support/builders';

const catalog = buildCatalog();

describe('hasCourseAccess', () => {
  test('opens an owned course whatever the expiry of the subscription', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (expiresAt, now) => {
        expect(
          hasCourseAccess([buildSubscription(expiresAt), buildCourseEntitlement('bath')], 'bath', now),
        ).toBe(true);
      }),
    );
  });

  test('opens any other course only before the expiry', () => {
    fc.assert(
      fc.property(fc.nat(5), fc.nat(5), (expiresAt, now) => {
        expect(
          hasCourseAccess([buildSubscription(expiresAt), buildCourseEntitlement('bath')], 'pool', now),
        ).toBe(now < expiresAt);
      }),
    );
  });
});

describe('assembleCatalog', () => {
  test('puts lessons in route order whatever order they were read in', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray(catalog.lessons, { minLength: catalog.lessons.length }), (lessons) => {
        expect(assembleCatalog(catalog, lessons)?.lessons).toEqual(catalog.lessons);
      }),
    );
  });

  test('refuses lessons of another version', () => {
    expect(assembleCatalog({ ...catalog, version: 'v0' }, catalog.lessons)).toBeNull();
  });
});

describe('findContinueTarget', () => {
  function findTarget(entries: ProgressEntry[], hasAccess: (courseId: string) => boolean = () => true) {
    const target = findContinueTarget(
      catalog,
      mergeProgress(EMPTY_PROGRESS, entries, catalog).progress,
      hasAccess,
    );
    return target && { lessonId: target.lesson.id, kind: target.kind, positionSec: target.positionSec };
  }

  test('offers the first lesson before any activity', () => {
    expect(findTarget([])).toEqual({ lessonId: 'safe-start', kind: 'first', positionSec: 0 });
  });

  test('resumes the lesson with the latest activity', () => {
    const entries = [
      { lessonId: 'treasure', openedAt: 1 },
      { lessonId: 'bubbles', position: { positionSec: 130, updatedAt: 2 } },
    ];

    expect(findTarget(entries)).toEqual({ lessonId: 'bubbles', kind: 'resume', positionSec: 130 });
  });

  test('restarts a finished video', () => {
    expect(
      findTarget([{ lessonId: 'bubbles', position: { positionSec: 180, updatedAt: 1 } }])?.positionSec,
    ).toBe(0);
  });

  test('offers the next lesson after one is done', () => {
    expect(findTarget([{ lessonId: 'bubbles', completion: { done: true, updatedAt: 1 } }])).toMatchObject({
      lessonId: 'face-in',
      kind: 'next',
    });
  });

  test('skips a locked lesson', () => {
    expect(
      findTarget([{ lessonId: 'treasure', openedAt: 1 }], (courseId) => courseId === 'bath')?.lessonId,
    ).toBe('safe-start');
  });

  test('offers nothing once every lesson is done', () => {
    expect(
      findTarget(
        catalog.lessons.map(({ id }) => ({ lessonId: id, completion: { done: true, updatedAt: 1 } })),
      ),
    ).toBeNull();
  });
});

describe('pending actions', () => {
  const actionsArbitrary = fc
    .array(fc.tuple(fc.constantFrom('open' as const, 'done' as const, 'undo' as const), fc.nat(1000)))
    .map((steps) =>
      steps.reduce<ProgressAction[]>(
        (actions, [kind, deviceTime]) =>
          appendAction(actions, { kind, lessonId: 'bubbles' }, EMPTY_PROGRESS, {
            deviceTime,
            clockOffsetMs: 0,
          }),
        [],
      ),
    );

  test('keep at most one action of each kind per lesson', () => {
    fc.assert(
      fc.property(actionsArbitrary, (actions) =>
        expect(new Set(actions.map(({ kind }) => kind)).size).toBe(actions.length),
      ),
    );
  });

  test('get increasing times even when the device clock runs backwards', () => {
    fc.assert(
      fc.property(actionsArbitrary, (actions) => {
        const times = convertActionsToEntries(actions).map(getEntryTime);

        expect(times).toEqual([...new Set(times)].sort((first, second) => first - second));
      }),
    );
  });
});

test('unlockStamps is idempotent', () => {
  fc.assert(
    fc.property(fc.record({ adventureCount: fc.nat(3), hasPassedTest: fc.boolean() }), (achievements) => {
      const unlocks = unlockStamps({}, catalog.stamps, achievements, 1);

      expect(unlockStamps(unlocks, catalog.stamps, achievements, 2)).toEqual(unlocks);
    }),
  );
});

test('formatDuration gives minutes and two-digit seconds that add up to the input', () => {
  fc.assert(
    fc.property(fc.nat(10_000), (durationSec) => {
      const [, minutes, seconds] = /^(\d+):([0-5]\d)$/.exec(formatDuration(durationSec)) ?? [];

      expect(Number(minutes) * 60 + Number(seconds)).toBe(durationSec);
    }),
  );
});

describe('children', () => {
  test('a name is valid when it has 1 to 40 characters after trimming', () => {
    fc.assert(
      fc.property(fc.nat(45), fc.nat(3), (nameLength, paddingLength) => {
        const name = ' '.repeat(paddingLength) + 'a'.repeat(nameLength);

        const { success } = childDetailsSchema.safeParse({ name, birthDate: null, environment: 'bath' });

        expect(success).toBe(nameLength >= 1 && nameLength <= 40);
      }),
    );
  });

  test('a child reaches the minimum age on the birthday', () => {
    const child = { birthDate: '2024-01-10' };

    expect([9, 10].map((day) => isBelowMinimumAge(child, 36, new Date(2027, 0, day)))).toEqual([true, false]);
  });
});
