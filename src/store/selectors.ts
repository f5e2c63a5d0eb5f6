import { MAX_RECENT_PHOTO_COUNT } from '../constants/limits';
import type {
  Balance,
  Design,
  DesignOptions,
  Draft,
  Entitlement,
  GalleryFilter,
  Photo,
  PhotoKind,
} from '../types';

/** Returns null until the colour, shape and length are chosen. */
export function getDraftOptions({ colorId, shape, length, style }: Draft): DesignOptions | null {
  return colorId && shape && length ? { colorId, shape, length, style } : null;
}

export function findDesignForDraft(designs: readonly Design[], draft: Draft): Design | undefined {
  return designs.find(
    design =>
      design.photoId === draft.photoId &&
      design.colorId === draft.colorId &&
      design.shape === draft.shape &&
      design.length === draft.length &&
      design.style === draft.style,
  );
}

export function filterDesigns(designs: readonly Design[], filter: GalleryFilter): Design[] {
  return designs.filter(
    design =>
      (filter.kind === null || design.kind === filter.kind) &&
      (!filter.isFavoriteOnly || design.isFavorite),
  );
}

export function getRecentPhotos(photos: readonly Photo[], kind: PhotoKind): Photo[] {
  return photos
    .filter(photo => photo.kind === kind && photo.source !== 'sample')
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
    .slice(0, MAX_RECENT_PHOTO_COUNT);
}

export function getBalance(entitlement: Entitlement | null): Balance {
  const planRemaining = entitlement ? Math.max(0, entitlement.planLimit - entitlement.planUsed) : 0;
  const packCredits = entitlement?.packCredits ?? 0;
  return { planRemaining, packCredits, total: planRemaining + packCredits };
}
