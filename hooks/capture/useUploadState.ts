import type { Capture } from '../../domain/capture/capture';
import { getUploadState, type UploadState } from '../../domain/capture/uploadState';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useSession';

export function useUploadState(capture: Capture): UploadState {
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signed_in';
  return getUploadState(capture, { isOnline, isSignedIn });
}
