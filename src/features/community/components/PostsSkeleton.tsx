import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listContentStyle, SkeletonList } from '@/design-system';

export function PostsSkeleton(): ReactElement {
  return (
    <View style={listContentStyle}>
      <SkeletonList rowCount={3} rowHeight={164} />
    </View>
  );
}
