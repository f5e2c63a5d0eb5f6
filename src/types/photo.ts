import type { Point, Size } from './geometry';

export type PhotoKind = 'hand' | 'foot';
export type PhotoSource = 'camera' | 'library' | 'sample';

export interface Photo extends Size {
  id: string;
  kind: PhotoKind;
  source: PhotoSource;
  /** The id of the bundled sample when `source` is `sample`. */
  sampleId: string | null;
  fileName: string;
  /** The whole photo, scaled down for lists. */
  thumbnailFileName: string;
  /** ISO 8601, UTC. */
  createdAt: string;
}

export type PhotoImportErrorCode =
  'too_small' | 'too_narrow' | 'unreadable' | 'storage_full' | 'camera_unavailable';

/** A closed polygon in pixels of the photo. */
export type NailOutline = readonly Point[];

export type NailCheck =
  | { status: 'checking' }
  | { status: 'done'; outlines: readonly NailOutline[] }
  | { status: 'unavailable' };
