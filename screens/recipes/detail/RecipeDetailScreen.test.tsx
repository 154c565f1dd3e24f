import { fireEvent, screen } from '@testing-library/react-native';
import { buildIngredient } from '../../../test-utils/matching';
import { pressButton } from '../../../test-utils/pressButton';
import { PILAF } from '../../../test-utils/recipes';
import { renderRecipeDetail } from '../../../test-utils/recipeScreens';

function getRow(name) {
  return screen.getByRole('listitem', { name });
}

test('it opens at the household size', async () => {
  await renderRecipeDetail({ recipes: [PILAF], preferences: { householdSize: 4 } });
  expect(getRow('Rice')).toHaveTextContent(/400 g/);
});

test('the stepper rescales the amounts and their status', async () => {
  await renderRecipeDetail({ recipes: [PILAF], items: [{ name: 'Rice', quantity: 250 }] });
  expect(getRow('Rice')).toHaveTextContent('200 gRiceHave');
  await pressButton('More servings');
  expect(getRow('Rice')).toHaveTextContent('300 gRice50 g short');
});

test.each([
  ['of another unit kind', { quantity: 1, unit: 'pcs' }, /Check amountYou have 1 pc/],
  ['past an entered date', { useBy: '2026-05-12' }, /MissingYour spinach expired/],
  ['past an estimate', { useBy: '2026-05-12', isUseByEstimated: true }, /Check first/],
])('stock %s is explained', async (_title, fields, expected) => {
  await renderRecipeDetail({ recipes: [PILAF], items: [{ name: 'Spinach', ...fields }] });
  expect(getRow('Spinach')).toHaveTextContent(expected);
});

test('stock that breaks a restriction is explained', async () => {
  await renderRecipeDetail({
    recipes: [{ ...PILAF, tags: ['vegan'], ingredients: [buildIngredient('stock')] }],
    items: [{ name: 'Chicken stock' }],
    preferences: { diets: ['vegan'] },
  });
  expect(getRow('Stock')).toHaveTextContent(/rule out your chicken stock/);
});

test('declared and derived allergens are listed', async () => {
  const recipe = { ...PILAF, allergens: ['sesame'], ingredients: [buildIngredient('butter')] };
  await renderRecipeDetail({ recipes: [recipe] });
  expect(
    screen.getByText('Contains milk and sesame. Always check product labels.'),
  ).toBeOnTheScreen();
});

test('a photo that fails to load leaves the drawn cover', async () => {
  await renderRecipeDetail({ recipes: [{ ...PILAF, imageUrl: 'https://example.com/pilaf.jpg' }] });
  const getPhotos = () => screen.queryAllByTestId('recipe-photo', { includeHiddenElements: true });
  getPhotos().forEach(photo => fireEvent(photo, 'error'));
  expect(getPhotos()).toEqual([]);
});
