import { BEAD_KEYS, countEarnedBeads, findCurrentBead, type BeadStatuses } from '@domain/beads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Stack, Text, useIsTablet } from '@/design-system';

/** Larger text would reach the otters, so it gets the full width and they move below it. */
const MAX_FONT_SCALE_BESIDE_OTTERS = 1.15;

interface ChainHeadingProps {
  childName: string;
  beads: BeadStatuses;
}

export function ChainHeading({ childName, beads }: ChainHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isBesideOtters = useWindowDimensions().fontScale <= MAX_FONT_SCALE_BESIDE_OTTERS;
  const earnedCount = countEarnedBeads(beads);
  const currentBead = findCurrentBead(beads);
  const widthStyle = isBesideOtters && styles.besideOtters;

  function formatStatus(): string {
    if (!currentBead) return t(earnedCount === 0 ? 'home.notStarted' : 'home.complete');
    return [t('home.nowPractising'), t(`beads.names.${currentBead}`).toLowerCase()].join(
      isTablet ? ' ' : '\n',
    );
  }

  return (
    <Stack
      gap="xs"
      style={!isBesideOtters && (isTablet ? styles.aboveTabletOtters : styles.abovePhoneOtters)}
    >
      {isTablet && (
        <Text variant="overline" color="textSecondary" style={widthStyle}>
          {t('home.chainOwner', { name: childName })}
        </Text>
      )}
      <Text role="heading" variant={isTablet ? 'displayLarge' : 'display'}>
        {t('home.beadCount', { earnedCount, total: BEAD_KEYS.length })}
      </Text>
      <Text variant={isTablet ? 'body' : 'small'} color="textSecondary" style={widthStyle}>
        {formatStatus()}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  besideOtters: { maxWidth: '49%' },
  abovePhoneOtters: { marginBottom: 60 },
  aboveTabletOtters: { marginBottom: 120 },
});
