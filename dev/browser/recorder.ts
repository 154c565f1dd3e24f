import type { Recorder, RecordingProgress, TemporaryFile } from '../../platform/media';
import { createTemporaryFile } from './mediaFiles';

const PROGRESS_INTERVAL_MILLISECONDS = 100;

/** Reports the stream's peak level at an interval. Returns the function that stops it. */
function startMetering(stream: MediaStream, onProgress: (progress: RecordingProgress) => void) {
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startTime = performance.now();

  const interval = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onProgress({
      elapsedMilliseconds: performance.now() - startTime,
      level: Math.min(1, Math.max(...samples.map(Math.abs))),
    });
  }, PROGRESS_INTERVAL_MILLISECONDS);

  return () => {
    clearInterval(interval);
    void audioContext.close();
  };
}

let stopRecording: (() => Promise<TemporaryFile>) | null = null;

export const recorder: Recorder = {
  async start(onProgress) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const mediaRecorder = new MediaRecorder(stream);
    const recording = new Promise<Blob>(resolve => {
      mediaRecorder.addEventListener('dataavailable', event => resolve(event.data));
    });
    const stopMetering = startMetering(stream, onProgress);
    mediaRecorder.start();

    stopRecording = async () => {
      stopRecording = null;
      stopMetering();
      mediaRecorder.stop();
      for (const track of stream.getTracks()) track.stop();
      return createTemporaryFile(await recording);
    };
  },
  stop: () => stopRecording?.() ?? Promise.reject(new Error('No recording is in progress')),
};
