import { expect, SAMPLE_PANTRY, test } from './support';
import { clickButton, finishSteps, openTab } from './support/recipes';

test('a week is planned offline, and cooking its first meal ticks it for good', async ({
  app,
  device,
  page,
}) => {
  await device.setControls({ isOffline: true });
  await app.open({ items: SAMPLE_PANTRY });
  await openTab(page, 'Plan');
  await clickButton(page, 'Plan my week');
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(7);

  await page
    .getByRole('button', { name: /2 servings Uses .* before/ })
    .first()
    .click();
  await clickButton(page, 'Make Recipe');
  await finishSteps(page);
  await clickButton(page, 'Confirm');
  await expect(page.getByRole('heading', { name: 'Recipes', exact: true })).toBeVisible();

  await app.launch();
  await openTab(page, 'Plan');
  await expect(page.getByRole('button', { name: /Cooked 2 servings/ })).toHaveCount(1);
});
