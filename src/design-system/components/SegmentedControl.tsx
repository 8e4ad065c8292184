import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii, spacing } from '../tokens';

/** When the segments overflow, the selected one scrolls to this distance from the left edge. */
const SELECTED_SEGMENT_INSET = 120;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [segmentOffsets, setSegmentOffsets] = useState<Partial<Record<Value, number>>>({});
  const [trackWidth, setTrackWidth] = useState(0);
  const selectedOffset = segmentOffsets[value] ?? 0;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(selectedOffset - SELECTED_SEGMENT_INSET, 0) });
  }, [selectedOffset, trackWidth]);

  return (
    <View style={styles.track} onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.segments}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setSegmentOffsets((offsets) => ({ ...offsets, [option.value]: layout.x }))
              }
              style={styles.segment}
            >
              <View style={[styles.pill, isSelected && styles.selectedPill]}>
                <Text variant="label" color={isSelected ? 'primary' : 'textSecondary'} align="center">
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, isDark }) => ({
  track: { borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  segments: { flexGrow: 1, paddingHorizontal: spacing.xs },
  segment: { flexGrow: 1, paddingVertical: spacing.xs },
  pill: { minHeight: 40, justifyContent: 'center', paddingHorizontal: 14, borderRadius: radii.pill },
  selectedPill: {
    ...elevation.control,
    borderWidth: 0,
    backgroundColor: isDark ? colors.background : colors.surface,
  },
}));
