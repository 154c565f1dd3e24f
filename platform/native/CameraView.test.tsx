import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-vision-camera';
import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: () => ({
    capturePhotoToFile: () => Promise.resolve({ filePath: '/cache/photo.jpg' }),
  }),
}));

const getCameraProps = () => Camera.mock.lastCall[0];

function renderCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<CameraView {...props} isActive isTorchOn />);
  return props;
}

function startCamera({ hasTorch }) {
  getCameraProps().ref.current = { controller: { device: { hasTorch } } };
  act(() => getCameraProps().onStarted());
}

test('returns the photo as a file URI', async () => {
  expect(await renderCamera().ref.current.takePhoto()).toEqual({
    uri: 'file:///cache/photo.jpg',
    mimeType: 'image/jpeg',
  });
});

test('reports its capabilities once started', () => {
  const { onReady } = renderCamera();
  startCamera({ hasTorch: true });
  expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
});

test('sets the torch only after the camera has started', () => {
  renderCamera();
  expect(getCameraProps().torchMode).toBeUndefined();
  startCamera({ hasTorch: true });
  expect(getCameraProps().torchMode).toBe('on');
});

test('sets no torch mode on a camera without a torch', () => {
  renderCamera();
  startCamera({ hasTorch: false });
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('reports a device with no camera', () => {
  const { onError } = renderCamera();
  const error = new Error('No CameraDevice exists at position "back"!');
  getCameraProps().onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
