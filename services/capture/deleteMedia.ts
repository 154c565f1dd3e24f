import type { Capture } from '../../domain/capture/capture';
import type { MediaFiles } from '../../platform/media';

/** Never rejects: the rows are already committed, and the next launch deletes a leftover file. */
export async function deleteMedia(mediaFiles: MediaFiles, { media }: Capture): Promise<void> {
  if (media) await mediaFiles.delete(media.fileName).catch(() => undefined);
}
