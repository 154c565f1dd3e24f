import { createJobHandler } from '../media/parser-worker.js';
import { parseRecording, warmUpEngine } from './recognition/parse-recording.js';

await warmUpEngine();

export const handleJob = createJobHandler(parseRecording);
export { confirmReady } from '../media/parser-worker.js';
