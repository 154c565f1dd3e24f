import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { preferencesSetting } from '../../database/settings';
import { DEFAULT_PREFERENCES } from '../../domain/preferences';
import { pressButton } from '../../test-utils/pressButton';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

async function renderFreshInstall() {
  const services = await createTestServices();
  services.device.state.flags.clear();
  return renderApp(services);
}

async function renderAllergyStep() {
  const app = await renderFreshInstall();
  await pressButton('Get started');
  await pressButton('Continue');
  await pressButton('Continue');
  return app;
}

async function expectInventoryWith({ database }, changes) {
  await screen.findByText('Your pantry is empty');
  await waitFor(async () =>
    expect(await preferencesSetting.get(database)).toEqual({ ...DEFAULT_PREFERENCES, ...changes }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('Skip on the first screen opens Inventory with the defaults', async () => {
  const app = await renderFreshInstall();

  await pressButton('Skip');

  await expectInventoryWith(app, { householdSize: 2 });
});

test('every answer is saved', async () => {
  const app = await renderFreshInstall();
  const chooseOption = (role, name) => app.user.press(screen.getByRole(role, { name }));

  await pressButton('Get started');
  await chooseOption('radio', '3 people');
  await pressButton('Continue');
  await chooseOption('checkbox', 'Vegetarian');
  await pressButton('Continue');
  await chooseOption('checkbox', 'Peanuts');
  await chooseOption('checkbox', 'Lactose');
  await pressButton('Continue');
  await chooseOption('checkbox', 'Greek');
  await pressButton('Continue');
  await chooseOption('radio', 'Up to 30 minutes');
  await pressButton('Open my pantry');

  await expectInventoryWith(app, {
    householdSize: 3,
    diets: ['vegetarian'],
    allergens: ['peanut'],
    intolerances: ['lactose'],
    cuisines: ['Greek'],
    defaultMaxMinutes: 30,
  });
});

test('a later Skip keeps allergens that were tapped in quick succession', async () => {
  const app = await renderAllergyStep();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Peanuts' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sesame' }));

  await pressButton('Skip all');

  await expectInventoryWith(app, { allergens: ['peanut', 'sesame'] });
});

test('foods left in the field are avoided too', async () => {
  const app = await renderAllergyStep();
  fireEvent.changeText(screen.getByLabelText('Food to avoid'), 'olives, durian');

  await pressButton('Skip all');

  await expectInventoryWith(app, { avoidedFoods: ['olives', 'durian'] });
});

test('a common dislike is avoided with one tap', async () => {
  const app = await renderAllergyStep();

  await pressButton('Avoid olives');
  await pressButton('Skip all');

  await expectInventoryWith(app, { avoidedFoods: ['olives'] });
});

test('Android’s back button returns to the previous step', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderAllergyStep();

  act(() => void addListener.mock.calls.some(([, listener]) => listener()));

  expect(await screen.findByRole('heading', { name: 'How do you eat?' })).toBeOnTheScreen();
});

test('onboarding is not shown again after a restart', async () => {
  const app = await renderFreshInstall();
  await pressButton('Skip');
  await screen.findByText('Your pantry is empty');
  screen.unmount();

  await renderApp(app);

  expect(screen.getByText('Your pantry is empty')).toBeOnTheScreen();
});
