import fc from 'fast-check';
import { computeChainLayout } from '@/features/beads/chainLayout';

const TOUCH_TARGET = 48;
const PHONE = { width: 390, fontScale: 1, isTablet: false };

const fontScaleArbitrary = fc.double({ min: 0.8, max: 2, noNaN: true });
const viewportArbitrary = fc.oneof(
  fc.record({
    width: fc.integer({ min: 320, max: 767 }),
    fontScale: fontScaleArbitrary,
    isTablet: fc.constant(false),
  }),
  fc.record({
    width: fc.integer({ min: 616, max: 1400 }),
    fontScale: fontScaleArbitrary,
    isTablet: fc.constant(true),
  }),
);

test('runs the second row of a phone from right to left', () => {
  const xPositions = computeChainLayout(PHONE).centers.map((center) => center.x);

  expect(xPositions.slice(4)).toEqual(xPositions.slice(0, 4).reverse());
});

test('puts all eight beads in one row on a tablet', () => {
  const xPositions = computeChainLayout({ width: 1028, fontScale: 1, isTablet: true }).centers.map(
    (center) => center.x,
  );

  expect(xPositions).toEqual([...xPositions].sort((first, second) => first - second));
});

test('doubles the room for a label at 200% font scale', () => {
  expect(computeChainLayout({ ...PHONE, fontScale: 2 }).cellWidth).toBe(
    2 * computeChainLayout(PHONE).cellWidth,
  );
});

test('keeps every touch target inside the view', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => {
      const { centers, height } = computeChainLayout(viewport);
      const margins = centers.flatMap(({ x, y }) => [x, viewport.width - x, y, height - y]);

      expect(Math.min(...margins)).toBeGreaterThanOrEqual(TOUCH_TARGET / 2);
    }),
  );
});

test('keeps every cell at least as wide as a touch target', () => {
  fc.assert(
    fc.property(viewportArbitrary, (viewport) => computeChainLayout(viewport).cellWidth >= TOUCH_TARGET),
  );
});
