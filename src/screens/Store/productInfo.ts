import type { Product, ProductId } from '../../types';

const MONTHS_PER_YEAR = 12;

/** Each product's key in the translations, which for a plan is also its `Plan` value. */
export const PRODUCT_KEYS = {
  'lunula.weekly': 'weekly',
  'lunula.monthly': 'monthly',
  'lunula.yearly': 'yearly',
  'lunula.pack10': 'pack',
} as const satisfies Record<ProductId, string>;

/** What a year costs less on the yearly plan than on the monthly, in whole percent, or 0. */
export function getYearlySavingPercent(products: readonly Product[]): number {
  const monthly = products.find(({ id }) => id === 'lunula.monthly');
  const yearly = products.find(({ id }) => id === 'lunula.yearly');
  if (!monthly || !yearly) {
    return 0;
  }
  return Math.max(0, Math.floor(100 * (1 - yearly.price / (monthly.price * MONTHS_PER_YEAR))));
}
