import { Badge, Card, fontFamilies, Pressable, Row, spacing, Text, useIsTablet } from '@/design-system';
import type { Stamp } from '@domain/catalog';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { describeStampRule } from '../describeStampRule';
import { useNewStampIds } from '../hooks/useNewStampIds';
import { useStamps } from '../hooks/useStamps';
import { StampBadge } from './StampBadge';
import { StampSheet } from './StampSheet';
import { StampUnlockAnimation } from './StampUnlockAnimation';

const NARROW_WINDOW_WIDTH = 360;

/** Large text gets fewer columns, so that no title breaks inside a word. */
function useGridLayout(): { columnCount: number; stampSize: number } {
  const { width, fontScale } = useWindowDimensions();
  const normalColumnCount = useIsTablet() ? 6 : 4;
  return {
    columnCount: Math.max(2, Math.round(normalColumnCount / Math.max(1, fontScale))),
    stampSize: width < NARROW_WINDOW_WIDTH ? 58 : 70,
  };
}

export function StampGrid({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const { stamps, unlocks, adventureCount } = useStamps(childId);
  const unlockedStamps = stamps.filter((stamp) => stamp.id in unlocks);
  const newStampIds = useNewStampIds(childId, unlockedStamps);
  const [selectedStamp, setSelectedStamp] = useState<Stamp | null>(null);

  return (
    <Card gap="sm">
      <Row wrap gap="sm" justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          {t('passport.stamps.title')}
        </Text>
        <Badge
          icon={StampIcon}
          label={t('passport.stamps.count', { unlockedCount: unlockedStamps.length, total: stamps.length })}
        />
      </Row>
      <Row wrap align="flex-start" style={styles.grid}>
        {stamps.map((stamp) => (
          <StampTile
            key={stamp.id}
            stamp={stamp}
            isLocked={!(stamp.id in unlocks)}
            isNew={newStampIds.includes(stamp.id)}
            onPress={() => setSelectedStamp(stamp)}
          />
        ))}
      </Row>
      {unlockedStamps.length === 0 && (
        <Text variant="small" color="textSecondary" align="center">
          {t('passport.stamps.hint')}
        </Text>
      )}
      {selectedStamp && (
        <StampSheet
          stamp={selectedStamp}
          unlockedAt={unlocks[selectedStamp.id]}
          adventureCount={adventureCount}
          onClose={() => setSelectedStamp(null)}
        />
      )}
    </Card>
  );
}

interface StampTileProps {
  stamp: Stamp;
  isLocked: boolean;
  isNew: boolean;
  onPress: () => void;
}

function StampTile({ stamp, isLocked, isNew, onPress }: StampTileProps): ReactElement {
  const { t } = useTranslation();
  const { columnCount, stampSize } = useGridLayout();
  const badge = <StampBadge stamp={stamp} isLocked={isLocked} size={stampSize} />;
  const labelKey = isLocked ? 'passport.stamps.lockedLabel' : 'passport.stamps.unlockedLabel';

  return (
    <Pressable
      aria-label={t(labelKey, { title: stamp.title, rule: describeStampRule(t, stamp) })}
      onPress={onPress}
      style={[styles.tile, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
    >
      {isNew ? <StampUnlockAnimation>{badge}</StampUnlockAnimation> : badge}
      <Text
        variant="caption"
        color={isLocked ? 'textSecondary' : 'textPrimary'}
        align="center"
        style={!isLocked && styles.unlockedTitle}
      >
        {stamp.title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, paddingBottom: spacing.xs },
  grid: { rowGap: 10, marginHorizontal: -spacing.sm },
  tile: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: 2 },
  unlockedTitle: { fontFamily: fontFamilies.extraBold },
});
