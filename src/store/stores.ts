import { createStore } from 'zustand';

import type {
  Design,
  Draft,
  Entitlement,
  NailCheck,
  Photo,
  Product,
  ProductId,
  Settings,
} from '../types';

export interface DesignState {
  /** `partial` means that the newest page is in `designs` and the rest is being read. */
  loadStatus: 'loading' | 'partial' | 'complete' | 'failed';
  /** Newest first. */
  designs: readonly Design[];
}

export interface PhotoState {
  photosById: Readonly<Record<string, Photo>>;
  nailChecksByPhotoId: Readonly<Record<string, NailCheck>>;
}

export interface EntitlementState {
  /** Null until the server has answered once on this installation. */
  entitlement: Entitlement | null;
  isCacheLoaded: boolean;
  hasSyncFailed: boolean;
}

export interface PurchaseState {
  products: readonly Product[];
  productsStatus: 'loading' | 'loaded' | 'failed';
  purchasingProductId: ProductId | null;
  isRestoring: boolean;
  /** Purchases that await payment or approval in the store. */
  pendingProductIds: readonly ProductId[];
  /** A paid purchase has not reached the server yet. */
  hasUnrecordedPurchase: boolean;
}

export interface NetworkState {
  isOnline: boolean;
}

export const EMPTY_DRAFT: Draft = {
  photoId: null,
  colorId: null,
  shape: null,
  length: null,
  style: 'plain',
};

export type Stores = ReturnType<typeof createStores>;

/** Stores hold state only. Services change it, and screens read it through hooks. */
export function createStores() {
  return {
    design: createStore<DesignState>(() => ({ loadStatus: 'loading', designs: [] })),
    photo: createStore<PhotoState>(() => ({ photosById: {}, nailChecksByPhotoId: {} })),
    draft: createStore<Draft>(() => EMPTY_DRAFT),
    entitlement: createStore<EntitlementState>(() => ({
      entitlement: null,
      isCacheLoaded: false,
      hasSyncFailed: false,
    })),
    purchase: createStore<PurchaseState>(() => ({
      products: [],
      productsStatus: 'loading',
      purchasingProductId: null,
      isRestoring: false,
      pendingProductIds: [],
      hasUnrecordedPurchase: false,
    })),
    settings: createStore<Settings>(() => ({ isHapticsEnabled: true })),
    network: createStore<NetworkState>(() => ({ isOnline: true })),
  };
}
