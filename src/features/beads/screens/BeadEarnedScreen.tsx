import { BEAD_KEYS, getBeadOrder, getChainStates } from '@domain/beads';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, createThemedStyles, sizes, spacing, Text, useTheme, Wave } from '@/design-system';
import { useChildren } from '@/features/children';
import { useProgress } from '@/features/progress';
import type { ScreenProps } from '@/features/routes';
import { CelebrationScene } from '../components/CelebrationScene';
import { RewardsCard } from '../components/RewardsCard';
import { useCelebration } from '../hooks/useCelebration';

const FULL_SCENE_WINDOW_HEIGHT = 780;
const MAX_COLUMN_WIDTH = 480;

export function BeadEarnedScreen({ navigation, route }: ScreenProps<'BeadEarned'>): ReactElement {
  const { childId, beadKey } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const childName = useChildren().find((child) => child.id === childId)?.name ?? '';
  const progress = useProgress(childId);
  const celebration = useCelebration();
  const { reveal } = celebration;
  const revealStyle = useAnimatedStyle(() => ({ opacity: reveal.get() }));

  function openAdventureForm(): void {
    navigation.popTo('Tabs', { screen: 'Passport' });
    navigation.navigate('AdventureForm', {});
  }

  return (
    <View style={styles.screen} onTouchStart={celebration.skipAnimation}>
      <StatusBar style="light" />
      <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.scrollContent}>
        <LinearGradient
          colors={[colors.chainBackgroundEnd, colors.chainBackgroundStart]}
          style={[styles.water, { paddingTop: insets.top + spacing.lg }]}
        >
          <CelebrationScene
            beadKey={beadKey}
            states={getChainStates(progress.beads)}
            celebration={celebration}
            scale={Math.min(1, (height / FULL_SCENE_WINDOW_HEIGHT) ** 2)}
          />
          <Animated.View style={[styles.column, styles.headline, revealStyle]}>
            <Text variant="overline" color="onChainBackground" align="center">
              {t('beads.position', { order: getBeadOrder(beadKey), total: BEAD_KEYS.length })}
            </Text>
            <Text role="heading" variant="display" color="onChainBackground" align="center">
              {t(`beads.earned.titles.${beadKey}`, { name: childName })}
            </Text>
            <Text color="onChainBackground" align="center">
              {t(`beads.earned.messages.${beadKey}`)}
              {'\n'}
              {t('beads.earned.together')}
            </Text>
          </Animated.View>
          <Wave width={width} depth={22} color="waveFront" crestWidth={110} offset={60} />
          <Wave width={width} depth={8} color="background" crestWidth={130} offset={150} />
        </LinearGradient>
        <Animated.View style={[styles.column, styles.rewards, revealStyle]}>
          <RewardsCard beadKey={beadKey} progress={progress} />
        </Animated.View>
      </ScrollView>
      <View style={[styles.column, styles.actions, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
        <Button
          label={t('beads.earned.keepGoing')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
        <Button
          label={t('beads.earned.addPhoto')}
          variant="plain"
          icon={Camera}
          onPress={openAdventureForm}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  water: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.huge, overflow: 'hidden' },
  column: {
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenPadding,
  },
  headline: { gap: 6, marginTop: spacing.md },
  rewards: { paddingTop: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.xs, paddingTop: spacing.xs },
}));
