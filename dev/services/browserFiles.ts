import type { PickedFile } from '@/lib/services/filePicker';
import type { FileStorage } from '@/lib/services/fileStorage';

import { getFileName } from './memoryFileStorage';

export async function createObjectUrl(fileStorage: FileStorage, uri: string): Promise<string> {
  return URL.createObjectURL(new Blob([new Uint8Array(await fileStorage.readBytes(uri))]));
}

/** Stands in for the share sheet and the photo library. */
export async function downloadFile(fileStorage: FileStorage, uri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await createObjectUrl(fileStorage, uri);
  link.download = getFileName(uri);
  link.click();
  URL.revokeObjectURL(link.href);
}

export async function writeBlob(fileStorage: FileStorage, fileName: string, blob: Blob): Promise<string> {
  return fileStorage.writeFile(fileName, [new Uint8Array(await blob.arrayBuffer())]);
}

export function showFileChooser(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function pickBrowserFile(fileStorage: FileStorage): Promise<PickedFile | null> {
  const file = await showFileChooser();
  if (!file) return null;
  return { uri: await writeBlob(fileStorage, file.name, file), name: file.name, byteCount: file.size };
}
