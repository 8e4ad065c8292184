import type { Stamp } from '@domain/catalog';
import { getStampBeadKey } from '@domain/stamps';
import type { TFunction } from 'i18next';

export function describeStampRule(t: TFunction, stamp: Stamp): string {
  const beadKey = getStampBeadKey(stamp);
  if (beadKey) return t('passport.stamps.rules.beadEarned', { bead: t(`beads.names.${beadKey}`) });
  return stamp.rule === 'adventuresCount'
    ? t('passport.stamps.rules.adventuresCount', { count: stamp.threshold })
    : t('passport.stamps.rules.testPassed');
}
