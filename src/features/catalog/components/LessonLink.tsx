import type { Lesson } from '@domain/catalog';
import { formatDuration } from '@domain/duration';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createThemedStyles,
  Icon,
  Pressable,
  radii,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import { useHasCourseAccess } from '../hooks/useAccess';
import { LessonCover } from './LessonCover';

interface LessonLinkProps {
  lesson: Lesson;
  /** Replaces opening the lesson on top of the current screen. */
  onPress?: () => void;
}

/** A row for use inside a Card. */
export function LessonLink({ lesson, onPress }: LessonLinkProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const isLocked = !useHasCourseAccess()(lesson.courseId);
  const beadName = lesson.beadKey && t(`beads.shortNames.${lesson.beadKey}`);
  const details = [isLocked ? t('catalog.locked') : beadName, formatDuration(lesson.durationSec)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Pressable
      role="link"
      aria-label={`${lesson.title}, ${details}`}
      onPress={onPress ?? (() => navigation.navigate('Lesson', { lessonId: lesson.id }))}
      style={styles.row}
    >
      {!isLargeText && <LessonCover lesson={lesson} style={styles.cover} />}
      <Stack flex={1}>
        <Text variant="rowTitle">{lesson.title}</Text>
        <Text variant="small" color="textSecondary">
          {details}
        </Text>
      </Stack>
      <Icon icon={isLocked ? Lock : ChevronRight} color="textSecondary" size={20} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.background,
  },
  cover: { width: 80, height: 56, borderRadius: 14 },
}));
