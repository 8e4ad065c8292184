import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, Row, sizes, Skeleton, spacing, Stack } from '@/design-system';

export function HomeSkeleton(): ReactElement {
  return (
    <Stack gap="md" style={styles.page}>
      <Row justify="space-between">
        <Skeleton width={178} height={sizes.touchTarget} radius={radii.pill} />
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
      </Row>
      <Skeleton width={180} height={36} />
      <Skeleton width={130} height={32} />
      <Skeleton height={236} radius={radii.card} />
      <Skeleton height={132} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.sm },
});
