import type { FileStorage } from '@/lib/services/fileStorage';
import type { ViewCapture } from '@/lib/services/viewCapture';

import { writeBlob } from './browserFiles';

/** Unlike a browser's default WebGL canvas, a phone's GL view keeps its last frame and has a stencil buffer. */
function applyPhoneContextAttributes(): void {
  HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
    apply: (getContext, canvas, [contextId, attributes]) =>
      Reflect.apply(getContext, canvas, [
        contextId,
        { ...attributes, preserveDrawingBuffer: true, stencil: true },
      ]),
  });
}

/** Returns a ViewCapture that captures the first canvas inside a view. */
export function createCanvasCapture(fileStorage: FileStorage): ViewCapture {
  applyPhoneContextAttributes();
  return {
    async captureView(view) {
      const canvas = view instanceof HTMLElement ? view.querySelector('canvas') : null;
      const blob =
        canvas && (await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/jpeg')));
      if (!blob) throw new Error('view contains no canvas that can be captured');
      return writeBlob(fileStorage, 'photo.jpg', blob);
    },
  };
}
