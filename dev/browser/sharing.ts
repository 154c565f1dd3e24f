import type { Sharing, TextFile } from '../../platform/documents';

function downloadFile({ fileName, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

export const sharing: Sharing = {
  shareText: text =>
    downloadFile({ fileName: 'stillgood.txt', mimeType: 'text/plain', content: text }),
  shareFile: downloadFile,
  // A download leaves no copy behind.
  deleteExports: () => Promise.resolve(),
};
