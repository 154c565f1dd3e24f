import type { Capture, CaptureError, CaptureKind } from '../../domain/capture/capture';
import type { UploadState } from '../../domain/capture/uploadState';

export const CAPTURE_NOUNS: Record<CaptureKind, string> = {
  receipt: 'receipt',
  voice: 'recording',
  list: 'list',
  shopping: 'shopping',
};

export function getNoItemsTitle({ kind }: Capture): string {
  return kind === 'voice' ? 'We heard no food' : 'No items found';
}

/** Returns a headline and an explanation for a capture that is not yet ready for review. */
export function describeUpload(
  capture: Capture,
  state: UploadState,
): { title: string; message: string } {
  const noun = CAPTURE_NOUNS[capture.kind];
  switch (state) {
    case 'uploading':
      return {
        title: capture.kind === 'voice' ? 'Listening to your list' : 'Reading your receipt',
        message: 'This takes a few seconds. You can leave, and it will wait in your inventory.',
      };
    case 'retrying':
      return {
        title: 'Still trying',
        message: `The connection is slow or we’re busy. Your ${noun} is safe on this phone.`,
      };
    case 'offline':
      return {
        title: 'Waiting for connection',
        message: `Your ${noun} is saved. We’ll read it as soon as you’re back online.`,
      };
    case 'needs_sign_in':
      return {
        title: 'Sign in again',
        message: `Your ${noun} is saved. Sign in so that we can read it.`,
      };
    case 'failed':
      return {
        title: `We couldn’t read this ${noun}`,
        message: describeError(capture.error ?? 'rejected', noun),
      };
  }
}

function describeError(error: CaptureError, noun: string): string {
  const messages: Record<CaptureError, string> = {
    unavailable: `We tried three times and got no answer. Your ${noun} is still saved.`,
    unauthorized: 'You were signed out at the time. Now that you’re back, try it again.',
    rate_limited: 'You’ve sent a lot in the past hour. Try again a little later.',
    too_large: 'It’s too large to send. Start again, or enter the items yourself.',
    unreadable: 'The file is damaged, or in a format we can’t open. Start again with a new one.',
    rejected: 'It was turned away, perhaps by the network you’re on. Try again on another.',
    media_missing: 'It’s no longer on this phone. Start again, or enter the items yourself.',
    storage_full: 'Your phone has no room to save the items. Free some space and try again.',
  };
  return messages[error];
}
