import type { StampUnlocks } from '@domain/stamps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, ListRow } from '@/design-system';
import { useCatalog } from '@/features/catalog';
import { StampBadge } from '@/features/passport';
import { useAppNavigation } from '@/features/routes';

export function LatestStampCard({ unlocks }: { unlocks: StampUnlocks }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const latestStamp = useCatalog()
    .stamps.filter((stamp) => stamp.id in unlocks)
    .sort((first, second) => (unlocks[first.id] ?? 0) - (unlocks[second.id] ?? 0))
    .pop();
  if (!latestStamp) return null;

  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        leading={<StampBadge stamp={latestStamp} size={52} />}
        title={latestStamp.title}
        subtitle={t('home.latestStamp')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Passport' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 9 } });
