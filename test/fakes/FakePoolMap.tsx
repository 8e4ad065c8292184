import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { PoolMapProps } from '@/services/pool-map/poolMap';

export function FakePoolMap({ pins, selectedPinId, onPinPress }: PoolMapProps): ReactElement {
  return (
    <View testID="pool-map">
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          aria-selected={pin.id === selectedPinId}
          onPress={() => onPinPress(pin.id)}
        />
      ))}
    </View>
  );
}
