import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { buildParsedLine, getFirstCapture } from '../../test-utils/captures';
import { pressButton } from '../../test-utils/pressButton';
import { renderApp } from '../../test-utils/renderApp';
import { createTestServices } from '../../test-utils/testServices';

let services;
let recorder;
beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  services = await createTestServices({ isSignedIn: true });
  recorder = services.device.recorder;
  services.parsing.parseRecording.mockResolvedValue({
    transcript: 'rice',
    lines: [buildParsedLine()],
  });
});

async function openVoiceLog() {
  await renderApp(services);
  await pressButton('Voice add');
}

function reportProgress(elapsedMilliseconds) {
  act(() => recorder.start.mock.lastCall[0]({ elapsedMilliseconds, level: 0.5 }));
}

async function recordFor(milliseconds) {
  await openVoiceLog();
  await pressButton('Start recording');
  reportProgress(milliseconds);
}

function setAppState(state) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

async function expectReview() {
  expect(await screen.findByRole('button', { name: 'Add 1 item' })).toBeOnTheScreen();
}

test('holding records until the release', async () => {
  await openVoiceLog();
  const button = await screen.findByRole('button', { name: 'Start recording' });

  fireEvent(button, 'pressIn');
  fireEvent(button, 'longPress');
  reportProgress(3000);
  fireEvent(button, 'pressOut');

  await expectReview();
});

test('a tap starts the recording and another ends it', async () => {
  await recordFor(3000);

  await pressButton('Stop recording');

  await expectReview();
});

test('a screen reader’s activation, which has no press-in, starts the recording', async () => {
  await openVoiceLog();

  fireEvent.press(await screen.findByRole('button', { name: 'Start recording' }));

  expect(recorder.start).toHaveBeenCalledTimes(1);
});

test('the recording ends by itself at 60 seconds', async () => {
  await recordFor(60_000);

  await expectReview();
});

test('the screen stays awake while recording', async () => {
  await recordFor(3000);

  expect(services.device.state.isKeepAwakeActive).toBe(true);
});

test('a recording that is too short is deleted', async () => {
  await recordFor(300);

  await pressButton('Stop recording');

  await screen.findByText(/too short/);
  expect(services.device.mediaFiles.discardedUris).toHaveLength(1);
  expect(await getFirstCapture(services)).toBeUndefined();
});

test('an interruption keeps what was said', async () => {
  await recordFor(3000);

  await setAppState('inactive');

  await screen.findByText(/was interrupted/);
  await expectReview();
});

test('closing the screen stops the microphone and keeps nothing', async () => {
  await recordFor(3000);

  await pressButton('Close');

  await waitFor(() => expect(services.device.mediaFiles.discardedUris).toHaveLength(1));
  expect(await getFirstCapture(services)).toBeUndefined();
});

test('a microphone that does not start is reported', async () => {
  recorder.start.mockRejectedValue(new Error('busy'));
  await openVoiceLog();

  await pressButton('Start recording');

  expect(await screen.findByText(/microphone didn’t start/)).toBeOnTheScreen();
});

test('a denied microphone links to settings and records nothing', async () => {
  services.device.state.permissions.microphone = 'denied';
  await openVoiceLog();

  await pressButton('Open settings');

  expect(services.device.permissions.openSettings).toHaveBeenCalled();
  expect(recorder.start).not.toHaveBeenCalled();
});

test('a microphone allowed in settings works on return', async () => {
  services.device.state.permissions.microphone = 'denied';
  await openVoiceLog();
  await screen.findByText('Microphone access is off');

  services.device.state.permissions.microphone = 'granted';
  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test('silence is reported as no food heard', async () => {
  services.parsing.parseRecording.mockResolvedValue({ transcript: '', lines: [] });
  await recordFor(3000);

  await pressButton('Stop recording');

  expect(await screen.findByRole('heading', { name: 'We heard no food' })).toBeOnTheScreen();
});
