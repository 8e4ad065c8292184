import type { Stage } from '@domain/catalog';
import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  fontFamilies,
  illustrations,
  Pressable,
  radii,
  Row,
  sizes,
  spacing,
  Text,
} from '@/design-system';

const STAGE_ILLUSTRATIONS = [illustrations.bath, illustrations.pool, illustrations.sea];
/** Fits the longest word of a stage title at font scale 1. Narrower screens scroll. */
const MIN_CARD_WIDTH = 106;
const NUMBER_SIZE = 20;

interface StageSelectorProps {
  stages: Stage[];
  selectedStageId: string | undefined;
  onSelect: (stageId: string) => void;
}

export function StageSelector({ stages, selectedStageId, onSelect }: StageSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const cardWidth = MIN_CARD_WIDTH * fontScale;
  const selectedIndex = stages.findIndex((stage) => stage.id === selectedStageId);
  const selectedCenter = sizes.screenPadding + selectedIndex * (cardWidth + spacing.sm) + cardWidth / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedCenter - visibleWidth / 2, 0), animated: false });
  }, [selectedCenter, visibleWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      aria-label={t('courses.stages')}
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
      style={styles.selector}
      contentContainerStyle={styles.cards}
    >
      {stages.map((stage, index) => {
        const isSelected = stage.id === selectedStageId;
        return (
          <Pressable
            key={stage.id}
            role="tab"
            aria-selected={isSelected}
            aria-label={t('courses.stageName', { number: index + 1, title: stage.title })}
            onPress={() => onSelect(stage.id)}
            style={[styles.card, { width: cardWidth }, isSelected && styles.selectedCard]}
          >
            <Image
              source={STAGE_ILLUSTRATIONS[index % STAGE_ILLUSTRATIONS.length]}
              accessibilityLabel=""
              style={styles.image}
            />
            <Row style={styles.caption}>
              <View
                style={[
                  styles.number,
                  { minWidth: NUMBER_SIZE * fontScale },
                  isSelected && styles.selectedNumber,
                ]}
              >
                <Text
                  variant="caption"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  align="center"
                  style={styles.boldText}
                >
                  {index + 1}
                </Text>
              </View>
              <Text variant="caption" style={[styles.boldText, styles.title]}>
                {stage.title}
              </Text>
            </Row>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, isDark }) => ({
  selector: { marginHorizontal: -sizes.screenPadding },
  cards: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: sizes.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  card: {
    ...elevation.control,
    flexGrow: 1,
    justifyContent: 'flex-start',
    padding: 3,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: isDark ? colors.border : colors.surface,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary },
  image: { aspectRatio: 1.62, borderRadius: 15 },
  caption: { flexGrow: 1, minHeight: 42, gap: 5, paddingHorizontal: 3, paddingVertical: spacing.xs },
  number: {
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selectedNumber: { backgroundColor: colors.primary },
  boldText: { fontFamily: fontFamilies.extraBold },
  title: { flex: 1 },
}));
