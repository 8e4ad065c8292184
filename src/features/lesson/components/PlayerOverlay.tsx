import type { Lesson } from '@domain/catalog';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createThemedStyles, Icon, radii, useTheme } from '@/design-system';
import { LessonCover } from '@/features/catalog';
import type { PlaybackController } from '../playback/PlaybackController';

/** Makes the whole picture the play and pause button, for wet hands. Screen readers use the labelled button below. */
export function PlayerOverlay({
  lesson,
  controller,
}: {
  lesson: Lesson;
  controller: PlaybackController;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isPlaying = useStore(controller.state, (state) => state.isPlaying);
  const isReady = useStore(controller.state, (state) => state.isReady);
  const isAtStart = useStore(controller.state, (state) => state.positionSec === 0);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => (isPlaying ? controller.pause() : controller.play())}
      style={styles.overlay}
    >
      {(!isReady || (isAtStart && !isPlaying)) && <LessonCover lesson={lesson} style={styles.cover} />}
      {isPlaying && !isReady && (
        <View style={styles.playBadge}>
          <ActivityIndicator aria-label={t('common.loading')} color={colors.onAccent} />
        </View>
      )}
      {!isPlaying && isAtStart && (
        <View style={styles.playBadge}>
          <Icon icon={Play} color="onAccent" size={28} isFilled />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  cover: { ...StyleSheet.absoluteFill, borderRadius: 0 },
  playBadge: {
    ...elevation.control,
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
