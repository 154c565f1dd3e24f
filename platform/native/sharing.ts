import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from '../documents';
import { deleteIfPresent } from './fileSystem';
import { toFileUri } from './fileUri';

/** On Android, the library's file provider exposes only the cache directory. */
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/**
 * On Android the receiving app reads an export after the share sheet has closed, so the file is
 * deleted later: at the next export or launch.
 */
function deleteExports(): Promise<void> {
  return deleteIfPresent(EXPORT_DIRECTORY);
}

export const sharing: Sharing = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, content }) {
    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    await deleteExports();
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, content, 'utf8');
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  },

  deleteExports,
};
