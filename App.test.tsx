import { render, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { compileNativeCss, NATIVE_STYLE_OPTIONS } from './scripts/release/nativeStyles';
import { seedItems } from './test-utils/items';
import { renderApp } from './test-utils/renderApp';
import { createTestServices } from './test-utils/testServices';
import { COLORS } from './theme/colors';

// Other tests leave `className` unresolved. These run NativeWind's native runtime, as a phone does.
let css;

beforeAll(async () => {
  css = await compileNativeCss('ios');
  setupAllComponents();
});

beforeEach(() => registerCSS(css, NATIVE_STYLE_OPTIONS));

async function renderStockedApp() {
  const services = await createTestServices();
  await seedItems(services, { name: 'Rice' });
  return renderApp(services);
}

test('a colour class resolves to the value in the theme', async () => {
  await renderStockedApp();

  expect(screen.getByRole('button', { name: 'Add food' })).toHaveStyle({
    backgroundColor: COLORS.light.primary,
  });
});

test('a colour class resolves inside a modal', async () => {
  const { user } = await renderStockedApp();

  await user.press(screen.getByRole('button', { name: 'Add food' }));

  expect(screen.getByRole('button', { name: 'Voice add' })).toHaveStyle({
    backgroundColor: COLORS.light.surface,
  });
});

test('a colour class follows a change of theme', async () => {
  const { user } = await renderStockedApp();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await user.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(await screen.findByRole('radio', { name: 'Dark', checked: true })).toHaveStyle({
    backgroundColor: COLORS.dark.text,
  });
});

test('a class reaches the view inside a KeyboardAvoidingView', () => {
  render(<KeyboardAvoidingView testID="body" behavior="padding" className="flex-1" />);

  expect(screen.getByTestId('body')).toHaveStyle({ flexGrow: 1 });
});
