import { exists, stat, unlink } from 'react-native-fs';

/** `unlink` rejects for a missing file. */
export async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function getFileByteCount(path: string): Promise<number> {
  return (await stat(path)).size;
}
