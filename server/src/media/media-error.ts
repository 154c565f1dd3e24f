/** An upload that cannot be parsed. The API answers it with a 4xx whose message is `message`. */
export class MediaError extends Error {
  override readonly name = 'MediaError';

  constructor(
    readonly reason: 'unreadable' | 'too_large',
    message: string,
  ) {
    super(message);
  }
}
