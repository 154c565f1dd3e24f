import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { plannedMealsTable } from '../../database/plannedMeals';
import { addDays } from '../../shared/dates';
import { TODAY } from '../../test-utils/fakeDevice';
import { buildDish } from '../../test-utils/planning';
import { planMeal, renderPlanTab, SAAG, SATAY } from '../../test-utils/planScreens';
import { pressButton } from '../../test-utils/pressButton';
import { renderRecipeDetail } from '../../test-utils/recipeScreens';

const SPINACH = { name: 'Spinach', quantity: 200, useBy: addDays(TODAY, 1) };
const BANANAS = { name: 'Bananas', quantity: 3, unit: 'pcs', useBy: addDays(TODAY, 2) };

async function renderMealOptions() {
  const app = await renderPlanTab({ meals: [planMeal(SAAG, 0)] });
  await pressButton('Options for Saag on Wednesday');
  return app;
}

function findMeal(title, weekday) {
  return screen.findByRole('button', { name: `Options for ${title} on ${weekday}` });
}

describe('planning the week', () => {
  test('gives each meal its reason', async () => {
    await renderPlanTab({ items: [SPINACH] });
    await pressButton('Plan my week');
    expect(await screen.findByText('Uses spinach before Friday. Needs onions')).toBeOnTheScreen();
  });

  test('says what it uses up and what is still at risk', async () => {
    await renderPlanTab({ items: [SPINACH, BANANAS], meals: [planMeal(SAAG, 0)] });
    expect(screen.getByText('Finishes the spinach')).toBeOnTheScreen();
    await pressButton(/Still at risk/);
    expect(screen.getByText(/^3\spcs, not planned$/)).toBeOnTheScreen();
  });

  test('follows the stock when an item is used up', async () => {
    const { user } = await renderPlanTab({ items: [SPINACH], meals: [planMeal(SAAG, 0)] });
    await user.press(screen.getByRole('tab', { name: 'Inventory' }));
    fireEvent(screen.getByRole('button', { name: /^Spinach, / }), 'accessibilityAction');
    await user.press(screen.getByRole('tab', { name: 'Plan' }));
    expect(await screen.findByText('Needs spinach and onions')).toBeOnTheScreen();
  });

  test('says so when no recipe fits', async () => {
    await renderPlanTab({ preferences: { defaultMaxMinutes: 15 } });
    await pressButton('Plan my week');
    expect(await screen.findByText(/No recipe fits/)).toBeOnTheScreen();
  });

  test('shows a failed save and no plan', async () => {
    const { device } = await renderPlanTab();
    device.sqlite.failWriteAfter(0);
    await pressButton('Plan my week');
    expect(await screen.findByText(/wasn’t saved/)).toBeOnTheScreen();
    expect(screen.queryByText('Saag')).toBeNull();
  });
});

describe('a meal', () => {
  test('can be swapped', async () => {
    await renderMealOptions();
    await pressButton('Swap');
    await pressButton(/Satay/);
    expect(await findMeal('Satay', 'Wednesday')).toBeOnTheScreen();
  });

  test('can be moved', async () => {
    await renderMealOptions();
    await pressButton('Move to another day');
    await pressButton(/^Friday/);
    expect(await findMeal('Saag', 'Friday')).toBeOnTheScreen();
  });

  test('can be locked', async () => {
    await renderMealOptions();
    fireEvent(screen.getByRole('switch', { name: 'Lock' }), 'valueChange', true);
    await pressButton('Close');
    expect(await screen.findByText('Locked')).toBeOnTheScreen();
  });

  test('can serve more', async () => {
    await renderMealOptions();
    await pressButton('More servings');
    await pressButton('Close');
    expect(await screen.findByText('20 min · 3 servings')).toBeOnTheScreen();
  });

  test('with leftovers opens its recipe at the servings of both days', async () => {
    await renderMealOptions();
    await pressButton('Cook extra for another day');
    await pressButton(/^Tomorrow/);
    await pressButton(/2 servings, plus 2 for Thursday/);
    expect(await screen.findByText('4 servings')).toBeOnTheScreen();
  });

  test('can be removed and restored', async () => {
    await renderMealOptions();
    await pressButton('Remove from plan');
    await screen.findByText('What’s cooking?');
    await pressButton('Undo');
    expect(await findMeal('Saag', 'Wednesday')).toBeOnTheScreen();
  });

  test('can be added to an empty day', async () => {
    await renderPlanTab({ meals: [planMeal(SAAG, 0)] });
    await pressButton('Add a meal on Sunday');
    await pressButton(/Satay/);
    expect(await findMeal('Satay', 'Sunday')).toBeOnTheScreen();
  });

  test('that an allergy excludes offers a swap instead of its recipe', async () => {
    await renderPlanTab({ meals: [planMeal(SATAY, 0)], preferences: { allergens: ['peanut'] } });
    await pressButton(/no longer fits your diet or allergies/);
    expect(screen.getByRole('button', { name: 'Swap' })).toBeOnTheScreen();
  });

  test('that an allergy excludes is replaced by planning again', async () => {
    await renderPlanTab({ meals: [planMeal(SATAY, 0)], preferences: { allergens: ['peanut'] } });
    await pressButton('Replan');
    expect(await findMeal('Saag', 'Wednesday')).toBeOnTheScreen();
  });

  test('whose recipe is deleted says so', async () => {
    await renderPlanTab({ recipes: [SAAG], meals: [planMeal(SATAY, 0)] });
    expect(screen.getByText('Recipe gone')).toBeOnTheScreen();
  });
});

test('Recipe Detail adds its recipe to the plan at the chosen servings', async () => {
  const { database } = await renderRecipeDetail({ recipes: [SAAG] });
  await pressButton('More servings');
  await pressButton('Add to plan');
  await pressButton(/^Tomorrow/);
  await screen.findByText('Saag planned for Thursday');
  expect(await plannedMealsTable.getAll(database)).toMatchObject([
    { recipeId: 'Saag', date: addDays(TODAY, 1), servings: 3 },
  ]);
});

describe('an own recipe', () => {
  const STEW = buildDish('Stew', { spinach: 200, 'house blend': 5 }, { sourceId: 'user' });

  test('is planned like any other', async () => {
    await renderPlanTab({ recipes: [SATAY, STEW], items: [{ ...SPINACH, useBy: TODAY }] });
    await pressButton('Plan my week');
    expect(await findMeal('Stew', 'Wednesday')).toBeOnTheScreen();
  });

  test('with an unconfirmed ingredient is not planned for a household with an allergy', async () => {
    await renderPlanTab({ recipes: [STEW], preferences: { allergens: ['peanut'] } });
    await pressButton('Plan my week');
    expect(await screen.findByText(/No recipe fits/)).toBeOnTheScreen();
  });

  test('is planned for a household with an allergy once its ingredient is confirmed', async () => {
    await renderPlanTab({
      recipes: [{ ...STEW, confirmedIngredientNames: ['house blend'] }],
      preferences: { allergens: ['peanut'] },
    });
    await pressButton('Plan my week');
    expect(await findMeal('Stew', 'Wednesday')).toBeOnTheScreen();
  });
});

test('leftovers of a past meal that was never finished are shown as uncertain', async () => {
  const source = planMeal(SAAG, -1);
  await renderPlanTab({ meals: [source, { ...planMeal(SAAG, 0), sourceMealId: source.id }] });
  expect(screen.getByText('2 servings from Tuesday, if you cooked it')).toBeOnTheScreen();
});

test('a day with only a dessert still offers a meal', async () => {
  const crumble = buildDish('Crumble', { apples: 300 }, { mealType: 'dessert' });
  await renderPlanTab({ recipes: [SAAG, crumble], meals: [planMeal(crumble, 0)] });
  expect(screen.getByRole('button', { name: 'Add a meal on Wednesday' })).toBeOnTheScreen();
});

describe('the schedule', () => {
  test('leaves a day off unplanned', async () => {
    await renderPlanTab({ recipes: [SAAG] });
    await pressButton('Choose cooking days');
    fireEvent(await screen.findByRole('switch', { name: 'Wednesday' }), 'valueChange', false);
    await screen.findByText('Day off');
    await pressButton('Go back');
    await pressButton('Plan my week');
    expect(await findMeal('Saag', 'Thursday')).toBeOnTheScreen();
  });

  test('sets today’s time chip in Recipes', async () => {
    const { user } = await renderPlanTab({ items: [SPINACH] });
    await pressButton('Cooking schedule');
    await user.press((await screen.findAllByRole('radio', { name: '30 min' }))[0]);
    await waitFor(() => expect(screen.getAllByRole('radio', { name: '30 min' })[0]).toBeChecked());
    await pressButton('Go back');
    await user.press(screen.getByRole('tab', { name: 'Recipes' }));
    expect(await screen.findByRole('button', { name: 'Time: ≤ 30 min' })).toBeOnTheScreen();
  });
});
