import { MAX_IMAGE_BYTES } from '../../../shared/limits.js';

/** The largest multipart body: the app's largest file, and room for framing and fields. */
export const MAX_UPLOAD_BYTES = MAX_IMAGE_BYTES + 256 * 1024;

export const MULTIPART_LIMITS = {
  fileSize: MAX_UPLOAD_BYTES,
  files: 1,
  fields: 8,
  fieldSize: 1024,
};
