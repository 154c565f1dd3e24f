import {
  BufferSource,
  Input,
  Logging,
  LogLevel,
  MP4,
  PCM_AUDIO_CODECS,
  QTFF,
  WAVE,
  WEBM,
  type InputAudioTrack,
} from 'mediabunny';
import { MAX_RECORDING_SECONDS } from '../../../../../shared/limits.js';
import { MediaError } from '../../../media/media-error.js';

/** A recorder that is stopped at the limit runs over by a few frames. */
export const MAX_DURATION_SECONDS = MAX_RECORDING_SECONDS + 1;
const MIN_SAMPLE_RATE = 8000;
const MAX_SAMPLE_RATE = 96_000;
const MAX_CHANNEL_COUNT = 2;
/** AAC at 96 kHz has 94 packets a second. This bounds a file whose timestamps are wrong. */
const MAX_PACKET_COUNT = MAX_DURATION_SECONDS * 100;
const CODECS: readonly string[] = ['aac', 'opus', ...PCM_AUDIO_CODECS];
/** RIFF sizes that a recorder writes when it does not know the length yet. */
const MIN_PLACEHOLDER_RIFF_SIZE = 0x7f000000;

// Its warnings quote bytes of the upload, and bypass the server's logger.
Logging.level = LogLevel.Silent;

export function createDamagedError(): MediaError {
  return new MediaError('unreadable', 'The recording is incomplete or damaged. Record it again.');
}

export function createTooLongError(): MediaError {
  return new MediaError(
    'too_large',
    `The recording is longer than ${MAX_RECORDING_SECONDS} seconds. Record a shorter list.`,
  );
}

function isTruncatedWave(file: Uint8Array): boolean {
  const riffSize = new DataView(file.buffer, file.byteOffset, file.byteLength).getUint32(4, true);
  return riffSize > file.byteLength && riffSize < MIN_PLACEHOLDER_RIFF_SIZE;
}

async function isSupportedTrack(track: InputAudioTrack): Promise<boolean> {
  const sampleRate = await track.getSampleRate();
  return (
    CODECS.includes((await track.getCodec()) ?? '') &&
    sampleRate >= MIN_SAMPLE_RATE &&
    sampleRate <= MAX_SAMPLE_RATE &&
    (await track.getNumberOfChannels()) <= MAX_CHANNEL_COUNT
  );
}

async function readDuration(input: Input, file: Uint8Array): Promise<number> {
  if (!(await input.canRead())) {
    throw new MediaError('unreadable', 'The file is not an M4A, MP4, WebM or WAV recording.');
  }
  if ((await input.getFormat()) === WAVE && isTruncatedWave(file)) throw createDamagedError();

  const [track, ...otherTracks] = await input.getTracks();
  if (!track) throw createDamagedError();
  if (!track.isAudioTrack() || otherTracks.length > 0) {
    throw new MediaError('unreadable', 'The file is not a sound recording with a single track.');
  }
  if (!(await isSupportedTrack(track))) {
    throw new MediaError(
      'unreadable',
      'The recording must be mono or stereo AAC, Opus or PCM, at 8 to 96 kHz.',
    );
  }

  const { packetCount } = await track.computePacketStats(MAX_PACKET_COUNT + 1);
  if (packetCount > MAX_PACKET_COUNT) throw createTooLongError();
  return Math.max((await track.getDurationFromMetadata()) ?? 0, await track.computeDuration());
}

/**
 * Checks `file` from its container alone, so that nothing unbounded is decoded.
 * Returns the duration in seconds that the container declares.
 */
export async function inspectAudio(file: Uint8Array): Promise<number> {
  if (file.byteLength === 0) throw new MediaError('unreadable', 'The recording is empty.');

  const input = new Input({ source: new BufferSource(file), formats: [MP4, QTFF, WEBM, WAVE] });
  try {
    const durationSeconds = await readDuration(input, file);
    if (durationSeconds > MAX_DURATION_SECONDS) throw createTooLongError();
    if (durationSeconds === 0) throw new MediaError('unreadable', 'The recording is empty.');
    return durationSeconds;
  } catch (error) {
    throw error instanceof MediaError ? error : createDamagedError();
  } finally {
    input.dispose();
  }
}
