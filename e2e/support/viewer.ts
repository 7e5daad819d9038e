import { createHash } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getButton, getTexts, openProjectScreen } from './projects';
import type { TouchInput } from './touch';

declare global {
  interface Window {
    glCallCount: number;
  }
}

const IDLE_FRAME_COUNT = 5;
const JOYSTICK_TRAVEL = 50;
export const JOYSTICK_POINTER_ID = 5;

export function getSceneView(page: Page) {
  return page.getByRole('img', { name: getTexts().viewer.title });
}

/** Counts draw calls, and the uploads of programs and textures that delay them, from the next start of the app. */
export async function countGlCalls(page: Page) {
  await page.addInitScript(() => {
    window.glCallCount = 0;
    const { prototype } = WebGL2RenderingContext;
    for (const methodName of ['drawElements', 'linkProgram', 'texStorage2D'] as const) {
      const method = prototype[methodName];
      prototype[methodName] = function (this: WebGL2RenderingContext, ...parameters: unknown[]) {
        window.glCallCount += 1;
        Reflect.apply(method, this, parameters);
      };
    }
  });
}

/** Resolves once several display frames in a row have passed without a counted GL call. */
export async function waitUntilIdle(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    for (let idleFrameCount = 0; idleFrameCount < requiredFrameCount;) {
      const { glCallCount } = window;
      await new Promise(requestAnimationFrame);
      idleFrameCount = glCallCount > 0 && window.glCallCount === glCallCount ? idleFrameCount + 1 : 0;
    }
  }, IDLE_FRAME_COUNT);
}

/** Opens the viewer of the open project, or of the template with `templateId`. */
export async function openViewer(page: Page, templateId?: string) {
  await countGlCalls(page);
  if (templateId) await page.goto(`/project/template-${templateId}/viewer`);
  else await openProjectScreen(page, 'viewer');
  await getSceneView(page).waitFor();
  await waitUntilIdle(page);
}

/** Returns a hash of the canvas's pixels, without the controls above it. */
export async function captureScene(page: Page) {
  await waitUntilIdle(page);
  const dataUrl = await page
    .locator('canvas')
    .last()
    .evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
  return createHash('sha256').update(dataUrl).digest('hex');
}

/** Returns the point at the given fractions of the width and height of an element. */
export async function getElementPoint(locator: Locator, widthRatio = 0.5, heightRatio = 0.5) {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width * widthRatio, y: box.y + box.height * heightRatio };
}

export async function tapSlider(page: Page, name: string, ratio: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = (await slider.boundingBox())!;
  await slider.tap({ position: { x: width * ratio, y: height / 2 } });
}

/** Holds the joystick until `JOYSTICK_POINTER_ID` is released. */
export async function pushJoystickForward(page: Page, touch: TouchInput) {
  const { x, y } = await getElementPoint(getButton(page, getTexts().viewer.movement.joystick));
  await touch.pressPointer({ x, y: y - JOYSTICK_TRAVEL }, JOYSTICK_POINTER_ID);
}
