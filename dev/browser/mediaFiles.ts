import { createStore, del, get, keys, set } from 'idb-keyval';
import type { MediaFiles, TemporaryFile } from '../../platform/media';

const mediaStore = createStore('media', 'files');

export function createTemporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob), mimeType: blob.type };
}

export async function readTemporaryFile(file: TemporaryFile): Promise<Blob> {
  const response = await fetch(file.uri);
  return response.blob();
}

export const mediaFiles: MediaFiles = {
  async getByteCount(file) {
    return (await readTemporaryFile(file)).size;
  },
  async store(file) {
    const fileName = crypto.randomUUID();
    await set(fileName, await readTemporaryFile(file), mediaStore);
    URL.revokeObjectURL(file.uri);
    return fileName;
  },
  discard(file) {
    URL.revokeObjectURL(file.uri);
    return Promise.resolve();
  },
  listFileNames: () => keys<string>(mediaStore),
  async getUri(fileName) {
    const blob = await get<Blob>(fileName, mediaStore);
    return blob ? URL.createObjectURL(blob) : null;
  },
  async createUploadBody(fieldName, fileName, mimeType) {
    const blob = await get<Blob>(fileName, mediaStore);
    if (!blob) return null;
    const body = new FormData();
    body.append(fieldName, new File([blob], fileName, { type: mimeType }));
    return body;
  },
  delete: fileName => del(fileName, mediaStore),
};
