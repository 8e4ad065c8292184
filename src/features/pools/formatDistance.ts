import { t } from 'i18next';

const wholeNumberFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

export function formatDistance(distanceMeters: number): string {
  const roundedMeters = Math.round(distanceMeters / 10) * 10;
  if (roundedMeters < 1000) return t('pools.meters', { value: roundedMeters });
  const kilometers = Math.round(distanceMeters / 100) / 10;
  return t('pools.kilometers', {
    value: kilometers < 10 ? kilometers.toFixed(1) : wholeNumberFormat.format(kilometers),
  });
}
