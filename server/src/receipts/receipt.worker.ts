import { createJobHandler } from '../media/parser-worker.js';
import { parseReceipt, warmUpEngine } from './pipeline/parse-receipt.js';

await warmUpEngine();

export const handleJob = createJobHandler(parseReceipt);
export { confirmReady } from '../media/parser-worker.js';
