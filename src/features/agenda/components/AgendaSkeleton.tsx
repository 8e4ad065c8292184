import type { ReactElement } from 'react';
import { View } from 'react-native';
import { listContentStyle, sizes, SkeletonList } from '@/design-system';

const CALENDAR_HEIGHT = 316;

export function AgendaSkeleton(): ReactElement {
  return (
    <View style={listContentStyle}>
      <SkeletonList rowCount={1} rowHeight={sizes.touchTarget} />
      <SkeletonList rowCount={1} rowHeight={CALENDAR_HEIGHT} />
      <SkeletonList rowCount={2} />
    </View>
  );
}
