import { searchTowns, type Town } from '@domain/pools';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  EmptyState,
  ErrorState,
  listContentStyle,
  ListRow,
  ListSection,
  SkeletonList,
} from '@/design-system';
import { useTowns } from '../hooks/useTowns';

const MAX_RESULT_COUNT = 8;

interface TownResultsProps {
  query: string;
  onSelect: (town: Town) => void;
}

export function TownResults({ query, onSelect }: TownResultsProps): ReactElement {
  const { t } = useTranslation();
  const { data: towns, isError, refetch } = useTowns();

  function renderResults(): ReactElement {
    if (isError) return <ErrorState message={t('pools.townsErrorMessage')} onRetry={refetch} />;
    if (!towns) return <SkeletonList rowHeight={57} />;

    const matches = searchTowns(towns, query, MAX_RESULT_COUNT);
    if (matches.length === 0) {
      return <EmptyState isCompact title={t('pools.noTownTitle')} message={t('pools.noTownMessage')} />;
    }
    return (
      <ListSection>
        {matches.map((town) => (
          <ListRow
            key={`${town.name},${town.lat},${town.lng}`}
            icon={MapPin}
            title={town.name}
            subtitle={town.region}
            onPress={() => onSelect(town)}
          />
        ))}
      </ListSection>
    );
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listContentStyle}>
      {renderResults()}
    </ScrollView>
  );
}
