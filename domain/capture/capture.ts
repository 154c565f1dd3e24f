import { toCalendarDate, type CalendarDate } from '../../shared/dates';
import type { ItemSource } from '../inventory/item';
import type { MinorUnits } from '../money';

const MAX_UPLOAD_ATTEMPTS = 3;

/** `list` is typed or pasted text; `shopping` is the ticked part of the shopping list. */
export type CaptureKind = 'receipt' | 'voice' | 'list' | 'shopping';
export type CaptureStatus = 'queued' | 'parsing' | 'review' | 'done' | 'failed';

export type CaptureError =
  /** A timeout, no response, a 5xx status or a malformed reply. The only error that is retried. */
  | 'unavailable'
  | 'unauthorized'
  | 'rate_limited'
  | 'too_large'
  | 'unreadable'
  /** Any other 4xx status. */
  | 'rejected'
  | 'media_missing'
  | 'storage_full';

export interface CaptureMedia {
  fileName: string;
  mimeType: string;
}

/** A receipt scan, a voice log or a list, from its creation until its items are added. */
export interface Capture {
  id: string;
  kind: CaptureKind;
  status: CaptureStatus;
  media: CaptureMedia | null;
  failedAttemptCount: number;
  /** Null unless `status` is `failed`. */
  error: CaptureError | null;
  /** The spoken or typed text that the lines were parsed from. */
  transcript: string | null;
  /** The printed amount that a receipt's lines should add up to. */
  subtotal: MinorUnits | null;
  purchasedAt: CalendarDate;
  createdAt: string;
}

export const ITEM_SOURCE_BY_KIND: Record<CaptureKind, ItemSource> = {
  receipt: 'receipt',
  voice: 'voice',
  list: 'manual',
  shopping: 'manual',
};

/** A capture with `media` waits for its upload; one without is ready for review. */
export function createCapture(
  id: string,
  kind: CaptureKind,
  media: CaptureMedia | null,
  now: Date,
): Capture {
  return {
    id,
    kind,
    status: media ? 'queued' : 'review',
    media,
    failedAttemptCount: 0,
    error: null,
    transcript: null,
    subtotal: null,
    purchasedAt: toCalendarDate(now),
    createdAt: now.toISOString(),
  };
}

export function applyUploadError(capture: Capture, error: CaptureError): Capture {
  const failedAttemptCount = capture.failedAttemptCount + 1;
  return error === 'unavailable' && failedAttemptCount < MAX_UPLOAD_ATTEMPTS
    ? { ...capture, failedAttemptCount, status: 'queued' }
    : { ...capture, failedAttemptCount, status: 'failed', error };
}

/** Returns whether the lines of `capture` are printed text, to which learned corrections apply. */
export function hasPrintedLines(capture: Capture): boolean {
  return capture.kind === 'receipt' && capture.transcript === null;
}
