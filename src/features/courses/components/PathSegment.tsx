import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/design-system';
import type { LessonItem, PathColumn } from '../routeItems';

export const COLUMN_CENTERS: Record<PathColumn, number> = { left: 40, right: 88 };
const CANVAS_WIDTH = 128;
const CURVE_HALF_HEIGHT = 32;

/** Returns a curve that crosses the row's edge at `edgeY`. The neighbouring row draws the same curve's other half. */
function buildCurve(upperX: number, lowerX: number, edgeY: number): string {
  return `M${upperX} ${edgeY - CURVE_HALF_HEIGHT}C${upperX} ${edgeY} ${lowerX} ${edgeY} ${lowerX} ${edgeY + CURVE_HALF_HEIGHT}`;
}

interface PathSegmentProps {
  item: Pick<LessonItem, 'column' | 'incomingLink' | 'outgoingLink'>;
  /** The row's usual height. A taller row stretches the drawing. */
  height: number;
}

export function PathSegment({
  item: { column, incomingLink, outgoingLink },
  height,
}: PathSegmentProps): ReactElement {
  const { colors } = useTheme();
  const x = COLUMN_CENTERS[column];
  const links = [{ ...incomingLink, path: buildCurve(COLUMN_CENTERS[incomingLink.column], x, 0) }];
  if (outgoingLink) {
    links.push({
      ...outgoingLink,
      path: buildCurve(x, COLUMN_CENTERS[outgoingLink.column], height),
    });
  }

  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width={CANVAS_WIDTH}
        height="100%"
        viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}
        preserveAspectRatio="none"
        fill="none"
      >
        <Path d={links.map(({ path }) => path).join('')} stroke={colors.primaryContainer} strokeWidth={24} />
        {links.map(({ path, isTravelled }) =>
          isTravelled ? (
            <Path key={path} d={path} stroke={colors.pathTravelled} strokeWidth={8} />
          ) : (
            <Path
              key={path}
              d={path}
              stroke={colors.borderStrong}
              strokeWidth={3}
              strokeLinecap="round"
              strokeDasharray="0.1 7.9"
            />
          ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
