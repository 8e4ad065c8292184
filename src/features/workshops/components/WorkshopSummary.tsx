import type { Workshop } from '@domain/workshops';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  radii,
  Row,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { formatTimeZoneNote, formatWorkshopStart } from '../format';

interface WorkshopSummaryProps {
  workshop: Workshop;
  isOver?: boolean;
}

export function WorkshopSummary({ workshop, isOver = false }: WorkshopSummaryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = parseISO(workshop.date);
  const dateColor = isOver ? 'textSecondary' : 'primary';
  const detailLines = [formatWorkshopStart(workshop), formatTimeZoneNote(workshop), workshop.venue];

  return (
    <Row gap="md" align="flex-start">
      <View aria-hidden style={[styles.dateTile, isOver && styles.pastDateTile]}>
        <Text variant="overline" color={dateColor} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {format(date, 'MMM')}
        </Text>
        <Text variant="title" color={dateColor} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {format(date, 'd')}
        </Text>
      </View>
      <Stack flex={1}>
        <Row gap="sm" wrap>
          <Text variant="subheading" style={styles.title}>
            {workshop.title}
          </Text>
          {isOver && <Badge tone="neutral" label={t('workshops.past')} />}
        </Row>
        <Text variant="small" color="textSecondary">
          {detailLines.filter(Boolean).join('\n')}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dateTile: {
    minWidth: 58,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryContainer,
  },
  pastDateTile: { backgroundColor: colors.surfaceMuted },
  title: { flexShrink: 1 },
}));
