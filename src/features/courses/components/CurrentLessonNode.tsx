import { formatDuration } from '@domain/duration';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, createThemedStyles, Icon, ProgressBar, radii, Row, spacing, Text } from '@/design-system';
import type { LessonItem } from '../routeItems';
import { LessonRow } from './LessonRow';
import { COLUMN_CENTERS } from './PathSegment';

const ROW_HEIGHT = 94;
const HALO_SIZE = 2 * COLUMN_CENTERS.left;

interface CurrentLessonNodeProps {
  item: LessonItem;
  positionSec: number;
}

export function CurrentLessonNode({ item, positionSec }: CurrentLessonNodeProps): ReactElement {
  const { lesson } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const time = t('courses.position', {
    position: formatDuration(positionSec),
    duration: formatDuration(lesson.durationSec),
  });

  return (
    <LessonRow
      autoplay
      item={item}
      details={`${t('courses.youAreHere')}, ${time}`}
      minHeight={ROW_HEIGHT}
      style={styles.row}
    >
      <View style={styles.marker}>
        <View style={styles.halo} />
        <View style={styles.playButton}>
          <Icon icon={Play} color="onAccent" isFilled />
        </View>
      </View>
      <Card padding="md" radius="row" style={styles.card}>
        <Text variant="overline" color="primary">
          {t('courses.youAreHere')}
        </Text>
        <Text variant="subheading">{lesson.title}</Text>
        <Row wrap style={styles.progress}>
          <ProgressBar progress={positionSec / lesson.durationSec} style={styles.progressBar} />
          <Text variant="small" color="textSecondary">
            {time}
          </Text>
        </Row>
      </Card>
    </LessonRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 6 },
  marker: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.22,
  },
  playButton: {
    width: 66,
    height: 66,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
  card: { flex: 1, paddingHorizontal: spacing.lg },
  progress: { columnGap: 10 },
  progressBar: { flexGrow: 1, minWidth: 48 },
}));
