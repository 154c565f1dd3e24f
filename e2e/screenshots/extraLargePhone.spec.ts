import { SAMPLE_PANTRY, test } from '../support';
import { clickButton, finishSteps, getRecipeCards, openTab } from '../support/recipes';
import { captureScreen, EXTRA_LARGE_PHONE } from '../support/screenshots';

test('from the inventory to Savings at 430 × 932', async ({ app, page }) => {
  const captureExtraLargeScreen = (name: string) => captureScreen(page, name, [EXTRA_LARGE_PHONE]);
  await app.open({ items: SAMPLE_PANTRY });
  await captureExtraLargeScreen('inventory');
  await openTab(page, 'Recipes');
  await getRecipeCards(page).first().waitFor();
  await captureExtraLargeScreen('recipes');
  await getRecipeCards(page).first().click();
  await captureExtraLargeScreen('recipe-detail');
  await clickButton(page, 'Make Recipe');
  await captureExtraLargeScreen('cook-step');
  await finishSteps(page);
  await captureExtraLargeScreen('cook-deductions');
  await clickButton(page, 'Confirm');
  await openTab(page, 'Savings');
  await captureExtraLargeScreen('savings');
});
