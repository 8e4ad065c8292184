import { isCourseOwned } from '@domain/access';
import type { BeadKey } from '@domain/beads';
import type { Progress } from '@domain/progress';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Droplets from 'lucide-react-native/icons/droplets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Bead,
  createThemedStyles,
  Icon,
  IconTile,
  Pressable,
  radii,
  spacing,
  Stack,
  Text,
  useIsLargeText,
} from '@/design-system';
import { useEntitlements } from '@/features/catalog';
import { CourseDownloadButton } from '@/features/downloads';
import type { CourseItem } from '../routeItems';
import { PathSegment } from './PathSegment';

const SYMBOL_SIZE = 40;
const DOWNLOAD_ROW_HEIGHT = 56;

interface CourseHeaderProps {
  item: CourseItem;
  progress: Progress;
  onToggle: () => void;
}

export function CourseHeader({ item, progress, onToggle }: CourseHeaderProps): ReactElement {
  const { course, courseNumber, lessons, doneCount, isFinished, isExpanded, startLink } = item;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles();
  const isOwned = isCourseOwned(useEntitlements(), course.id);
  const ownedBadge = isOwned && <Badge label={t('courses.owned')} icon={Check} />;

  const summary = (
    <>
      <CourseSymbol item={item} progress={progress} />
      <Stack flex={1}>
        <Text role="heading" variant="subheading" color="onChainBackground">
          {course.title}
        </Text>
        <Text variant="small" color="onChainBackground">
          {t('courses.courseProgress', { number: courseNumber, doneCount, lessonCount: lessons.length })}
        </Text>
        {isLargeText && ownedBadge}
      </Stack>
      {!isLargeText && ownedBadge}
    </>
  );

  return (
    <>
      <View style={[styles.header, !isExpanded && styles.collapsedHeader]}>
        {isFinished ? (
          <Pressable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
            {summary}
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="onChainBackground" size={20} />
          </Pressable>
        ) : (
          <View style={styles.summary}>{summary}</View>
        )}
      </View>
      {isExpanded && (
        <View style={styles.downloadRow}>
          <PathSegment
            item={{ column: 'left', incomingLink: startLink, outgoingLink: startLink }}
            height={DOWNLOAD_ROW_HEIGHT}
          />
          <CourseDownloadButton courseId={course.id} />
        </View>
      )}
    </>
  );
}

/** The bead that the course works towards now, or its last bead once all are earned. */
function CourseSymbol({ item, progress }: Omit<CourseHeaderProps, 'onToggle'>): ReactElement {
  const beadKeys = item.lessons.flatMap((lesson) => lesson.beadKey ?? []);
  const isEarned = (beadKey: BeadKey): boolean => progress.beads[beadKey].state === 'earned';
  const beadKey = beadKeys.find((key) => !isEarned(key)) ?? beadKeys[beadKeys.length - 1];
  if (!beadKey) return <IconTile icon={item.isFinished ? Check : Droplets} size={SYMBOL_SIZE} isRound />;

  return (
    <Bead
      beadKey={beadKey}
      state={isEarned(beadKey) ? 'earned' : 'inProgress'}
      progress={item.doneCount / item.lessons.length}
      size={SYMBOL_SIZE}
    />
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  header: { borderRadius: radii.row, backgroundColor: isDark ? colors.chainBackgroundStart : colors.primary },
  collapsedHeader: { marginBottom: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  downloadRow: {
    minHeight: DOWNLOAD_ROW_HEIGHT,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: 64,
  },
}));
