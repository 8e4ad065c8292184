import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listContentStyle, SkeletonList } from '@/design-system';

export function AgendaSkeleton(): ReactElement {
  return (
    <View style={listContentStyle}>
      <SkeletonList rowCount={5} />
    </View>
  );
}
