import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { readFile } from 'react-native-fs';
import type { DocumentPicker, PickedDocument } from '../documents';
import { hasErrorCode } from './errors';
import { deleteIfPresent, getFileByteCount } from './fileSystem';
import { toFilePath } from './fileUri';

async function pickDocument() {
  try {
    // No type filter: cloud drives often report a JSON file as `application/octet-stream`.
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function readTextFile(path: string, maxByteCount: number): Promise<PickedDocument> {
  if ((await getFileByteCount(path)) > maxByteCount) {
    return { status: 'too_large' };
  }
  try {
    const content = await readFile(path, 'utf8');
    return { status: 'picked', content: content.replace(/^\uFEFF/, '') };
  } catch {
    return { status: 'unreadable' };
  }
}

export const documentPicker: DocumentPicker = {
  async pickTextFile(maxByteCount) {
    const document = await pickDocument();
    if (document === null) {
      return { status: 'cancelled' };
    }
    // Some Android providers report no size, so the copy is measured as well.
    if (document.size !== null && document.size > maxByteCount) {
      return { status: 'too_large' };
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      return { status: 'unreadable' };
    }
    const path = toFilePath(copy.localUri);
    try {
      return await readTextFile(path, maxByteCount);
    } finally {
      await deleteIfPresent(path);
    }
  },
};
