import { act, screen, userEvent } from '@testing-library/react-native';
import { inventoryItemsTable } from '../../database/inventoryItems';
import { ApiError } from '../../services/api/apiError';
import { buildReceipt, getFirstCapture } from '../../test-utils/captures';
import { pressButton } from '../../test-utils/pressButton';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

let services;
beforeEach(async () => {
  services = await createTestServices({ isSignedIn: true });
  services.parsing.parseReceipt.mockResolvedValue(buildReceipt());
});

async function openCamera() {
  await renderApp(services);
  await pressButton('Scan receipt');
}

async function takePhoto() {
  await openCamera();
  await pressButton('Take photo');
}

test('a clean receipt takes one tap after the photo', async () => {
  await takePhoto();

  await pressButton('Add 1 item');

  await screen.findByRole('heading', { name: 'Inventory' });
  expect(await inventoryItemsTable.getAll(services.database)).toMatchObject([{ name: 'Rice' }]);
});

test('the torch turns on', async () => {
  await openCamera();

  await pressButton('Turn torch on');

  expect(screen.UNSAFE_getByType(services.device.CameraView).props.isTorchOn).toBe(true);
});

test('a denied camera links to settings', async () => {
  services.device.state.permissions.camera = 'denied';
  await openCamera();

  await pressButton('Open settings');

  expect(services.device.permissions.openSettings).toHaveBeenCalled();
});

test('a camera that fails offers the library', async () => {
  await openCamera();
  await screen.findByRole('button', { name: 'Take photo' });

  act(() => screen.UNSAFE_getByType(services.device.CameraView).props.onError(new Error('busy')));
  await pressButton('Choose from library');

  expect(await screen.findByRole('button', { name: 'Add 1 item' })).toBeOnTheScreen();
});

test('cancelling the library queues nothing', async () => {
  services.device.photoPicker.pickPhoto.mockResolvedValue(null);
  await openCamera();

  await pressButton('Choose from library');

  expect(await getFirstCapture(services)).toBeUndefined();
});

test('an offline receipt waits at the top of the inventory until the device reconnects', async () => {
  services.device.state.isOnline.setState(false);
  await takePhoto();
  await pressButton('Back to inventory');
  await screen.findByRole('button', { name: /Waiting for connection/ });

  act(() => services.device.state.isOnline.setState(true));

  expect(await screen.findByText('1 line ready to review')).toBeOnTheScreen();
});

test('Retry uploads a failed receipt again', async () => {
  services.parsing.parseReceipt.mockRejectedValueOnce(new ApiError('rejected', 429));
  await takePhoto();

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Add 1 item' })).toBeOnTheScreen();
});

test('Enter manually turns a failed receipt into a review', async () => {
  services.parsing.parseReceipt.mockRejectedValue(new ApiError('rejected', 413));
  await takePhoto();
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Enter manually');
  await userEvent.paste(screen.getByLabelText('Your list'), '6 eggs\n1 l milk');
  await pressButton('Review items');

  expect(await screen.findByRole('button', { name: 'Add 2 items' })).toBeOnTheScreen();
});

test('a 401 asks the user to sign in again', async () => {
  services.parsing.parseReceipt.mockRejectedValue(new ApiError('unauthorized', 401));

  await takePhoto();

  expect(await screen.findByRole('heading', { name: 'Sign in again' })).toBeOnTheScreen();
});

test('with no items found, Retry deletes the photo and reopens the camera', async () => {
  services.parsing.parseReceipt.mockResolvedValue(buildReceipt({ lines: [] }));
  await takePhoto();
  await screen.findByRole('heading', { name: 'No items found' });

  await pressButton('Retry');

  await screen.findByRole('button', { name: 'Take photo' });
  expect(await services.device.mediaFiles.listFileNames()).toEqual([]);
});
