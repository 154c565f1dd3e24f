import { Mutex } from 'async-mutex';
import { nanoid } from 'nanoid/non-secure';
import { CachesDirectoryPath } from 'react-native-fs';
import { type AudioSet, Sound } from 'react-native-nitro-sound';
import type { Recorder, RecordingProgress, TemporaryFile } from '../media';
import { deleteIfPresent } from './fileSystem';
import { toFileUri } from './fileUri';

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -60;
/** Mono AAC in an MPEG-4 container on both platforms: about 0.5 MB a minute. */
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
  AVFormatIDKeyIOS: 'aac',
  AVNumberOfChannelsKeyIOS: 1,
  AVSampleRateKeyIOS: 44_100,
};

function toLevel(decibels = SILENCE_DECIBELS): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}

export function createRecorder(): Recorder {
  // The native recorder starts on a background thread; a `stop` that overtook it would be lost.
  const mutex = new Mutex();
  let recordingPath: string | null = null;

  async function startRecording(onProgress: (progress: RecordingProgress) => void) {
    if (recordingPath !== null) {
      throw new Error('start() was called while a recording is in progress.');
    }
    // The library's default directory is included in iOS backups.
    const path = `${CachesDirectoryPath}/recording-${nanoid()}.m4a`;
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    await Sound.startRecorder(path, AUDIO_SETTINGS, true);
    recordingPath = path;
    Sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
      onProgress({ elapsedMilliseconds: currentPosition, level: toLevel(currentMetering) }),
    );
  }

  async function stopRecording(): Promise<TemporaryFile> {
    const path = recordingPath;
    if (path === null) {
      throw new Error('stop() was called with no recording in progress.');
    }
    recordingPath = null;
    Sound.removeRecordBackListener();
    try {
      await Sound.stopRecorder();
    } catch (error) {
      // Android rejects when it has captured no audio yet, and leaves an invalid file.
      await deleteIfPresent(path);
      throw error;
    }
    return { uri: toFileUri(path), mimeType: 'audio/mp4' };
  }

  return {
    start: onProgress => mutex.runExclusive(() => startRecording(onProgress)),
    stop: () => mutex.runExclusive(stopRecording),
  };
}
