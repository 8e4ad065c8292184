import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, Row, spacing, Stack, useTheme } from '@/design-system';
import { NextEventCard } from '@/features/agenda';
import { BeadChain } from '@/features/beads';
import { SyncIndicator } from '@/features/progress';
import { SubscriptionBanner } from '@/features/subscription';
import { ChainHeading } from './ChainHeading';
import { HomeHeader } from './HomeHeader';
import { LatestStampCard } from './LatestStampCard';
import { NextStepCard } from './NextStepCard';
import type { HomeLayoutProps } from './PhoneHome';
import { Shoreline } from './Shoreline';
import { Shortcuts } from './Shortcuts';
import { Water } from './Water';

const PAGE_PADDING = spacing.xxl;

export function TabletHome({ child, progress, width }: HomeLayoutProps): ReactElement {
  const { colors } = useTheme();
  const sceneWidth = width - 2 * PAGE_PADDING;

  return (
    <Stack gap="lg" style={styles.page}>
      <HomeHeader />
      <View style={styles.scene}>
        <LinearGradient
          colors={[colors.headerBackgroundStart, colors.headerBackgroundEnd]}
          style={styles.sky}
        >
          <Shoreline width={sceneWidth} />
          <ChainHeading childName={child.name} beads={progress.beads} />
        </LinearGradient>
        <Water>
          <BeadChain key={child.id} progress={progress} width={sceneWidth} />
        </Water>
      </View>
      <Row gap="lg" align="flex-start">
        <Stack gap="md" style={styles.mainColumn}>
          <NextStepCard progress={progress} />
          <SubscriptionBanner />
        </Stack>
        <Stack gap="md" style={styles.sideColumn}>
          <NextEventCard />
          <LatestStampCard unlocks={progress.stamps} />
          <Shortcuts />
          <SyncIndicator />
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { padding: PAGE_PADDING, paddingTop: spacing.lg },
  scene: { borderRadius: radii.card, overflow: 'hidden' },
  sky: { padding: 36, paddingBottom: 72 },
  mainColumn: { flex: 1 },
  sideColumn: { width: '36%', minWidth: 324 },
});
