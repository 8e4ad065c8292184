import { BEAD_KEYS, type BeadKey } from '@domain/beads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bead, Row, Text } from '@/design-system';

export function EarnedBeads({ beadKeys }: { beadKeys: BeadKey[] }): ReactElement {
  const { t } = useTranslation();
  const beadCount = t('coaching.staff.beadCount', { count: beadKeys.length, total: BEAD_KEYS.length });
  const beadNames = beadKeys.map((key) => t(`beads.names.${key}`));

  return (
    <Row
      gap="sm"
      wrap
      justify="center"
      role="img"
      accessible
      aria-label={[beadCount, ...beadNames].join(', ')}
    >
      <Row gap="xs">
        {BEAD_KEYS.map((key) => (
          <Bead
            key={key}
            beadKey={key}
            size={26}
            hasCheckBadge={false}
            state={beadKeys.includes(key) ? 'earned' : 'empty'}
          />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary">
        {beadCount}
      </Text>
    </Row>
  );
}
