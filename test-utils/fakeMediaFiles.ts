import type { MediaFiles, TemporaryFile } from '../platform/media';

export class FakeMediaFiles implements MediaFiles {
  /** The files in app storage, by file name. */
  readonly files = new Map<string, TemporaryFile>();
  /** Sizes by URI; any other file has 1,000 bytes. */
  readonly byteCounts = new Map<string, number>();
  readonly discardedUris: string[] = [];
  private storedFileCount = 0;

  async getByteCount(file: TemporaryFile) {
    return this.byteCounts.get(file.uri) ?? 1000;
  }

  async store(file: TemporaryFile) {
    const fileName = `media-${++this.storedFileCount}`;
    this.files.set(fileName, file);
    return fileName;
  }

  async discard(file: TemporaryFile) {
    this.discardedUris.push(file.uri);
  }

  async listFileNames() {
    return [...this.files.keys()];
  }

  async getUri(fileName: string) {
    return this.files.get(fileName)?.uri ?? null;
  }

  async createUploadBody(fieldName: string, fileName: string) {
    if (!this.files.has(fileName)) return null;
    const body = new FormData();
    body.append(fieldName, fileName);
    return body;
  }

  async delete(fileName: string) {
    this.files.delete(fileName);
  }
}
