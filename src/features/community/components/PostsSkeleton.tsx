import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, listContentStyle, radii, Row, Skeleton, Stack } from '@/design-system';

function PostSkeleton({ hasPhoto = false }: { hasPhoto?: boolean }): ReactElement {
  return (
    <Card gap="md">
      <Row gap="md">
        <Skeleton width={44} height={44} radius={radii.pill} />
        <Stack flex={1} gap="sm">
          <Skeleton width="40%" height={14} />
          <Skeleton width="25%" height={10} />
        </Stack>
      </Row>
      <Skeleton height={14} />
      <Skeleton width="70%" height={14} />
      {hasPhoto && <Skeleton height={190} />}
    </Card>
  );
}

export function PostsSkeleton(): ReactElement {
  return (
    <View style={listContentStyle}>
      <PostSkeleton hasPhoto />
      <PostSkeleton />
    </View>
  );
}
