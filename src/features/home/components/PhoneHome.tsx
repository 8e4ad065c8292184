import type { Child } from '@domain/children';
import type { Progress } from '@domain/progress';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, Stack, useTheme, Wave } from '@/design-system';
import { NextEventCard } from '@/features/agenda';
import { BeadChain } from '@/features/beads';
import { SyncIndicator } from '@/features/progress';
import { SubscriptionBanner } from '@/features/subscription';
import { ChainHeading } from './ChainHeading';
import { HomeHeader } from './HomeHeader';
import { NextStepCard } from './NextStepCard';
import { Shoreline } from './Shoreline';
import { Shortcuts } from './Shortcuts';
import { Water } from './Water';

/** How far the first card reaches into the water. */
const CARD_OVERLAP = 36;

export interface HomeLayoutProps {
  child: Child;
  progress: Progress;
  width: number;
}

export function PhoneHome({ child, progress, width }: HomeLayoutProps): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      <LinearGradient colors={[colors.background, colors.headerBackgroundEnd]} style={styles.sky}>
        <Shoreline width={width} />
        <HomeHeader />
        <ChainHeading childName={child.name} beads={progress.beads} />
      </LinearGradient>
      <Water>
        <BeadChain key={child.id} progress={progress} width={width} />
        <View style={styles.waterEdge} />
        <Wave width={width} depth={6} color="background" crestWidth={130} offset={30} />
      </Water>
      <Stack gap="md" style={styles.cards}>
        <NextStepCard progress={progress} />
        <SubscriptionBanner />
        <NextEventCard />
        <Shortcuts />
        <SyncIndicator />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  sky: { gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: sizes.screenPadding, paddingBottom: 44 },
  waterEdge: { height: CARD_OVERLAP },
  cards: { marginTop: -CARD_OVERLAP, paddingHorizontal: sizes.screenPadding, paddingBottom: spacing.lg },
});
