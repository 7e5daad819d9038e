import type { Page } from '@playwright/test';

declare global {
  interface Window {
    deferredFrame: 'none' | 'skipped' | 'requested';
  }
}

/** Makes the 3D view skip its draws to the screen until `drawDeferredFrame`. In software, one frame takes seconds. */
export async function deferFrames(page: Page) {
  await page.addInitScript(() => {
    window.deferredFrame = 'none';
    const { prototype } = WebGL2RenderingContext;
    for (const methodName of ['clear', 'drawElements', 'drawElementsInstanced'] as const) {
      const method = prototype[methodName];
      prototype[methodName] = function (this: WebGL2RenderingContext, ...parameters: unknown[]) {
        // Only expo-gl's contexts have endFrameEXP.
        if ('endFrameEXP' in this && this.getParameter(this.FRAMEBUFFER_BINDING) === null) {
          if (window.deferredFrame !== 'requested') {
            window.deferredFrame = 'skipped';
            return;
          }
          queueMicrotask(() => (window.deferredFrame = 'none'));
        }
        Reflect.apply(method, this, parameters);
      };
    }
  });
}

/** Draws one frame if any was skipped. The app draws when it returns from the background. */
export async function drawDeferredFrame(page: Page) {
  await page.evaluate(async () => {
    if (window.deferredFrame === 'skipped') window.deferredFrame = 'requested';
    while (window.deferredFrame === 'requested') {
      for (const value of ['hidden', 'visible']) {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
        await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      }
    }
  });
}
