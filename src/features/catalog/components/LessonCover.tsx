import type { Lesson } from '@domain/catalog';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { lessonCovers, radii } from '@/design-system';
import { useMediaUri } from '@/features/media';

interface LessonCoverProps {
  lesson: Pick<Lesson, 'illustration' | 'coverAssetId'>;
  /** Must give the cover a size. */
  style?: StyleProp<ViewStyle>;
}

function PublishedCover({ mediaId }: { mediaId: string }): ReactElement | null {
  const { uri } = useMediaUri(mediaId);
  return uri ? (
    <Image source={{ uri, cacheKey: mediaId }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
  ) : null;
}

/** The bundled illustration shows until the instructor's own cover has loaded, and offline. */
export function LessonCover({ lesson, style }: LessonCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Image
        source={lessonCovers[lesson.illustration]}
        accessibilityLabel=""
        style={StyleSheet.absoluteFill}
      />
      {lesson.coverAssetId && <PublishedCover mediaId={lesson.coverAssetId} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radii.thumbnail } });
