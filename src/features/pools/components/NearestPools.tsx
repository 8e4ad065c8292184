import { isNearby, type Coordinates, type PoolWithDistance } from '@domain/pools';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card, listContentStyle, Notice, radii, spacing, Stack, Text } from '@/design-system';
import type { MapPin } from '@/services/pool-map/poolMap';
import { useServices } from '@/services/services';
import { formatDistance } from '../formatDistance';
import { useMapHeight } from '../hooks/useMapHeight';
import { usePoolMap } from '../hooks/usePoolMap';
import { DataSources } from './DataSources';
import { PoolRow } from './PoolRow';
import { SelectedPool } from './SelectedPool';

interface NearestPoolsProps {
  origin: Coordinates;
  heading: string;
  userPosition: Coordinates | null;
}

export function NearestPools({ origin, heading, userPosition }: NearestPoolsProps): ReactElement {
  const { t } = useTranslation();
  const { PoolMap } = useServices();
  const mapHeight = useMapHeight();
  const listRef = useRef<FlatList<PoolWithDistance>>(null);
  const { listedPools, pinnedPools, selectedPool, camera, selectPool, focusPool, setMapCenter } =
    usePoolMap(origin);
  const [nearestPool] = listedPools;

  function createPin({ placeId, name, lat, lng, distanceMeters }: PoolWithDistance): MapPin {
    const distance = formatDistance(distanceMeters);
    return {
      id: placeId,
      lat,
      lng,
      caption: distance,
      accessibilityLabel: t('pools.pinLabel', { name, distance }),
    };
  }

  function showOnMap(pool: PoolWithDistance): void {
    focusPool(pool);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  const header = (
    <Stack gap="md">
      {nearestPool && !isNearby(nearestPool) && (
        <Notice
          tone="warning"
          icon={MapPinOff}
          title={t('pools.noneNearbyTitle')}
          message={t('pools.noneNearbyMessage', {
            name: nearestPool.name,
            distance: formatDistance(nearestPool.distanceMeters),
          })}
        />
      )}
      <Card padding="none">
        <View style={styles.clip}>
          <View style={{ height: mapHeight }}>
            <PoolMap
              camera={camera}
              userPosition={userPosition}
              pins={pinnedPools.map(createPin)}
              selectedPinId={selectedPool?.placeId ?? null}
              onPinPress={(pinId) => selectPool(pinnedPools.find((pool) => pool.placeId === pinId) ?? null)}
              onCenterChange={setMapCenter}
            />
          </View>
          {selectedPool && <SelectedPool pool={selectedPool} onClose={() => selectPool(null)} />}
        </View>
      </Card>
      <Text role="heading" variant="heading" style={styles.heading}>
        {heading}
      </Text>
    </Stack>
  );

  return (
    <FlatList
      ref={listRef}
      data={listedPools}
      keyExtractor={(pool) => pool.placeId}
      renderItem={({ item }) => <PoolRow pool={item} onPress={() => showOnMap(item)} />}
      ListHeaderComponent={header}
      ListFooterComponent={DataSources}
      initialNumToRender={5}
      // Android would otherwise detach the map each time that it scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', borderRadius: radii.card },
  heading: { marginTop: spacing.xs },
});
