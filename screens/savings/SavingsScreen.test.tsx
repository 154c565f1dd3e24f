import { screen } from '@testing-library/react-native';
import { cookEventsTable } from '../../database/cookEvents';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

function buildCookEvent(fields) {
  return {
    id: fields.recipeTitle,
    recipeId: 'recipe',
    recipeArtwork: 'cooked-rice',
    servings: 2,
    startedAt: '2026-05-12T11:00:00.000Z',
    finishedAt: '2026-05-12T12:00:00.000Z',
    status: 'finished',
    deductions: [],
    estimatedSaving: 0,
    ...fields,
  };
}

async function openSavings(...events) {
  const services = await createTestServices();
  await services.database.transact(transaction =>
    cookEventsTable.insert(transaction, events.map(buildCookEvent)),
  );
  const app = await renderApp(services);
  await app.user.press(screen.getByRole('tab', { name: 'Savings' }));
  await screen.findByText('An estimate. It varies by household, food prices and usage.');
  return app;
}

test('this month and all time are summed apart', async () => {
  await openSavings(
    { recipeTitle: 'Pilaf', estimatedSaving: 510 },
    { recipeTitle: 'Stew', estimatedSaving: 200, finishedAt: '2025-01-12T12:00:00.000Z' },
  );

  expect(screen.getByLabelText('$5.10 saved this month')).toBeOnTheScreen();
  expect(screen.getByLabelText('$7.10 saved in all')).toBeOnTheScreen();
});

test('an abandoned recipe leaves the empty state', async () => {
  await openSavings({ recipeTitle: 'Pilaf', status: 'abandoned', finishedAt: null });

  expect(screen.getByText('Nothing cooked yet')).toBeOnTheScreen();
});

test('a cook event opens with what it used', async () => {
  const deductions = [
    { itemId: 'rice', itemName: 'Basmati rice', amount: 400, unit: 'g', value: 200 },
  ];
  const { user } = await openSavings({ recipeTitle: 'Pilaf', estimatedSaving: 200, deductions });

  await user.press(screen.getByRole('button', { name: /Pilaf/ }));

  expect(screen.getByText('Basmati rice')).toBeOnTheScreen();
  expect(screen.getByText('400 g')).toBeOnTheScreen();
});

test('meals that saved nothing come with the reason', async () => {
  await openSavings({ recipeTitle: 'Pilaf', estimatedSaving: 0 });

  expect(screen.getByText(/food that has a price/)).toBeOnTheScreen();
});
