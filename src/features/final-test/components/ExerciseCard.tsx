import type { Exercise } from '@domain/catalog';
import { formatDuration } from '@domain/duration';
import type { TestClip } from '@domain/finalTest';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import {
  Card,
  createThemedStyles,
  Icon,
  IconTile,
  Pressable,
  radii,
  Row,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { ClipThumbnail } from './ClipThumbnail';

interface ExerciseCardProps extends Pick<ViewProps, 'onLayout'> {
  exercise: Exercise;
  clip: TestClip | undefined;
  isExpanded: boolean;
  /** Shows a tick. It is false for a clip that the reviewer may have asked to replace. */
  isDone: boolean;
  /** Marks the exercise as the reason that the test cannot be submitted. */
  isHighlighted: boolean;
  onToggle: () => void;
  /** The actions, shown last. */
  children: ReactNode;
}

export function ExerciseCard({
  exercise,
  clip,
  isExpanded,
  isDone,
  isHighlighted,
  onToggle,
  onLayout,
  children,
}: ExerciseCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card
      radius="row"
      padding="sm"
      gap="sm"
      onLayout={onLayout}
      style={isHighlighted && styles.highlightedCard}
    >
      <Row gap="md">
        {clip && <ClipThumbnail clip={clip} title={exercise.title} style={styles.thumbnail} />}
        <Pressable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
          {!clip && (
            <View
              style={[styles.thumbnail, styles.emptyThumbnail, isHighlighted && styles.highlightedThumbnail]}
            >
              <Icon
                icon={isHighlighted ? VideoOff : Video}
                color={isHighlighted ? 'error' : 'textSecondary'}
              />
            </View>
          )}
          <Stack flex={1}>
            <Text variant="rowTitle">{exercise.title}</Text>
            <ClipStatus clip={clip} isHighlighted={isHighlighted} />
          </Stack>
          {isDone && !isExpanded ? (
            <IconTile icon={Check} tone="success" size={28} isRound />
          ) : (
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" />
          )}
        </Pressable>
      </Row>
      {isExpanded && (
        <Text variant="small" style={styles.instructions}>
          {exercise.instructions}
        </Text>
      )}
      {children}
    </Card>
  );
}

function ClipStatus({
  clip,
  isHighlighted,
}: Pick<ExerciseCardProps, 'clip' | 'isHighlighted'>): ReactElement {
  const { t } = useTranslation();
  if (isHighlighted) {
    return (
      <Row gap="xs" wrap>
        <Icon icon={CircleAlert} color="error" size={16} strokeWidth={2.4} />
        <Text variant="label" color="error">
          {t('finalTest.clip.missing')}
        </Text>
      </Row>
    );
  }
  return (
    <Text variant="small" color="textSecondary">
      {clip
        ? t('finalTest.clip.added', { duration: formatDuration(clip.media.durationSec ?? 0) })
        : t('finalTest.clip.none')}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlightedCard: {
    padding: spacing.sm - 2,
    borderWidth: 2,
    borderColor: colors.error,
    backgroundColor: colors.errorContainer,
  },
  header: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingRight: spacing.sm },
  thumbnail: { width: 84, height: 54, borderRadius: radii.thumbnail - 4 },
  emptyThumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  highlightedThumbnail: { borderColor: colors.error },
  instructions: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
}));
