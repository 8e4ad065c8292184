import { BEAD_KEYS } from '@domain/beads';

export interface Point {
  x: number;
  y: number;
}

export interface ChainLayout {
  height: number;
  /** The width available to one bead and its label. */
  cellWidth: number;
  /** One per bead, in chain order. */
  centers: Point[];
  /** SVG paths. Segment `index` leads into bead `index`, and the last one leaves the view. */
  cordSegments: string[];
}

interface ChainViewport {
  width: number;
  fontScale: number;
  isTablet: boolean;
}

const LARGE_FONT_SCALE = 1.25;
const LABEL_HEIGHT = 22;
const PHONE_METRICS = {
  columnCount: 4,
  sideMargin: 10,
  firstRowY: 36,
  rowHeight: 104,
  sag: 15,
  bottomMargin: 8,
};
const TABLET_METRICS = {
  columnCount: 8,
  sideMargin: 0,
  firstRowY: 50,
  rowHeight: 124,
  sag: 64,
  bottomMargin: 84,
};
/** The room at a row's end in which the cord turns without crossing a label. */
const TURN_MARGIN = 22;

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Rows alternate direction, so that one cord passes through the beads in order. Large text halves the columns. */
export function computeChainLayout({ width, fontScale, isTablet }: ChainViewport): ChainLayout {
  const metrics = isTablet ? TABLET_METRICS : PHONE_METRICS;
  const columnCount = fontScale > LARGE_FONT_SCALE ? metrics.columnCount / 2 : metrics.columnCount;
  const rowCount = BEAD_KEYS.length / columnCount;
  const rowHeight = metrics.rowHeight + Math.max(fontScale - 1, 0) * LABEL_HEIGHT;
  const cellWidth = (width - 2 * metrics.sideMargin - (rowCount > 1 ? TURN_MARGIN : 0)) / columnCount;

  const getRowIndex = (beadIndex: number): number => Math.floor(beadIndex / columnCount);
  const isReversed = (rowIndex: number): boolean => rowIndex % 2 === 1;

  /** Each row hangs as a parabola between the view's edges. */
  function getCordPoint(x: number, rowIndex: number): Point {
    const distanceFromMiddle = (2 * x) / width - 1;
    return { x, y: metrics.firstRowY + rowIndex * rowHeight + metrics.sag * (1 - distanceFromMiddle ** 2) };
  }

  function getCenter(beadIndex: number): Point {
    const rowIndex = getRowIndex(beadIndex);
    const indexInRow = beadIndex % columnCount;
    const columnIndex = isReversed(rowIndex) ? columnCount - 1 - indexInRow : indexInRow;
    return getCordPoint(metrics.sideMargin + (columnIndex + 0.5) * cellWidth, rowIndex);
  }

  function buildRowSegment(start: Point, end: Point, rowIndex: number): string {
    const middle = getCordPoint((start.x + end.x) / 2, rowIndex);
    const control = { x: middle.x, y: 2 * middle.y - (start.y + end.y) / 2 };
    return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
  }

  function buildTurnSegment(start: Point, end: Point, rowIndex: number): string {
    const apexX = isReversed(rowIndex) ? width - 11 : 4;
    // A cubic curve reaches three quarters of the way to its control points.
    const controlX = start.x + ((apexX - start.x) * 4) / 3;
    return `M${formatPoint(start)}C${formatPoint({ x: controlX, y: start.y - 6 })} ${formatPoint({ x: controlX, y: end.y - 6 })} ${formatPoint(end)}`;
  }

  function buildIncomingSegment(center: Point, beadIndex: number): string {
    const rowIndex = getRowIndex(beadIndex);
    if (beadIndex === 0) return buildRowSegment(getCordPoint(0, 0), center, 0);
    const buildSegment = rowIndex === getRowIndex(beadIndex - 1) ? buildRowSegment : buildTurnSegment;
    return buildSegment(getCenter(beadIndex - 1), center, rowIndex);
  }

  const centers = BEAD_KEYS.map((_key, beadIndex) => getCenter(beadIndex));
  const lastRowIndex = rowCount - 1;
  const cordEnd = getCordPoint(isReversed(lastRowIndex) ? 0 : width, lastRowIndex);

  return {
    height: rowCount * rowHeight + metrics.bottomMargin,
    cellWidth,
    centers,
    cordSegments: [
      ...centers.map(buildIncomingSegment),
      buildRowSegment(getCenter(BEAD_KEYS.length - 1), cordEnd, lastRowIndex),
    ],
  };
}
