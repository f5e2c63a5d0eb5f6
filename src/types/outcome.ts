import type { Photo, PhotoImportErrorCode } from './photo';

export type PhotoImportOutcome =
  | { status: 'imported'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'failed'; errorCode: PhotoImportErrorCode };

export type StartOutcome =
  /** The design has left the builder. It may already be done or failed. */
  | { status: 'started'; designId: string }
  /** The same photo and options were rendered before, so nothing was charged. */
  | { status: 'existing'; designId: string }
  | { status: 'no_credits' | 'offline' | 'unreachable' | 'storage_full' | 'failed' | 'ignored' };

export type DeleteOutcome =
  | 'deleted'
  /** The failed design had been paid for. It was fetched and kept. */
  | 'recovered'
  /** The server must first confirm the design's refund, or deliver its paid image. */
  | 'unreachable'
  | 'failed';

export type SaveOutcome = 'saved' | 'denied' | 'storage_full' | 'missing_file' | 'failed';

export type ShareOutcome = 'shared' | 'cancelled' | 'storage_full' | 'missing_file' | 'failed';

export type PurchaseOutcome =
  | 'purchased'
  /** The plan changes at the next renewal. */
  | 'deferred'
  /** The store awaits payment or approval. */
  | 'pending'
  | 'cancelled'
  /** Paid, but the server was not reached. The app keeps posting the receipt. */
  | 'unrecorded'
  /** Paid, but the server refused the receipt. */
  | 'rejected'
  | 'offline'
  | 'unreachable'
  | 'not_allowed'
  | 'already_owned'
  | 'failed'
  | 'ignored';

export type RestoreOutcome = 'restored' | 'nothing' | 'offline' | 'failed' | 'ignored';

export type SupportOutcome = 'sent' | 'invalid' | 'rate_limited' | 'offline' | 'failed';
