import type { FileExchange, PickedFile } from '../../src/services/ports';

const objectUrls: string[] = [];

function downloadFile(url: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  return Promise.resolve();
}

function toPickedFile(file: File): PickedFile {
  return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** Downloads stand in for the share sheet, and a file input for the document picker. */
export const browserFiles: FileExchange = {
  shareImage: (pngUri) => downloadFile(pngUri, 'stridejar.png'),
  shareTextFile: ({ name, mimeType, text }) => {
    const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
    objectUrls.push(url);
    return downloadFile(url, name);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file === undefined ? null : toPickedFile(file));
      });
      input.click();
    }),
  deleteSharedFiles: () => {
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
    return Promise.resolve();
  },
};
