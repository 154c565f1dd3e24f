import { nanoid } from 'nanoid/non-secure';
import { DocumentDirectoryPath, exists, mkdir, moveFile, readdir } from 'react-native-fs';
import type { MediaFiles } from '../media';
import { deleteIfPresent, getFileByteCount } from './fileSystem';
import { toFilePath, toFileUri } from './fileUri';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/media`;

function getMediaPath(fileName: string): string {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

async function getUri(fileName: string): Promise<string | null> {
  const path = getMediaPath(fileName);
  return (await exists(path)) ? toFileUri(path) : null;
}

export const mediaFiles: MediaFiles = {
  getUri,
  getByteCount: file => getFileByteCount(toFilePath(file.uri)),
  discard: file => deleteIfPresent(toFilePath(file.uri)),
  delete: fileName => deleteIfPresent(getMediaPath(fileName)),
  listFileNames: async () => ((await exists(MEDIA_DIRECTORY)) ? readdir(MEDIA_DIRECTORY) : []),

  async store(file) {
    const sourcePath = toFilePath(file.uri);
    // iOS derives the content type of an uploaded or displayed file from its extension.
    const extension = /\.\w+$/.exec(sourcePath)?.[0] ?? '';
    const fileName = `${nanoid()}${extension}`;
    await mkdir(MEDIA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await moveFile(sourcePath, getMediaPath(fileName));
    return fileName;
  },

  async createUploadBody(fieldName, fileName, mimeType) {
    const uri = await getUri(fileName);
    if (uri === null) {
      return null;
    }
    // The native networking layer reads the file at `uri`; its bytes never enter JavaScript.
    const body = new FormData();
    body.append(fieldName, { uri, name: fileName, type: mimeType });
    return body;
  },
};
