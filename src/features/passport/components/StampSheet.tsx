import { Badge, Button, ProgressBar, Sheet, spacing, Stack, Text } from '@/design-system';
import { useAppNavigation } from '@/features/routes';
import type { Stamp } from '@domain/catalog';
import { getStampBeadKey } from '@domain/stamps';
import { format } from 'date-fns/format';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeStampRule } from '../describeStampRule';
import { StampBadge } from './StampBadge';

interface StampSheetProps {
  stamp: Stamp;
  unlockedAt: number | undefined;
  adventureCount: number;
  onClose: () => void;
}

export function StampSheet({ stamp, unlockedAt, adventureCount, onClose }: StampSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLocked = unlockedAt === undefined;

  function openNextStep(): void {
    const beadKey = getStampBeadKey(stamp);
    onClose();
    if (beadKey) navigation.navigate('BeadLessons', { beadKey });
    else if (stamp.rule === 'adventuresCount') navigation.navigate('AdventureForm');
    else navigation.navigate('FinalTest');
  }

  return (
    <Sheet isVisible title={stamp.title} onClose={onClose}>
      <Stack gap="md" align="center" style={styles.summary}>
        <StampBadge stamp={stamp} isLocked={isLocked} size={132} />
        {isLocked ? (
          <Badge tone="neutral" icon={Lock} label={t('passport.stamps.locked')} />
        ) : (
          <Badge
            tone="success"
            icon={Check}
            label={t('passport.stamps.unlockedOn', { date: format(unlockedAt, 'd MMMM yyyy') })}
          />
        )}
        <Text variant="subheading" align="center">
          {describeStampRule(t, stamp)}
        </Text>
        {isLocked && stamp.rule === 'adventuresCount' && (
          <Stack gap="sm" style={styles.progress}>
            <ProgressBar progress={adventureCount / stamp.threshold} />
            <Text variant="small" color="textSecondary" align="center">
              {t('passport.stamps.adventureProgress', { adventureCount, threshold: stamp.threshold })}
            </Text>
          </Stack>
        )}
      </Stack>
      {isLocked && <Button label={t(`passport.stamps.actions.${stamp.rule}`)} onPress={openNextStep} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  progress: { width: 200 },
});
