import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState, listContentStyle, radii, Skeleton, SkeletonList } from '@/design-system';
import type { LocationProblem } from '../hooks/useDeviceLocation';
import { useMapHeight } from '../hooks/useMapHeight';

interface LocationPromptProps {
  problem: LocationProblem | null;
  onRetry: () => unknown;
}

/** Fills the pane until there is a position or a town. */
export function LocationPrompt({ problem, onRetry }: LocationPromptProps): ReactElement {
  const { t } = useTranslation();
  const mapHeight = useMapHeight();

  if (!problem) {
    return (
      <View role="progressbar" accessible aria-busy aria-label={t('common.loading')} style={listContentStyle}>
        <Skeleton height={mapHeight} radius={radii.card} />
        <SkeletonList rowCount={2} />
      </View>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={listContentStyle}>
      <EmptyState
        isCompact
        title={t(`pools.${problem}.title`)}
        message={t(`pools.${problem}.message`)}
        action={{
          label: t(`pools.${problem}.action`),
          icon: LocateFixed,
          variant: 'tonal',
          onPress: onRetry,
        }}
      />
    </ScrollView>
  );
}
