import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable, spacing } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import type { LessonItem } from '../routeItems';
import { PathSegment } from './PathSegment';

interface LessonRowProps {
  item: LessonItem;
  /** Follows the lesson's title in the accessible name. */
  details: string;
  minHeight: number;
  autoplay?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row on the path that opens its lesson. */
export function LessonRow({
  item,
  details,
  minHeight,
  autoplay,
  style,
  children,
}: LessonRowProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <View>
      <PathSegment item={item} height={minHeight} />
      <Pressable
        aria-label={`${item.lesson.title}, ${details}`}
        onPress={() => navigation.navigate('Lesson', { lessonId: item.lesson.id, autoplay })}
        style={[styles.row, { minHeight }, style]}
      >
        {children}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg } });
