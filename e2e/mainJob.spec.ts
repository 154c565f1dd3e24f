import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { clickButton, finishSteps, getRecipeCards, openTab } from './support/recipes';
import { signIn } from './support/signIn';

const PARSING_TIMEOUT = { timeout: 60_000 };
const RECIPE_TITLE = 'Scrambled eggs with spinach';

function getItemRow(page: Page, name: string, amount: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, ${amount}, `) });
}

/** The recipe uses 120 g of 200 g of spinach at $2.98, and 4 of 12 eggs at $3.24. */
async function expectMealRecorded(page: Page) {
  await openTab(page, 'Inventory');
  await expect(getItemRow(page, 'Baby spinach', '80 g')).toBeVisible();
  await expect(getItemRow(page, 'Eggs', '8 pcs')).toBeVisible();
  await openTab(page, 'Savings');
  await expect(page.getByLabel('$2.87 saved this month')).toBeVisible();
}

test('a fresh install goes from a receipt to a cooked meal, and keeps it after a restart', async ({
  account,
  app,
  device,
  page,
}) => {
  const firstCard = getRecipeCards(page).first();

  await test.step('sign in with an emailed code', async () => {
    await app.launch();
    await clickButton(page, 'Skip');
    await clickButton(page, 'Scan receipt');
    await signIn(page, account);
  });

  await test.step('add the five foods of a receipt', async () => {
    await device.chooseFile(
      page.getByRole('button', { name: 'Choose from library' }),
      await device.renderReceipt('fiveFoods'),
    );
    await page.getByRole('button', { name: 'Add 5 items' }).click(PARSING_TIMEOUT);
    await expect(getItemRow(page, 'Baby spinach', '200 g')).toBeVisible();
    await expect(getItemRow(page, 'Eggs', '12 pcs')).toBeVisible();
  });

  await test.step('see the best match first, with a Why line', async () => {
    await openTab(page, 'Recipes');
    await expect(firstCard).toContainText(RECIPE_TITLE);
    await expect(firstCard).toContainText('Uses baby spinach (5 days), 5/5 ingredients');
    await expect(getRecipeCards(page).filter({ hasText: 'Needs' }).first()).toBeAttached();
  });

  await test.step('cook it, so that stock falls and Savings rises', async () => {
    await firstCard.click();
    await clickButton(page, 'Make Recipe');
    await finishSteps(page);
    await clickButton(page, 'Confirm');
    await expectMealRecorded(page);
  });

  await test.step('find it all after a restart', async () => {
    await app.launch();
    await expectMealRecorded(page);
    await openTab(page, 'Settings');
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });
});
