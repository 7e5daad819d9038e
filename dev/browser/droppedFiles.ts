import { receiveFile } from '@/lib/receivedFiles';
import type { FileStorage } from '@/lib/services/fileStorage';

/** A file that is dropped on the page stands in for one that another app opens in Atrio. */
export function receiveDroppedFiles(fileStorage: FileStorage): void {
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', async (event) => {
    event.preventDefault();
    for (const file of Array.from(event.dataTransfer?.files ?? [])) {
      receiveFile(await fileStorage.writeFile(file.name, [new Uint8Array(await file.arrayBuffer())]));
    }
  });
}
