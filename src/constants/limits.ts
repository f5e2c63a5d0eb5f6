export const MIN_PHOTO_SHORT_SIDE = 512;
export const MAX_PHOTO_LONG_SIDE = 1536;
export const MAX_BRIEF_LENGTH = 280;
export const GENERATION_TIMEOUT_MS = 60_000;
export const REQUEST_TIMEOUT_MS = 15_000;
export const MAX_RECENT_PHOTO_COUNT = 8;
