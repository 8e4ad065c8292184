import { getCourseLessons } from '@domain/catalog';
import { formatDuration } from '@domain/duration';
import type { ContinueTarget } from '@domain/progress';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  Card,
  createThemedStyles,
  Icon,
  ProgressBar,
  radii,
  Row,
  sizes,
  spacing,
  Stack,
  Text,
  useIsTablet,
} from '@/design-system';
import { LessonCover, useCatalog } from '@/features/catalog';
import { useAppNavigation } from '@/features/routes';

/** Below these widths, divided by the font scale, a tablet moves the cover above the text and a phone omits it. */
const MIN_SIDE_BY_SIDE_WIDTH = { phone: 350, tablet: 1000 };

export function ContinueLessonCard({ target }: { target: ContinueTarget }): ReactElement {
  const { lesson, kind, positionSec } = target;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const { width, fontScale } = useWindowDimensions();
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH[isTablet ? 'tablet' : 'phone'];
  const duration = formatDuration(lesson.durationSec);
  const time =
    positionSec > 0
      ? t('home.lesson.position', { position: formatDuration(positionSec), duration })
      : t('home.lesson.duration', { duration });
  const sideCoverStyle = isTablet ? styles.tabletCover : styles.phoneCover;

  return (
    <Card
      padding={isSideBySide && !isTablet ? 'md' : 'lg'}
      gap={isTablet ? 'xl' : 'md'}
      aria-label={t(kind === 'resume' ? 'home.lesson.continueName' : 'home.lesson.startName', {
        title: lesson.title,
        time,
      })}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id, autoplay: true })}
      style={isSideBySide && styles.sideBySide}
    >
      {(isSideBySide || isTablet) && (
        <LessonCover lesson={lesson} style={isSideBySide ? sideCoverStyle : styles.topCover} />
      )}
      <Stack gap="sm" justify="space-between" flex={isSideBySide ? 1 : undefined}>
        <Stack style={styles.titles}>
          <Text variant="overline" color="primary">
            {t(`home.lesson.overlines.${kind}`)}
          </Text>
          <Text variant={isTablet ? 'title' : 'subheading'}>{lesson.title}</Text>
          {isTablet && <LessonNumbering lesson={lesson} />}
        </Stack>
        <Row gap="md">
          <Stack flex={1} style={styles.progress}>
            <ProgressBar progress={positionSec / lesson.durationSec} />
            <Text variant="small" color="textSecondary">
              {time}
            </Text>
            {isTablet && (
              <View style={[styles.playButton, styles.widePlayButton]}>
                <Icon icon={Play} color="onAccent" size={18} isFilled />
                <Text variant="button" color="onAccent">
                  {t(`home.lesson.actions.${kind}`)}
                </Text>
              </View>
            )}
          </Stack>
          {!isTablet && (
            <View style={styles.playButton}>
              <Icon icon={Play} color="onAccent" size={18} isFilled />
            </View>
          )}
        </Row>
      </Stack>
    </Card>
  );
}

function LessonNumbering({ lesson }: Pick<ContinueTarget, 'lesson'>): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const courseLessons = getCourseLessons(catalog, lesson.courseId);

  return (
    <Text variant="small" color="textSecondary">
      {t('home.lesson.numbering', {
        courseNumber: catalog.courses.findIndex((course) => course.id === lesson.courseId) + 1,
        lessonNumber: courseLessons.indexOf(lesson) + 1,
        lessonCount: courseLessons.length,
      })}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'stretch' },
  phoneCover: { width: 132, minHeight: 108, borderRadius: radii.thumbnail },
  tabletCover: { width: '49%', minHeight: 224, borderRadius: radii.thumbnail },
  topCover: { width: '100%', aspectRatio: 2, borderRadius: radii.thumbnail },
  titles: { gap: 2, paddingTop: spacing.xs },
  progress: { gap: 6 },
  playButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  widePlayButton: { minHeight: sizes.button, marginTop: spacing.sm },
}));
