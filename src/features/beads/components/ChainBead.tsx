import { BEAD_KEYS, getBeadOrder, type BeadKey, type BeadState } from '@domain/beads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { artworkColors, Bead, Pressable, radii, Text, useIsTablet, type TextVariant } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import type { Point } from '../chainLayout';
import { useBeadArrivalStyle } from '../hooks/useBeadArrivalStyle';

const PHONE_BEAD_SIZE = 54;
const MAX_TABLET_BEAD_SIZE = 72;
const MAX_BEAD_TO_CELL_RATIO = 0.7;
const EMPTY_BEAD_SCALE = 0.86;
const RING_TO_BEAD_RATIO = 0.24;
/** A label may be wider than its cell, because the labels beside it are shorter or at another height. */
const LABEL_OVERFLOW = 12;

interface ChainBeadProps {
  beadKey: BeadKey;
  state: BeadState;
  completion: number;
  center: Point;
  cellWidth: number;
}

function getLabelVariant(availableWidth: number): TextVariant {
  if (availableWidth >= 110) return 'rowTitle';
  return availableWidth >= 76 ? 'beadLabel' : 'caption';
}

export function ChainBead({ beadKey, state, completion, center, cellWidth }: ChainBeadProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const arrivalStyle = useBeadArrivalStyle(state);
  const fullSize = Math.min(
    useIsTablet() ? MAX_TABLET_BEAD_SIZE : PHONE_BEAD_SIZE,
    cellWidth * MAX_BEAD_TO_CELL_RATIO,
  );
  const size = state === 'empty' ? fullSize * EMPTY_BEAD_SCALE : fullSize;
  const isInProgress = state === 'inProgress';

  return (
    <Pressable
      aria-label={t('beads.accessibleName', {
        order: getBeadOrder(beadKey),
        total: BEAD_KEYS.length,
        name: t(`beads.names.${beadKey}`),
        state: t(`beads.states.${state}`),
      })}
      onPress={() => navigation.navigate('BeadLessons', { beadKey })}
      style={[
        styles.cell,
        {
          left: center.x - cellWidth / 2,
          top: center.y - size / 2,
          width: cellWidth,
          gap: isInProgress ? size * RING_TO_BEAD_RATIO : 4,
        },
      ]}
    >
      <Animated.View style={arrivalStyle}>
        <Bead beadKey={beadKey} state={state} size={size} progress={completion} isOnWater hasCheckBadge />
      </Animated.View>
      <View style={[styles.labelSlot, { width: cellWidth + 2 * LABEL_OVERFLOW }]}>
        <View style={[styles.label, isInProgress && styles.pill]}>
          <Text
            variant={getLabelVariant(cellWidth / fontScale)}
            color={isInProgress ? 'onAccent' : 'onChainBackground'}
            numberOfLines={1}
          >
            {t(`beads.shortNames.${beadKey}`)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', alignItems: 'center' },
  labelSlot: { alignItems: 'center', pointerEvents: 'none' },
  label: { paddingVertical: 2, borderRadius: radii.pill },
  pill: { paddingHorizontal: 7, backgroundColor: artworkColors.white },
});
