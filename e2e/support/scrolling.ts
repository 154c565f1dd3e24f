import type { Locator, Page } from '@playwright/test';

/** Unlike `scrollIntoViewIfNeeded`, this also moves an element out from under the tab bar. */
export function scrollToTop(locator: Locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

export function scrollToHeading(page: Page, name: string) {
  return scrollToTop(page.getByRole('heading', { name, exact: true }));
}
