import { expect, type Page } from '@playwright/test';
import { fetchLatestSignInCode } from '../../dev/inbox';
import { API_PATH } from '../../dev/paths.mts';
import type { Credentials } from '../../platform/storage';

/** An email address that no other test uses, and its mail in the local inbox. */
export class Account {
  private lastReadCode: string | undefined;

  constructor(
    private readonly page: Page,
    readonly email: string,
  ) {}

  /** Waits for a code that this method has not returned before. */
  async readCode(): Promise<string> {
    let code = '';
    await expect(async () => {
      code = (await fetchLatestSignInCode(this.page.url(), this.email))?.code ?? '';
      expect(code, `a code mailed to ${this.email}`).not.toBe('');
      expect(code, `a new code mailed to ${this.email}`).not.toBe(this.lastReadCode);
    }).toPass({ timeout: 15_000 });
    this.lastReadCode = code;
    return code;
  }

  /** Signs in through the server's API, without the app's screens. */
  async createSession(): Promise<Credentials> {
    await this.postJson('/auth/code', { email: this.email });
    const response = await this.postJson('/auth/verify', {
      email: this.email,
      code: await this.readCode(),
    });
    const { uid, token } = (await response.json()) as Credentials;
    return { uid, token };
  }

  private postJson(route: string, data: object) {
    return this.page.request.post(API_PATH + route, { data, failOnStatusCode: true });
  }
}
