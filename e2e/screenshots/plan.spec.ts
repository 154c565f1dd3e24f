import type { Page } from '@playwright/test';
import { expect, SAMPLE_PANTRY, test } from '../support';
import { clickButton, finishSteps, openTab } from '../support/recipes';
import { scrollToHeading, scrollToTop } from '../support/scrolling';

const SMALL_PANTRY = SAMPLE_PANTRY.slice(0, 24);

function openMealOptions(page: Page, mealIndex = 0) {
  return page
    .getByRole('button', { name: /^Options for/ })
    .nth(mealIndex)
    .click();
}

async function waitForToastsToEnd(page: Page) {
  await expect(page.getByRole('status').first()).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
}

async function planWeek(page: Page) {
  await openTab(page, 'Plan');
  await clickButton(page, 'Plan my week');
  await waitForToastsToEnd(page);
}

function openShoppingList(page: Page) {
  return page.getByRole('radio', { name: 'Shopping list' }).click();
}

async function typeEntries(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Add to the list' }).fill(text);
  await clickButton(page, 'Add');
}

test('an empty plan and the schedule', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await openTab(page, 'Plan');
  await captureScreen('plan-empty');
  await clickButton(page, 'Choose cooking days');
  await page.getByRole('radio', { name: '30 min' }).first().click();
  await page.getByRole('switch').nth(2).click();
  await captureScreen('plan-schedule');
});

test('a planned week', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await planWeek(page);
  await captureScreen('plan-week');
  await scrollToTop(page.getByRole('button', { name: 'Clear plan' }));
  await captureScreen('plan-week-end');
  await clickButton(page, /^Still at risk/);
  await captureScreen('plan-at-risk');
  await clickButton(page, 'Close');
  await openMealOptions(page);
  await captureScreen('plan-meal-options');
  await clickButton(page, 'Swap');
  await captureScreen('plan-swap');
});

test('leftovers and an empty day', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await planWeek(page);
  await openMealOptions(page);
  await clickButton(page, /^Cook extra/);
  await captureScreen('plan-cook-extra');
  await clickButton(page, /^Tomorrow/);
  await openMealOptions(page, 2);
  await clickButton(page, 'Remove from plan');
  await waitForToastsToEnd(page);
  await scrollToHeading(page, 'Today');
  await captureScreen('plan-leftovers');
  await clickButton(page, /^Add a meal/);
  await captureScreen('plan-add-meal');
});

test('a cooked meal and an excluded one', async ({ app, page, captureScreen }) => {
  await app.open({ items: SAMPLE_PANTRY });
  await planWeek(page);
  await page
    .getByRole('button', { name: /2 servings/ })
    .first()
    .click();
  await clickButton(page, 'Add to plan');
  await captureScreen('plan-add-recipe');
  await clickButton(page, 'Close');
  await clickButton(page, 'Make Recipe');
  await finishSteps(page);
  await clickButton(page, 'Confirm');
  await waitForToastsToEnd(page);
  await openTab(page, 'Settings');
  await clickButton(page, /^Diet/);
  await page.getByRole('checkbox', { name: /^Vegan/ }).click();
  await clickButton(page, 'Done');
  await openTab(page, 'Plan');
  await captureScreen('plan-cooked-and-excluded');
});

test('the shopping list', async ({ app, page, captureScreen }) => {
  await app.open({ items: SMALL_PANTRY });
  await planWeek(page);
  await openShoppingList(page);
  await captureScreen('shopping-empty');
  await typeEntries(page, '0 apples');
  await captureScreen('shopping-error');
  await typeEntries(page, '6 apples, lemons, coffee, 2 L milk');
  await clickButton(page, 'Add them');
  await waitForToastsToEnd(page);
  await captureScreen('shopping');
  await page.getByRole('checkbox', { name: /^Apples/ }).click();
  await page.getByRole('checkbox', { name: /^Milk/ }).click();
  await scrollToHeading(page, 'Bought');
  await captureScreen('shopping-bought');
});

test('the week in large text', async ({ app, device, page, captureScreen }) => {
  await device.setControls({ hasLargeText: true });
  await app.open({ items: SMALL_PANTRY });
  await planWeek(page);
  await captureScreen('plan-large-text');
  await scrollToHeading(page, 'Today');
  await captureScreen('plan-meals-large-text');
  await openMealOptions(page);
  await captureScreen('plan-meal-options-large-text');
});

test('the schedule and a long name in large text', async ({ app, device, page, captureScreen }) => {
  await device.setControls({ hasLargeText: true });
  await app.open();
  await openTab(page, 'Plan');
  await clickButton(page, 'Cooking schedule');
  await captureScreen('plan-schedule-large-text');
  await clickButton(page, 'Go back');
  await openShoppingList(page);
  await typeEntries(page, '1 kg Grandmother’s extraordinarily fragrant heirloom tomatoes');
  await scrollToHeading(page, 'Other');
  await captureScreen('shopping-large-text');
});
