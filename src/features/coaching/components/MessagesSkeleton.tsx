import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Skeleton, Stack } from '@/design-system';

export function MessagesSkeleton(): ReactElement {
  return (
    <Stack gap="lg">
      <Skeleton width="75%" height={70} style={styles.ownMessage} />
      <Skeleton width="80%" height={94} />
      <Skeleton width="55%" height={46} style={styles.ownMessage} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  ownMessage: { alignSelf: 'flex-end' },
});
