import { ApiError } from '../../services/api/apiError';

export function hasErrorCode(error: Error | null, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Says why a call to the server failed, in the user's words. */
export function describeRequestFailure(error: Error, isOnline: boolean): string {
  if (!(error instanceof ApiError)) return 'Something went wrong on this phone.';
  if (error.status === 429) return 'That’s too many tries for now. Please come back later.';
  if (error.code === 'mail_unavailable') return 'We couldn’t send the email just now.';
  if (!isOnline && error.status === null) return 'You’re offline. Reconnect, then try again.';
  switch (error.kind) {
    case 'timeout':
      return 'Stillgood took too long to answer.';
    case 'unreachable':
    case 'malformed':
      return 'We couldn’t reach Stillgood. Check your connection.';
    default:
      return 'Stillgood is having trouble just now.';
  }
}

export function describeDeletionFailure(error: Error, isOnline: boolean): string | null {
  if (!(error instanceof ApiError)) {
    return 'Some data is still on this phone. Check its free space and try again.';
  }
  // The dialog's own message explains an expired session.
  if (error.kind === 'unauthorized') return null;
  return `${describeRequestFailure(error, isOnline)} Your account may still exist, so we’ve kept your data.`;
}
