import { BEAD_KEYS, getBeadOrder, getChainStates, type BeadKey } from '@domain/beads';
import { getBeadCompletion, type Progress } from '@domain/progress';
import { format } from 'date-fns/format';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Bead, radii, sizes, spacing, Stack, Text, useTheme } from '@/design-system';
import { useCatalog } from '@/features/catalog';
import { Bubble } from './Bubble';
import { Cord } from './Cord';

const SCENE_WIDTH = sizes.maxContentWidth;
const SCENE_HEIGHT = 156;

interface BeadSummaryProps {
  beadKey: BeadKey;
  childName: string;
  progress: Progress;
}

export function BeadSummary({ beadKey, childName, progress }: BeadSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const completion = getBeadCompletion(useCatalog(), progress, beadKey);
  const state = getChainStates(progress.beads)[beadKey];
  const { earnedAt } = progress.beads[beadKey];

  return (
    <LinearGradient colors={[colors.chainBackgroundStart, colors.chainBackgroundEnd]} style={styles.card}>
      <View aria-hidden style={styles.scene}>
        <View style={styles.cord}>
          <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT}>
            <Cord path="M0 4Q170 78 340 78" isThick={state !== 'empty'} />
            <Cord path="M340 78Q510 78 680 4" isThick={state === 'earned'} />
            <Bubble x={216} y={124} radius={6} />
            <Bubble x={232} y={106} radius={3} />
            <Bubble x={452} y={34} radius={7} />
            <Bubble x={470} y={118} radius={4} />
          </Svg>
        </View>
        <Bead beadKey={beadKey} state={state} size={88} progress={completion} isOnWater hasCheckBadge />
      </View>
      <Stack gap="xs" style={styles.text}>
        <Text variant="overline" color="onChainBackground" align="center">
          {t('beads.position', { order: getBeadOrder(beadKey), total: BEAD_KEYS.length })} ·{' '}
          {t(`beads.states.${state}`)}
        </Text>
        <Text color="onChainBackground" align="center">
          {earnedAt === null
            ? t('beads.lessons.howToEarn', { name: childName })
            : t('beads.lessons.earnedOn', { name: childName, date: format(earnedAt, 'd MMMM yyyy') })}
        </Text>
      </Stack>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  scene: { height: SCENE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  cord: { position: 'absolute' },
  text: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xl },
});
