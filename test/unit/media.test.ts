import {
  buildMediaId,
  buildUploadMediaId,
  fitDimensions,
  getChildMediaPrefix,
  getThumbnailMediaId,
  isVideoTooLong,
  parseMediaId,
  type MediaScope,
} from '@domain/media';
import fc from 'fast-check';

const idArbitrary = fc.stringMatching(/^[A-Z0-9][A-Za-z0-9_-]{0,20}$/);

const scopeArbitrary: fc.Arbitrary<MediaScope> = fc.oneof(
  fc.constant({ purpose: 'members' as const }),
  fc.record({ purpose: fc.constant('course' as const), courseId: idArbitrary }),
  fc.record({ purpose: fc.constant('post' as const), userId: idArbitrary, postId: idArbitrary }),
  fc.record({
    purpose: fc.constantFrom('adventure', 'coaching', 'finalTest', 'diploma'),
    userId: idArbitrary,
    childId: idArbitrary,
  }),
);

describe('parseMediaId', () => {
  test('returns the scope from which the id was built', () => {
    fc.assert(
      fc.property(scopeArbitrary, idArbitrary, (scope, id) => {
        expect(parseMediaId(buildMediaId(scope, `${id}.jpg`))?.scope).toEqual(scope);
      }),
    );
  });

  test.each([
    ['members/a.jpg', 'photo'],
    ['members/a.mp4', 'video'],
    ['members/a.pdf', null],
  ])('reads the kind of %s as %s', (mediaId, expectedKind) => {
    expect(parseMediaId(mediaId)?.kind).toBe(expectedKind);
  });

  test.each([
    '',
    'a.jpg',
    'members/a',
    '/members/a.jpg',
    'members//a.jpg',
    'members/a.jpg?acl',
    'members/a.jpg\n',
    'members/../courses/c1/a.mp4',
    'members/%2e%2e/a.mp4',
    'courses/c1/extra/a.mp4',
    'users/u1/a.jpg',
    'users/u1/children/c1/unknown/a.jpg',
  ])('returns null for %j', (mediaId) => {
    expect(parseMediaId(mediaId)).toBeNull();
  });
});

describe('upload ids', () => {
  const target = { purpose: 'coaching', userId: 'u1', childId: 'c1' } as const;

  test('start with the prefix that is deleted with the child', () => {
    expect(buildUploadMediaId(target, 'a', 'video').startsWith(getChildMediaPrefix('u1', 'c1'))).toBe(true);
  });

  test('give a thumbnail the scope of its video', () => {
    const thumbnailId = getThumbnailMediaId(buildUploadMediaId(target, 'a', 'video'));

    expect(parseMediaId(thumbnailId)).toEqual({ scope: target, kind: 'photo' });
  });
});

test.each([
  [60_000, false],
  [60_040, false],
  [61_000, true],
  [75_000, true],
])('isVideoTooLong(%i) is %s', (durationMs, expected) => {
  expect(isVideoTooLong(durationMs)).toBe(expected);
});

describe('fitDimensions', () => {
  test('keeps the aspect ratio', () => {
    expect(fitDimensions({ width: 3000, height: 4000 }, 1600)).toEqual({ width: 1200, height: 1600 });
  });

  test('returns sides between 1 and the smaller of the limit and the original', () => {
    const sideArbitrary = fc.integer({ min: 1, max: 20_000 });
    fc.assert(
      fc.property(fc.record({ width: sideArbitrary, height: sideArbitrary }), (original) => {
        const fitted = fitDimensions(original, 1600);
        return (['width', 'height'] as const).every(
          (side) => fitted[side] >= 1 && fitted[side] <= Math.min(1600, original[side]),
        );
      }),
    );
  });
});
