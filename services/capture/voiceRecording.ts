import type { RecordingProgress } from '../../platform/media';
import { MAX_RECORDING_SECONDS } from '../../shared/limits';
import type { AppServices } from '../appServices';
import { Store } from '../store';
import { queueRecording } from './captureActions';

const MIN_RECORDING_MILLISECONDS = 700;
const MAX_LEVEL_COUNT = 40;

export type RecordingProblem = 'too_short' | 'interrupted' | 'recorder_failed' | 'save_failed';
export type StopReason = 'finished' | 'time_limit' | 'interrupted';

export type RecordingState =
  | { status: 'idle'; problem: RecordingProblem | null }
  /** `levels` are the latest input levels, oldest first. */
  | { status: 'recording' | 'saving'; elapsedMilliseconds: number; levels: number[] }
  | { status: 'queued'; captureId: string; stopReason: StopReason };

/** One voice log, from the first press until its audio is in the upload queue. */
export class VoiceRecording extends Store<RecordingState> {
  private hasRecorderStarted = Promise.resolve(false);

  constructor(private readonly services: Pick<AppServices, 'database' | 'device'>) {
    super({ status: 'idle', problem: null });
  }

  start(): void {
    if (this.getState().status !== 'idle') return;
    this.setState({ status: 'recording', elapsedMilliseconds: 0, levels: [] });
    this.hasRecorderStarted = this.services.device.recorder
      .start(progress => this.handleProgress(progress))
      .then(
        () => true,
        () => {
          this.setState({ status: 'idle', problem: 'recorder_failed' });
          return false;
        },
      );
  }

  /** Queues what was recorded, also after an interruption, unless it is too short to hold a word. */
  async stop(stopReason: StopReason): Promise<void> {
    const state = this.getState();
    if (state.status !== 'recording') return;
    this.setState({ ...state, status: 'saving' });
    if (!(await this.hasRecorderStarted)) return;

    if (state.elapsedMilliseconds < MIN_RECORDING_MILLISECONDS) {
      await this.discardAudio();
      const problem = stopReason === 'interrupted' ? 'interrupted' : 'too_short';
      this.setState({ status: 'idle', problem });
      return;
    }
    try {
      const file = await this.services.device.recorder.stop();
      const captureId = await queueRecording(this.services, file);
      this.setState({ status: 'queued', captureId, stopReason });
    } catch {
      this.setState({ status: 'idle', problem: 'save_failed' });
    }
  }

  /** Releases the microphone and deletes the audio. */
  async cancel(): Promise<void> {
    if (this.getState().status !== 'recording') return;
    this.setState({ status: 'idle', problem: null });
    if (await this.hasRecorderStarted) await this.discardAudio();
  }

  private handleProgress({ elapsedMilliseconds, level }: RecordingProgress): void {
    const state = this.getState();
    if (state.status !== 'recording') return;
    const levels = [...state.levels, level].slice(-MAX_LEVEL_COUNT);
    this.setState({ status: 'recording', elapsedMilliseconds, levels });
    if (elapsedMilliseconds >= MAX_RECORDING_SECONDS * 1000) void this.stop('time_limit');
  }

  private async discardAudio(): Promise<void> {
    const { recorder, mediaFiles } = this.services.device;
    // Android's recorder rejects when it has captured no audio, and then leaves no file.
    await recorder
      .stop()
      .then(file => mediaFiles.discard(file))
      .catch(() => undefined);
  }
}
