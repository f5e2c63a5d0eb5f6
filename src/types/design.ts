import type { CreditSource } from './entitlement';
import type { Rectangle } from './geometry';
import type { PhotoKind } from './photo';

export const NAIL_SHAPES = ['almond', 'oval', 'squoval', 'coffin', 'stiletto'] as const;
export const NAIL_LENGTHS = ['short', 'medium', 'long', 'xlong'] as const;
export const NAIL_STYLES = [
  'plain',
  'french',
  'micro_french',
  'chrome_glazed',
  'jelly',
  'milky',
  'aura',
  'cat_eye',
  'ombre',
] as const;

export type NailShape = (typeof NAIL_SHAPES)[number];
export type NailLength = (typeof NAIL_LENGTHS)[number];
export type NailStyle = (typeof NAIL_STYLES)[number];

export interface DesignOptions {
  colorId: string;
  shape: NailShape;
  length: NailLength;
  style: NailStyle;
}

export type DesignStatus = 'generating' | 'done' | 'failed';

export type DesignErrorCode =
  | 'no_nails'
  | 'refused'
  | 'invalid_photo'
  | 'missing_photo'
  | 'timeout'
  | 'cancelled'
  | 'interrupted'
  | 'network'
  | 'server'
  | 'storage_full';

export interface DesignResult {
  fileName: string;
  /** A small, usually square crop around `nailBounds`. Equals `fileName` until it is written. */
  thumbnailFileName: string;
  nailCount: number;
  /** In pixels of the result, which has the size of the design's photo. */
  nailBounds: Rectangle;
}

export interface Design extends DesignOptions {
  id: string;
  photoId: string;
  kind: PhotoKind;
  status: DesignStatus;
  /** Set when `status` is `done`. */
  result: DesignResult | null;
  /** Set when `status` is `failed`. */
  errorCode: DesignErrorCode | null;
  /** True from a failure until the server confirms that the credit was returned. */
  isRefundPending: boolean;
  isFavorite: boolean;
  /** The user's edited brief, or null until they edit the generated one. */
  briefText: string | null;
  creditSource: CreditSource | null;
  /** ISO 8601, UTC. */
  createdAt: string;
}

export interface GalleryFilter {
  kind: PhotoKind | null;
  isFavoriteOnly: boolean;
}

/** The choices made so far in the design builder. */
export interface Draft {
  photoId: string | null;
  colorId: string | null;
  shape: NailShape | null;
  length: NailLength | null;
  style: NailStyle;
}
