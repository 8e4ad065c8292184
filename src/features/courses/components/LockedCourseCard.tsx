import { formatDuration } from '@domain/duration';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  createThemedStyles,
  Icon,
  Pressable,
  radii,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@/design-system';
import { LessonCover } from '@/features/catalog';
import { useAppNavigation } from '@/features/routes';
import type { LockedCourseItem } from '../routeItems';

export function LockedCourseCard({
  item: { course, courseNumber, firstLesson },
}: {
  item: LockedCourseItem;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const courseName = t('courses.courseName', { number: courseNumber, title: course.title });
  const details = t('courses.statuses.locked', { duration: formatDuration(firstLesson.durationSec) });

  return (
    <Card padding="md" gap="md">
      <Pressable
        aria-label={`${firstLesson.title}, ${details}, ${courseName}`}
        onPress={() => navigation.navigate('Lesson', { lessonId: firstLesson.id })}
        style={styles.lesson}
      >
        {!isLargeText && (
          <View>
            <LessonCover lesson={firstLesson} style={styles.cover} />
            <View style={styles.lock}>
              <Icon icon={Lock} size={15} strokeWidth={2.4} />
            </View>
          </View>
        )}
        <Stack flex={1}>
          <Text variant="overline" color="textSecondary">
            {courseName}
          </Text>
          <Text variant="subheading">{firstLesson.title}</Text>
          <Text variant="small" color="textSecondary">
            {details}
          </Text>
        </Stack>
      </Pressable>
      <Button
        label={t('courses.subscribeOrBuy')}
        aria-label={t('courses.subscribeOrBuyCourse', { title: course.title })}
        variant="tonal"
        size="medium"
        icon={LockOpen}
        onPress={() => navigation.navigate('Subscription', { courseId: course.id })}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  lesson: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { width: 96, height: 60, borderRadius: 16 },
  lock: {
    ...elevation.control,
    position: 'absolute',
    right: -6,
    bottom: -4,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
