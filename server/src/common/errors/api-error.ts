/** The API's error codes, each with its HTTP status and the description that OpenAPI shows. */
export const API_ERRORS = {
  invalid_request: { status: 400, description: 'A field is missing or malformed.' },
  invalid_code: { status: 401, description: 'The code is wrong, expired, used or voided.' },
  unauthorized: { status: 401, description: 'The token is missing, expired or revoked.' },
  not_found: { status: 404, description: 'The route does not exist.' },
  payload_too_large: { status: 413, description: 'The body or its decoded content is too large.' },
  unreadable_media: { status: 422, description: 'The file cannot be decoded.' },
  rate_limited: { status: 429, description: 'A rate limit is reached. See Retry-After.' },
  internal_error: { status: 500, description: 'The server failed unexpectedly.' },
  mail_unavailable: { status: 503, description: 'The email could not be sent.' },
  overloaded: { status: 503, description: 'The parsing queue is full. See Retry-After.' },
  parsing_failed: { status: 503, description: 'The parser crashed or timed out.' },
  unavailable: { status: 503, description: 'The database is unreachable.' },
} as const;

export type ApiErrorCode = keyof typeof API_ERRORS;

/** An expected failure. The client receives `code` and `message`, which users may see. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }

  get status(): number {
    return API_ERRORS[this.code].status;
  }
}
