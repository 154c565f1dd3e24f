import { expect, test } from './support';
import { clickButton, openRecipe, openTab } from './support/recipes';

test('what a recipe lacks is listed, ticked and moved into the inventory', async ({
  app,
  device,
  page,
}) => {
  await device.setControls({ isOffline: true });
  await app.open({ items: [{ name: 'Rice', quantity: 50, unit: 'g' }] });
  await openRecipe(page, 'Egg fried rice');
  await clickButton(page, 'Add missing to shopping list');
  await clickButton(page, 'View');

  await page.getByRole('checkbox', { name: /^Rice, 150 g/ }).click();
  await clickButton(page, 'Add 1 to inventory');
  await clickButton(page, 'Add 1 item');
  await expect(page.getByRole('button', { name: /^Rice, 1 kg/ })).toBeVisible();

  await openTab(page, 'Plan');
  await expect(page.getByRole('checkbox', { name: /^Eggs/ })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /^Rice/ })).toHaveCount(0);
});
