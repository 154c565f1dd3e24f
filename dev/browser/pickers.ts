import type { DocumentPicker } from '../../platform/documents';
import type { PhotoPicker } from '../../platform/media';
import { createTemporaryFile } from './mediaFiles';

/** Opens the browser's file chooser. Resolves with null on cancel. */
function chooseFile(acceptedTypes = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = acceptedTypes;
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile('image/jpeg,image/png,image/webp');
    if (!file) return null;
    // The server explains why it cannot read a file that is not an image.
    const bitmap = await createImageBitmap(file).catch(() => undefined);
    return { ...createTemporaryFile(file), pixelCount: bitmap && bitmap.width * bitmap.height };
  },
};

export const documentPicker: DocumentPicker = {
  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) return { status: 'cancelled' };
    if (file.size > maxByteCount) return { status: 'too_large' };
    try {
      const content = new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
      return { status: 'picked', content };
    } catch {
      return { status: 'unreadable' };
    }
  },
};
