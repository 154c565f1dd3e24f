import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type CDPSession, type Page } from '@playwright/test';

export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};
export const LARGE_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const EXTRA_LARGE_PHONE: Phone = {
  viewport: { width: 430, height: 932 },
  insets: { top: 59, bottom: 34 },
};

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** A phone scrolls by touch or screen reader, without a keyboard focus on the scroll view. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];
const MAX_SCREENSHOT_ATTEMPTS = 5;
const SETTLE_INTERVAL_MILLISECONDS = 150;

/** An inset override lasts only as long as its session, so each page keeps one. */
const cdpSessions = new WeakMap<Page, CDPSession>();

export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

/** Returns the first screenshot that equals the one before it, or the last of an endless animation. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let previousScreenshot = await page.screenshot();
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MILLISECONDS);
    const screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) break;
    previousScreenshot = screenshot;
  }
  return previousScreenshot;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary ?? ''}\n${node.html}`),
  );
}

/** Leaves the page in the light theme on the last of `phones`. */
export async function captureScreen(
  page: Page,
  name: string,
  phones = [SMALL_PHONE, LARGE_PHONE],
): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const phone of phones) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      const fileName = `${name}-${colorScheme}-${phone.viewport.width}.png`;
      await writeFile(path.join(OUTPUT_DIRECTORY, fileName), await takeSettledScreenshot(page));
      expect
        .soft(await findAccessibilityViolations(page), `axe violations in ${fileName}`)
        .toEqual([]);
    }
  }
}
