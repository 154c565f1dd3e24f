import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { createTestServices, type TestServices } from './testServices';

/**
 * Launches the whole app on the device of `services`, as a phone would. Seed data through
 * `services` first; to restart the app, call `screen.unmount()` and then this again.
 */
export async function renderApp(services?: TestServices) {
  const testServices = services ?? (await createTestServices());
  const { device, apiUrl, parsing } = testServices;
  render(<App deviceServices={device} apiUrl={apiUrl} parsingService={parsing} />);
  await screen.findAllByRole('heading');
  return { ...testServices, user: userEvent.setup() };
}
