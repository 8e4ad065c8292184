import { findCurrentBead, type BeadKey } from '@domain/beads';
import type { Progress } from '@domain/progress';
import { findBeadStamp } from '@domain/stamps';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bead, Card, createThemedStyles, IconTile, Row, spacing, Stack, Stamp, Text } from '@/design-system';
import { useCatalog } from '@/features/catalog';

interface RewardsCardProps {
  beadKey: BeadKey;
  progress: Progress;
}

export function RewardsCard({ beadKey, progress }: RewardsCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const stamp = findBeadStamp(useCatalog().stamps, beadKey);
  const nextBeadKey = findCurrentBead(progress.beads);

  return (
    <Card padding="md" gap="sm" style={styles.card}>
      {stamp && (
        <>
          <RewardRow
            caption={t('beads.earned.newStamp')}
            title={stamp.title}
            symbol={<Stamp beadKey={beadKey} size={48} />}
          />
          <View style={styles.divider} />
        </>
      )}
      {nextBeadKey ? (
        <RewardRow
          caption={t('beads.earned.nextBead')}
          title={t(`beads.names.${nextBeadKey}`)}
          symbol={<Bead beadKey={nextBeadKey} state="inProgress" size={40} progress={0.4} />}
        />
      ) : (
        <RewardRow
          caption={t('beads.earned.chainComplete')}
          title={t('beads.earned.chainCompleteMessage')}
          symbol={<IconTile icon={Award} tone="warning" isRound />}
        />
      )}
    </Card>
  );
}

function RewardRow({
  caption,
  title,
  symbol,
}: {
  caption: string;
  title: string;
  symbol: ReactNode;
}): ReactElement {
  const styles = useStyles();

  return (
    <Row gap="md" accessible>
      <View style={styles.symbol}>{symbol}</View>
      <Stack flex={1}>
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
        <Text variant="subheading">{title}</Text>
      </Stack>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: spacing.lg },
  symbol: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  divider: { height: 1, backgroundColor: colors.border },
}));
