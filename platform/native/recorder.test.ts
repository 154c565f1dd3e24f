import { Sound } from 'react-native-nitro-sound';
import { entries } from '../../test-utils/fakeReactNativeFs';
import { createRecorder } from './recorder';

jest.mock('react-native-fs', () => jest.requireActual('../../test-utils/fakeReactNativeFs'));
jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
  },
}));

beforeEach(() => {
  jest.resetAllMocks();
  entries.clear();
  Sound.startRecorder.mockImplementation(path => Promise.resolve(entries.set(path, 'audio')));
});

test('a stop that follows an unfinished start returns the recording', async () => {
  const recorder = createRecorder();
  const [, file] = await Promise.all([recorder.start(jest.fn()), recorder.stop()]);
  expect(file).toEqual({ uri: `file://${[...entries.keys()][0]}`, mimeType: 'audio/mp4' });
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
  [undefined, 0],
])('reports %p dB as level %p', async (currentMetering, level) => {
  const onProgress = jest.fn();
  await createRecorder().start(onProgress);
  Sound.addRecordBackListener.mock.calls[0][0]({ currentPosition: 1200, currentMetering });
  expect(onProgress).toHaveBeenCalledWith({ elapsedMilliseconds: 1200, level });
});

test('a failed stop deletes the invalid file', async () => {
  Sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
  const recorder = createRecorder();
  await recorder.start(jest.fn());
  await expect(recorder.stop()).rejects.toThrow('stop failed');
  expect(entries.size).toBe(0);
});

test('a failed start can be retried', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('Microphone in use'));
  const recorder = createRecorder();
  await expect(recorder.start(jest.fn())).rejects.toThrow('Microphone in use');
  await expect(recorder.start(jest.fn())).resolves.toBeUndefined();
});

test('stop rejects when nothing is being recorded', async () => {
  await expect(createRecorder().stop()).rejects.toThrow('no recording in progress');
});
