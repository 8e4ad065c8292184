import type { Town } from '@domain/pools';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { IconButton, Row, sizes, spacing, Stack, TextField } from '@/design-system';
import { useSetting, type Setting } from '@/services/store';
import { useDeviceLocation } from '../hooks/useDeviceLocation';
import { LocationPrompt } from './LocationPrompt';
import { NearestPools } from './NearestPools';
import { TownResults } from './TownResults';

const lastTownSetting: Setting<Town | null> = { name: 'lastPoolTown', defaultValue: null };

export function PoolMapPane(): ReactElement {
  const { t } = useTranslation();
  const location = useDeviceLocation();
  const [query, setQuery] = useState('');
  const [chosenTown, setChosenTown] = useState<Town | null>(null);
  const [lastTown, setLastTown] = useSetting(lastTownSetting);
  const [recenterCount, setRecenterCount] = useState(0);

  const town = chosenTown ?? (location.problem ? lastTown : null);
  const origin = town ?? location.position;

  function chooseTown(newTown: Town): void {
    Keyboard.dismiss();
    setChosenTown(newTown);
    setLastTown(newTown);
    setQuery('');
  }

  async function centerOnDevice(): Promise<void> {
    setChosenTown(null);
    setRecenterCount(recenterCount + 1);
    await location.retryLocation();
  }

  function renderBody(): ReactElement {
    if (query.trim()) return <TownResults query={query} onSelect={chooseTown} />;
    if (!origin) return <LocationPrompt problem={location.problem} onRetry={location.retryLocation} />;
    return (
      <NearestPools
        key={`${origin.lat},${origin.lng},${recenterCount}`}
        origin={origin}
        heading={town ? t('pools.nearTown', { town: town.name }) : t('pools.nearYou')}
        userPosition={location.position}
      />
    );
  }

  return (
    <Stack flex={1}>
      <Row gap="sm" style={styles.searchBar}>
        <Stack flex={1}>
          <TextField
            isLabelHidden
            label={t('pools.searchLabel')}
            placeholder={t('pools.searchLabel')}
            icon={Search}
            value={query}
            onChangeText={setQuery}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="search"
          />
        </Stack>
        {query ? (
          <IconButton
            icon={X}
            size={sizes.button}
            label={t('pools.clearSearch')}
            onPress={() => setQuery('')}
          />
        ) : (
          <IconButton
            icon={LocateFixed}
            size={sizes.button}
            color="primary"
            label={t('pools.useMyLocation')}
            onPress={centerOnDevice}
          />
        )}
      </Row>
      {renderBody()}
    </Stack>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: sizes.screenPadding, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
