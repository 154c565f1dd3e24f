import type { Page } from '@playwright/test';
import { SETUP_PATH } from '../../dev/paths.mts';
import type { SampleItem } from '../../dev/samples/pantry';
import { HAS_LAUNCHED_FLAG } from '../../services/account/restoreSession';
import { ONBOARDING_COMPLETED_FLAG } from '../../services/onboarding';
import type { Account } from './Account';

/** Without HAS_LAUNCHED_FLAG the app clears the keychain, as it does after an install. */
const RETURNING_USER_FLAGS = [ONBOARDING_COMPLETED_FLAG, HAS_LAUNCHED_FLAG];
const LAUNCH_TIMEOUT_MILLISECONDS = 60_000;

interface OpenOptions {
  /** Added to the inventory before launch. */
  items?: SampleItem[];
  /** Launches with a session for the test's `account`. */
  isSignedIn?: boolean;
}

export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly account: Account,
  ) {}

  /** Launches the app past onboarding. Data from an earlier launch in the same test is kept. */
  async open({ items, isSignedIn = false }: OpenOptions = {}): Promise<void> {
    const { page } = this;
    if (!page.url().endsWith(SETUP_PATH)) await page.goto(SETUP_PATH);
    for (const flag of RETURNING_USER_FLAGS) {
      await page.evaluate(key => window.automation.flags.set(key, 'true'), flag);
    }
    if (items) await page.evaluate(seed => window.automation.seedItems(seed), items);
    if (isSignedIn) {
      const credentials = await this.account.createSession();
      await page.evaluate(
        session => window.automation.keychain.saveCredentials(session),
        credentials,
      );
    }
    await this.launch();
  }

  /** Launches the app with storage as it is: a fresh install at first, and a restart afterwards. */
  async launch(): Promise<void> {
    const { page } = this;
    // Without this, an error at launch would be reported only after the timeout.
    const pageError = new Promise((_resolve, reject) => page.once('pageerror', reject));
    const launch = page
      .goto('/')
      .then(() => page.locator('html.launched').waitFor({ timeout: LAUNCH_TIMEOUT_MILLISECONDS }));
    await Promise.race([launch, pageError]);
  }
}
