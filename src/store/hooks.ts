import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { AppServices } from '../services/createAppRuntime';
import type {
  Balance,
  Design,
  Draft,
  GalleryFilter,
  NailCheck,
  Photo,
  PhotoKind,
  Settings,
} from '../types';
import { useAppRuntime } from './AppRuntimeContext';
import { filterDesigns, findDesignForDraft, getBalance, getRecentPhotos } from './selectors';
import type { DesignState, EntitlementState, PhotoState, PurchaseState } from './stores';

const NO_FILTER: GalleryFilter = { kind: null, isFavoriteOnly: false };
const INITIAL_NAIL_CHECK: NailCheck = { status: 'checking' };

export function useAppServices(): AppServices {
  return useAppRuntime().services;
}

export function useDesignStore<Value>(selector: (state: DesignState) => Value): Value {
  return useStore(useAppRuntime().stores.design, selector);
}

function usePhotoStore<Value>(selector: (state: PhotoState) => Value): Value {
  return useStore(useAppRuntime().stores.photo, selector);
}

export function useEntitlementStore<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useAppRuntime().stores.entitlement, selector);
}

export function usePurchaseStore<Value>(selector: (state: PurchaseState) => Value): Value {
  return useStore(useAppRuntime().stores.purchase, selector);
}

export function useSettingsStore<Value>(selector: (state: Settings) => Value): Value {
  return useStore(useAppRuntime().stores.settings, selector);
}

export function useDraft(): Draft {
  return useStore(useAppRuntime().stores.draft);
}

export function useIsOnline(): boolean {
  return useStore(useAppRuntime().stores.network, state => state.isOnline);
}

/** Newest first, in every status. */
export function useDesigns({ kind, isFavoriteOnly }: GalleryFilter = NO_FILTER): Design[] {
  const designs = useDesignStore(state => state.designs);
  return useMemo(
    () => filterDesigns(designs, { kind, isFavoriteOnly }),
    [designs, kind, isFavoriteOnly],
  );
}

export function useDesign(designId: string): Design | undefined {
  return useDesignStore(state => state.designs.find(design => design.id === designId));
}

export function usePhoto(photoId: string | null): Photo | undefined {
  return usePhotoStore(state => (photoId === null ? undefined : state.photosById[photoId]));
}

export function useRecentPhotos(kind: PhotoKind): Photo[] {
  const photosById = usePhotoStore(state => state.photosById);
  return useMemo(() => getRecentPhotos(Object.values(photosById), kind), [photosById, kind]);
}

/** True when the draft has a photo and no design has been started from its choices. */
export function useHasUnfinishedDraft(): boolean {
  const draft = useDraft();
  return useDesignStore(
    ({ designs, loadStatus }) =>
      loadStatus === 'complete' && draft.photoId !== null && !findDesignForDraft(designs, draft),
  );
}

export function useBalance(): Balance {
  return useEntitlementStore(useShallow(state => getBalance(state.entitlement)));
}

/** Runs the free nail check for the photo, and again on reconnect if it was unavailable. */
export function useNailCheck(photoId: string | null): NailCheck {
  const { checkNails } = useAppServices().photos;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (photoId !== null) {
      checkNails(photoId);
    }
  }, [checkNails, photoId, isOnline]);

  return usePhotoStore(
    state => (photoId === null ? null : state.nailChecksByPhotoId[photoId]) ?? INITIAL_NAIL_CHECK,
  );
}
