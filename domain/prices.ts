import type { Price } from './catalog';

const MONTHS_PER_YEAR = 12;

/** Uses the device's locale unless `locale` is given, and omits the decimals of a whole amount. */
export function formatPrice({ amount, currency }: Price, locale?: string): string {
  const fractionDigits = Number.isInteger(amount)
    ? { minimumFractionDigits: 0, maximumFractionDigits: 0 }
    : {};
  return new Intl.NumberFormat(locale, { style: 'currency', currency, ...fractionDigits }).format(amount);
}

export function getPricePerMonth(yearlyPrice: Price): Price {
  return { ...yearlyPrice, amount: yearlyPrice.amount / MONTHS_PER_YEAR };
}

/** Rounds down, so that the saving is never overstated. Returns 0 when there is none to compare. */
export function getYearlySavingPercent(yearlyPrice: Price, monthlyPrice: Price): number {
  if (yearlyPrice.currency !== monthlyPrice.currency || monthlyPrice.amount <= 0) return 0;
  const twelveMonthAmount = monthlyPrice.amount * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (twelveMonthAmount - yearlyPrice.amount)) / twelveMonthAmount));
}
