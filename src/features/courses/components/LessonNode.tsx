import { formatDuration } from '@domain/duration';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles, Icon, radii, Stack, Text } from '@/design-system';
import type { LessonItem, LessonStatus } from '../routeItems';
import { LessonRow } from './LessonRow';
import { COLUMN_CENTERS } from './PathSegment';

const ROW_HEIGHT = 68;
const MARKER_SIZE = 50;

interface LessonNodeProps {
  item: LessonItem;
  status: Exclude<LessonStatus, 'current'>;
}

export function LessonNode({ item, status }: LessonNodeProps): ReactElement {
  const { lesson, lessonNumber, column } = item;
  const { t } = useTranslation();
  const styles = useStyles();
  const details = t(`courses.statuses.${status}`, { duration: formatDuration(lesson.durationSec) });

  return (
    <LessonRow
      item={item}
      details={details}
      minHeight={ROW_HEIGHT}
      style={[styles.row, { paddingLeft: COLUMN_CENTERS[column] - MARKER_SIZE / 2 }]}
    >
      <View style={[styles.marker, styles[status]]}>
        {status === 'done' && <Icon icon={Check} color="onPrimary" strokeWidth={3} />}
        {status === 'locked' && <Icon icon={Lock} color="textSecondary" size={18} strokeWidth={2.4} />}
        {(status === 'open' || status === 'upNext') && (
          <Text variant="buttonSmall" color="primary" maxFontSizeMultiplier={1.5}>
            {lessonNumber}
          </Text>
        )}
      </View>
      <Stack flex={1}>
        <Text variant="subheading">{lesson.title}</Text>
        <Text variant="small" color="textSecondary">
          {details}
        </Text>
      </Stack>
    </LessonRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: 2 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  done: { borderWidth: 3, borderColor: colors.surface, backgroundColor: colors.primary },
  upNext: { borderColor: colors.primary, backgroundColor: colors.surface },
  open: { borderColor: colors.border, backgroundColor: colors.surface },
  locked: { borderWidth: 3, borderColor: colors.surface, backgroundColor: colors.surfaceMuted },
}));
