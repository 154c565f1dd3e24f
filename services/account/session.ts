import type { Credentials, Keychain } from '../../platform/storage';
import { ApiError } from '../api/apiError';
import { Store } from '../store';

export type SessionState =
  | { status: 'signed_in'; credentials: Credentials }
  | { status: 'signed_out' }
  /** The server refused the token; screens show "Sign in again". */
  | { status: 'expired' };

export class Session extends Store<SessionState> {
  constructor(
    private readonly keychain: Keychain,
    credentials: Credentials | null,
  ) {
    super(credentials ? { status: 'signed_in', credentials } : { status: 'signed_out' });
  }

  async start(credentials: Credentials): Promise<void> {
    await this.keychain.saveCredentials(credentials);
    this.setState({ status: 'signed_in', credentials });
  }

  async end(): Promise<void> {
    await this.keychain.clear();
    this.setState({ status: 'signed_out' });
  }

  /** Runs `request` with the session's token. A 401 expires the session and is rethrown. */
  async withToken<Result>(request: (token: string) => Promise<Result>): Promise<Result> {
    const state = this.getState();
    if (state.status !== 'signed_in') throw new ApiError('unauthorized');
    try {
      return await request(state.credentials.token);
    } catch (error) {
      const isCurrentTokenRefused =
        error instanceof ApiError && error.kind === 'unauthorized' && this.getState() === state;
      if (isCurrentTokenRefused) {
        this.setState({ status: 'expired' });
        await this.keychain.clear();
      }
      throw error;
    }
  }
}
