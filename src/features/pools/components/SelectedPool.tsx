import type { PoolWithDistance } from '@domain/pools';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, IconButton, Row, spacing, Stack, Text, useIsLargeText } from '@/design-system';
import { formatDistance } from '../formatDistance';
import { openDirections } from '../openDirections';

interface SelectedPoolProps {
  pool: PoolWithDistance;
  onClose: () => void;
}

export function SelectedPool({ pool, onClose }: SelectedPoolProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Stack gap="md" aria-live="polite" style={styles.panel}>
      <Row gap="sm" align="flex-start">
        <Stack flex={1}>
          <Text role="heading" variant={isLargeText ? 'rowTitle' : 'heading'}>
            {pool.name}
          </Text>
          {pool.address ? (
            <Text variant="small" color="textSecondary">
              {pool.address}
            </Text>
          ) : null}
        </Stack>
        <IconButton
          icon={X}
          variant="plain"
          color="textSecondary"
          label={t('common.close')}
          onPress={onClose}
          style={styles.closeButton}
        />
      </Row>
      <Row gap="sm" justify="space-between" wrap>
        <Badge label={t('pools.distanceAway', { distance: formatDistance(pool.distanceMeters) })} />
        <Button
          size="medium"
          icon={Navigation}
          label={t('pools.directions')}
          onPress={() => openDirections(pool)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.lg },
  closeButton: { marginTop: -spacing.sm, marginRight: -spacing.sm },
});
