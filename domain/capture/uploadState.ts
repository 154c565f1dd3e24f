import type { Capture } from './capture';

/** What a capture that is not yet ready for review is waiting for. */
export type UploadState = 'failed' | 'needs_sign_in' | 'offline' | 'retrying' | 'uploading';

export function getUploadState(
  { status, error, failedAttemptCount }: Capture,
  { isOnline, isSignedIn }: { isOnline: boolean; isSignedIn: boolean },
): UploadState {
  if (status === 'failed')
    return error === 'unauthorized' && !isSignedIn ? 'needs_sign_in' : 'failed';
  if (!isSignedIn) return 'needs_sign_in';
  if (!isOnline) return 'offline';
  return failedAttemptCount > 0 ? 'retrying' : 'uploading';
}
