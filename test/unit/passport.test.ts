import type { Stamp } from '@domain/catalog';
import {
  adventureFormSchema,
  adventureSchema,
  getAdventureSortKey,
  sortStamps,
  type Adventure,
} from '@domain/passport';
import fc from 'fast-check';

function buildAdventure(overrides: Partial<Adventure> = {}): Adventure {
  return {
    id: 'a1',
    childId: 'c1',
    photoId: 'users/u1/children/c1/adventure/p1.jpg',
    date: '2020-01-09',
    place: '',
    note: '',
    createdAt: 1,
    ...overrides,
  };
}

function buildStamp(id: string): Stamp {
  return { id, title: id, rule: 'adventuresCount', threshold: 1 };
}

describe('adventureFormSchema', () => {
  test('accepts a note of 300 characters', () => {
    expect(adventureFormSchema.safeParse(buildAdventure({ note: 'a'.repeat(300) })).success).toBe(true);
  });

  test.each([
    ['photoRequired', { photoId: '' }],
    ['dateInvalid', { date: '2020-02-30' }],
    ['dateInFuture', { date: '2999-01-01' }],
    ['placeTooLong', { place: 'a'.repeat(61) }],
    ['noteTooLong', { note: 'a'.repeat(301) }],
  ])('reports %s', (expectedMessage, overrides) => {
    const { error } = adventureFormSchema.safeParse(buildAdventure(overrides));

    expect(error?.issues[0]?.message).toBe(expectedMessage);
  });
});

test('adventureSchema accepts a date that is in the future on the server', () => {
  expect(adventureSchema.safeParse(buildAdventure({ date: '2999-01-01' })).success).toBe(true);
});

describe('getAdventureSortKey', () => {
  test('orders by date before createdAt', () => {
    const earlier = buildAdventure({ date: '2020-01-09', createdAt: 2 });
    const later = buildAdventure({ date: '2020-01-10', createdAt: 1 });

    expect(getAdventureSortKey(earlier) < getAdventureSortKey(later)).toBe(true);
  });

  test('orders the adventures of one date by createdAt', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.maxSafeNat(), (first, second) => {
        const firstKey = getAdventureSortKey(buildAdventure({ createdAt: first }));
        const secondKey = getAdventureSortKey(buildAdventure({ createdAt: second }));

        expect(firstKey < secondKey).toBe(first < second);
      }),
    );
  });
});

test('sortStamps puts unlocked stamps first and keeps the order of locked ones', () => {
  const sorted = sortStamps(['a', 'b', 'c', 'd'].map(buildStamp), { d: 1, b: 2 });

  expect(sorted.map((stamp) => stamp.id)).toEqual(['d', 'b', 'a', 'c']);
});
