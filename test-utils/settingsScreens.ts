import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import type { TestServices } from './testServices';

export async function renderSettingsTab(services?: TestServices) {
  const app = await renderApp(services);
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByRole('heading', { name: 'Settings' });
  return app;
}
