import { formatPrice, getPricePerMonth, getYearlySavingPercent } from '@domain/prices';

const inEuros = (amount: number) => ({ amount, currency: 'EUR' });

test.each([
  [9.99, 'en-GB', '€9.99'],
  [79, 'en-GB', '€79'],
  [9.5, 'de-DE', '9,50\u00a0€'],
])('formats %d for %s', (amount, locale, expectedText) => {
  expect(formatPrice(inEuros(amount), locale)).toBe(expectedText);
});

test('spreads a yearly price over twelve months', () => {
  expect(formatPrice(getPricePerMonth(inEuros(79)), 'en-GB')).toBe('€6.58');
});

test('rounds the yearly saving down', () => {
  expect(getYearlySavingPercent(inEuros(79.3), inEuros(10))).toBe(33);
});

test('reports no saving when the year costs more than twelve months', () => {
  expect(getYearlySavingPercent(inEuros(130), inEuros(10))).toBe(0);
});

test('reports no saving between currencies', () => {
  expect(getYearlySavingPercent(inEuros(60), { amount: 10, currency: 'GBP' })).toBe(0);
});
