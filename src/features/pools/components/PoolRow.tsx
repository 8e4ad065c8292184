import type { PoolWithDistance } from '@domain/pools';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Pressable, spacing, Text } from '@/design-system';
import { formatDistance } from '../formatDistance';
import { openDirections } from '../openDirections';

interface PoolRowProps {
  pool: PoolWithDistance;
  onPress: () => void;
}

export function PoolRow({ pool, onPress }: PoolRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card padding="none" radius="row" style={styles.card}>
      <Pressable onPress={onPress} style={styles.details}>
        <Text variant="subheading">{pool.name}</Text>
        <Text variant="small" color="textSecondary">
          <Text variant="label" color="primary">
            {formatDistance(pool.distanceMeters)}
          </Text>
          {pool.address ? ` · ${pool.address}` : null}
        </Text>
      </Pressable>
      <IconButton
        icon={Navigation}
        variant="tonal"
        label={t('pools.directionsTo', { name: pool.name })}
        onPress={() => openDirections(pool)}
        style={styles.directions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  directions: { marginRight: spacing.md },
  details: { flex: 1, gap: 2, paddingVertical: 14, paddingLeft: spacing.lg, paddingRight: spacing.md },
});
