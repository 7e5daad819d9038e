import type { CDPSession, Page } from '@playwright/test';

export interface ScreenPoint {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 8;

/** Sends multi-touch input through the DevTools protocol. A `pointerId` identifies one finger. */
export class TouchInput {
  private readonly positions = new Map<number, ScreenPoint>();

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async pressPointer(position: ScreenPoint, pointerId = 0) {
    await this.waitUntilTouchable(position);
    this.positions.set(pointerId, position);
    await this.dispatchEvent('touchStart', [...this.positions.keys()]);
  }

  async movePointer(target: ScreenPoint, pointerId = 0) {
    await this.movePointers(new Map([[pointerId, target]]));
  }

  /** Moves several pressed pointers at the same time. `targets` is keyed by pointer id. */
  async movePointers(targets: Map<number, ScreenPoint>) {
    const startPositions = new Map(this.positions);
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const ratio = step / MOVE_STEP_COUNT;
      for (const [pointerId, target] of targets) {
        const start = startPositions.get(pointerId)!;
        this.positions.set(pointerId, {
          x: start.x + (target.x - start.x) * ratio,
          y: start.y + (target.y - start.y) * ratio,
        });
      }
      await this.dispatchEvent('touchMove', [...this.positions.keys()]);
    }
  }

  async releasePointer(pointerId = 0) {
    await this.dispatchEvent('touchEnd', [pointerId]);
    this.positions.delete(pointerId);
  }

  async tapPoint(position: ScreenPoint) {
    await this.waitUntilTouchable(position);
    await this.page.touchscreen.tap(position.x, position.y);
    await this.waitForFrame();
  }

  async dragPointer(start: ScreenPoint, end: ScreenPoint) {
    await this.pressPointer(start);
    await this.movePointer(end);
    await this.releasePointer();
  }

  /** Moves two pointers horizontally around `center` from `startDistance` apart to `endDistance` apart. */
  async pinchPointers(center: ScreenPoint, startDistance: number, endDistance: number) {
    const getPosition = (offsetX: number) => ({ x: center.x + offsetX, y: center.y });
    await this.pressPointer(getPosition(-startDistance / 2), 0);
    await this.pressPointer(getPosition(startDistance / 2), 1);
    await this.movePointers(
      new Map([
        [0, getPosition(-endDistance / 2)],
        [1, getPosition(endDistance / 2)],
      ]),
    );
    await this.releasePointer(1);
    await this.releasePointer(0);
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', pointerIds: number[]) {
    const touchPoints = pointerIds.map((id) => ({ id, ...this.positions.get(id)! }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await this.waitForFrame();
  }

  /** A touch at the position of the last tap would be ignored as part of a double tap. A locator waits too. */
  private async waitUntilTouchable(position: ScreenPoint) {
    await this.page.waitForFunction(
      ({ x, y }) => !document.elementFromPoint(x, y)?.matches('[data-testid="double-tap-guard"]'),
      position,
    );
  }

  async waitForFrame() {
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
