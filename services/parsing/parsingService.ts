import type { ParsedReceipt, ParsedRecording } from '../../shared/parsedLine';

export interface ParsingRequest {
  /** Multipart fields: `today`, and either `image` or `audio` with `region`. */
  body: FormData;
  token: string;
  signal: AbortSignal;
}

/** Turns media into lines. Both methods reject with an `ApiError`. */
export interface ParsingService {
  parseReceipt(request: ParsingRequest): Promise<ParsedReceipt>;
  parseRecording(request: ParsingRequest): Promise<ParsedRecording>;
}
