export const PRODUCT_IDS = [
  'lunula.weekly',
  'lunula.monthly',
  'lunula.yearly',
  'lunula.pack10',
] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export const PACK_PRODUCT_ID: ProductId = 'lunula.pack10';

export interface Product {
  id: ProductId;
  /** The store's localised price, such as "£4.99". */
  displayPrice: string;
  /** The same price in major units, for comparing plans. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}
