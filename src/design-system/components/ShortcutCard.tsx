import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { IconComponent } from '../primitives/Icon';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { Tone } from '../tokens';
import { Card } from './Card';
import { IconTile } from './IconTile';

const MIN_CARD_WIDTH = 156;

interface ShortcutCardProps {
  title: string;
  subtitle: string;
  icon: IconComponent;
  tone?: Tone;
  onPress: () => void;
}

export function ShortcutCard({ title, subtitle, icon, tone, onPress }: ShortcutCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      padding="md"
      radius="row"
      onPress={onPress}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone={tone} />
      <Stack flex={1}>
        <Text variant="rowTitle">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
