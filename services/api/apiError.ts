import { isAxiosError, isCancel } from 'axios';

export type ApiErrorKind =
  | 'cancelled'
  | 'timeout'
  /** No response arrived. */
  | 'unreachable'
  /** Status 401. */
  | 'unauthorized'
  /** Any other 4xx status. */
  | 'rejected'
  /** A 5xx status. */
  | 'server'
  /** A 2xx status whose body is not the documented one, such as a captive portal's page. */
  | 'malformed';

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly kind: ApiErrorKind,
    readonly status: number | null = null,
    /** The `code` of the server's error body; null if the body is not the server's. */
    readonly code: string | null = null,
  ) {
    super(`API request failed: kind=${kind}, status=${String(status)}, code=${String(code)}`);
  }
}

/** Converts what axios throws. The result holds no request data, so it is safe to log. */
export function toApiError(error: unknown): ApiError {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError<{ code?: unknown } | null>(error)) return new ApiError('unreachable');
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');

  const { status, data } = error.response;
  return new ApiError(
    getStatusKind(status),
    status,
    typeof data?.code === 'string' ? data.code : null,
  );
}

function getStatusKind(status: number): ApiErrorKind {
  if (status === 401) return 'unauthorized';
  return status >= 400 && status < 500 ? 'rejected' : 'server';
}
