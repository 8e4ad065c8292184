import { Card, createThemedStyles, radii, Row, spacing, Stack, Text, useIsLargeText } from '@/design-system';
import { MediaImage } from '@/features/media';
import { useAppNavigation } from '@/features/routes';
import type { Adventure } from '@domain/passport';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatAdventureDate } from '../formatAdventureDate';
import { UploadStatus } from './UploadStatus';

const DOT_SIZE = 14;

interface AdventureRowProps {
  adventure: Adventure;
  isFirst: boolean;
  isLast: boolean;
}

export const AdventureRow = memo(function AdventureRow({
  adventure,
  isFirst,
  isLast,
}: AdventureRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Row align="stretch" style={styles.row}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.line, isFirst && styles.hiddenLine]} />
        <View style={[styles.dot, isFirst && styles.filledDot]} />
        <View style={[styles.line, isLast && styles.hiddenLine]} />
      </View>
      <Card
        padding="sm"
        radius="row"
        onPress={() => navigation.navigate('Adventure', { adventureId: adventure.id })}
        style={[styles.card, isLargeText && styles.stackedCard]}
      >
        <MediaImage mediaId={adventure.photoId} label="" style={styles.photo} />
        <Stack flex={isLargeText ? undefined : 1}>
          <Text variant="overline" color="textSecondary">
            {formatAdventureDate(adventure.date)}
          </Text>
          <Text variant="subheading" align="auto" numberOfLines={2}>
            {adventure.place || t('passport.adventures.untitled')}
          </Text>
          {adventure.note ? (
            <Text variant="small" color="textSecondary" align="auto" numberOfLines={2}>
              {adventure.note}
            </Text>
          ) : null}
          <UploadStatus adventureId={adventure.id} />
        </Stack>
      </Card>
    </Row>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: 10 },
  rail: { width: DOT_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.waveBack },
  hiddenLine: { opacity: 0 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radii.pill,
  },
  filledDot: { backgroundColor: colors.primary },
  // The gap between rows is the card's margin, so that the line runs through it.
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: 6,
  },
  stackedCard: { flexDirection: 'column', alignItems: 'stretch' },
  photo: { width: '38%', maxWidth: 150, aspectRatio: 6 / 5, borderRadius: radii.iconTile + 2 },
}));
