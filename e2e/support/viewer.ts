import { createHash } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { getButton, getTexts, openProjectScreen } from './projects';
import type { TouchInput } from './touch';

declare global {
  interface Window {
    drawCallCount: number;
  }
}

const IDLE_FRAME_COUNT = 5;
const JOYSTICK_TRAVEL = 50;
export const JOYSTICK_POINTER_ID = 5;

export function getSceneView(page: Page) {
  return page.getByRole('img', { name: getTexts().viewer.title });
}

async function countDrawCalls(page: Page) {
  await page.addInitScript(() => {
    window.drawCallCount = 0;
    WebGL2RenderingContext.prototype.drawElements = new Proxy(WebGL2RenderingContext.prototype.drawElements, {
      apply(drawElements, context, parameters) {
        window.drawCallCount += 1;
        return Reflect.apply(drawElements, context, parameters);
      },
    });
  });
}

/** Resolves once several display frames in a row have passed without a draw call. */
export async function waitUntilIdle(page: Page) {
  await page.evaluate(async (requiredFrameCount) => {
    for (let idleFrameCount = 0; idleFrameCount < requiredFrameCount;) {
      const { drawCallCount } = window;
      await new Promise(requestAnimationFrame);
      idleFrameCount = drawCallCount > 0 && window.drawCallCount === drawCallCount ? idleFrameCount + 1 : 0;
    }
  }, IDLE_FRAME_COUNT);
}

/** Opens the viewer of the open project, or of the template with `templateId`. */
export async function openViewer(page: Page, templateId?: string) {
  await countDrawCalls(page);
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
