import type { TestClip } from '@domain/finalTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, Stack, Text } from '@/design-system';
import { useCatalog } from '@/features/catalog';
import { ClipThumbnail } from './ClipThumbnail';

interface ReviewClipStripProps {
  clips: TestClip[];
  watchedKeys: string[];
  onWatch: (exerciseKey: string) => void;
}

export function ReviewClipStrip({ clips, watchedKeys, onWatch }: ReviewClipStripProps): ReactElement {
  const { t } = useTranslation();
  const { exercises } = useCatalog();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {clips.map((clip) => {
        const title =
          exercises.find(({ key }) => key === clip.exerciseKey)?.title ??
          t('finalTest.review.removedExercise');
        const isWatched = watchedKeys.includes(clip.exerciseKey);
        return (
          <Stack key={clip.exerciseKey} gap="xs" style={styles.clip}>
            <ClipThumbnail
              clip={clip}
              title={title}
              isWatched={isWatched}
              onWatch={() => onWatch(clip.exerciseKey)}
              style={styles.thumbnail}
            />
            <Text variant="caption">{isWatched ? t('finalTest.review.watchedClip', { title }) : title}</Text>
          </Stack>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  clip: { width: 140 },
  thumbnail: { height: 84 },
});
