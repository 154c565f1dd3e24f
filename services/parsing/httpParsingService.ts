import { ApiClient } from '../api/apiClient';
import type { ParsingService } from './parsingService';
// Metro inlines this import, so zod is evaluated by the first upload and not at launch.
import { receiptSchema, recordingSchema } from './replySchemas';

export function createHttpParsingService(apiUrl: string): ParsingService {
  const api = new ApiClient(apiUrl);
  return {
    parseReceipt: ({ body, ...options }) => api.upload('/receipts', body, receiptSchema, options),
    parseRecording: ({ body, ...options }) => api.upload('/voice', body, recordingSchema, options),
  };
}
