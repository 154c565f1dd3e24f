import type { Capture, CaptureError } from '../../domain/capture/capture';
import { toMinorUnits } from '../../domain/money';
import type { ParsedLine } from '../../shared/parsedLine';
import { ApiError } from '../api/apiError';
import type { AppServices } from '../appServices';

export type UploadOutcome =
  | { status: 'parsed'; capture: Capture; lines: ParsedLine[] }
  | { status: 'failed'; error: CaptureError }
  | { status: 'cancelled' };

type Services = Pick<AppServices, 'device' | 'parsing' | 'session'>;

/** Makes one attempt to parse the media of `capture`. Writes nothing and never rejects. */
export async function uploadCapture(
  services: Services,
  capture: Capture,
  signal: AbortSignal,
): Promise<UploadOutcome> {
  try {
    const outcome = await requestParsing(services, capture, signal);
    return signal.aborted ? { status: 'cancelled' } : outcome;
  } catch (cause) {
    const error = toCaptureError(cause);
    // A 401 ends the session, which aborts `signal` before the rejection arrives here.
    const isRefused = error === 'unauthorized' && services.session.getState().status === 'expired';
    return signal.aborted && !isRefused ? { status: 'cancelled' } : { status: 'failed', error };
  }
}

async function requestParsing(
  { device, parsing, session }: Services,
  capture: Capture,
  signal: AbortSignal,
): Promise<UploadOutcome> {
  const { kind, media } = capture;
  const fieldName = kind === 'receipt' ? 'image' : 'audio';
  const body =
    media && (await device.mediaFiles.createUploadBody(fieldName, media.fileName, media.mimeType));
  if (!body) return { status: 'failed', error: 'media_missing' };
  // "Use by Friday" counts from the day of the recording, however long it was queued.
  body.append('today', capture.purchasedAt);

  if (kind === 'voice') {
    body.append('region', device.localization.getLocale().region);
    const { transcript, lines } = await session.withToken(token =>
      parsing.parseRecording({ body, token, signal }),
    );
    return { status: 'parsed', capture: { ...capture, transcript }, lines };
  }

  const { lines, subtotal, purchasedAt } = await session.withToken(token =>
    parsing.parseReceipt({ body, token, signal }),
  );
  return {
    status: 'parsed',
    capture: {
      ...capture,
      subtotal: subtotal === null ? null : toMinorUnits(subtotal),
      purchasedAt:
        purchasedAt !== null && purchasedAt < capture.purchasedAt
          ? purchasedAt
          : capture.purchasedAt,
    },
    lines,
  };
}

function toCaptureError(error: unknown): CaptureError {
  if (!(error instanceof ApiError)) return 'unavailable';
  if (error.kind === 'unauthorized') return 'unauthorized';
  if (error.kind !== 'rejected') return 'unavailable';
  if (error.status === 413) return 'too_large';
  if (error.status === 429) return 'rate_limited';
  return error.code === 'unreadable_media' ? 'unreadable' : 'rejected';
}
