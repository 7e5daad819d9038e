import { parseLength, type Point } from '@atrio/engine';
import { expect, type Locator, type Page } from '@playwright/test';

import type { ToolbarToolId } from '../../apps/mobile/lib/editor-tools/toolId';
import { test as base } from './fixtures';
import { getButton, getTexts } from './projects';
import type { ScreenPoint, TouchInput } from './touch';

/** A sheet measures its content and then itself before the canvas starts to move clear of it. */
const SHEET_LAYOUT_FRAME_COUNT = 5;

/** Drives the plan editor by touch. Points are plan coordinates in meters. */
export class PlanEditor {
  readonly canvas: Locator;

  constructor(
    private readonly page: Page,
    private readonly touch: TouchInput,
  ) {
    this.canvas = page.getByTestId('plan-canvas');
  }

  /** Reads the visible part of the plan from the canvas's accessibility label, once it has stopped moving. */
  async getView() {
    let label = '';
    await expect(async () => {
      const previousLabel = await this.canvas.getAttribute('aria-label');
      for (let index = 0; index < SHEET_LAYOUT_FRAME_COUNT; index++) await this.touch.waitForFrame();
      label = (await this.canvas.getAttribute('aria-label'))!;
      expect(await this.canvas.getAttribute('aria-busy')).not.toBe('true');
      expect(label).toBe(previousLabel);
    }).toPass({ intervals: [50] });
    const [width, centerX, centerY] = [...label.matchAll(/: (-?)([^;]+)/g)].map(
      ([, sign, text]) => (sign ? -1 : 1) * parseLength(text, 'metric')!,
    );
    return { width, centerX, centerY };
  }

  async toScreenPoints(...points: Point[]): Promise<ScreenPoint[]> {
    const { width, centerX, centerY } = await this.getView();
    const box = (await this.canvas.boundingBox())!;
    const scale = box.width / width;
    return points.map(([x, y]) => ({
      x: box.x + box.width / 2 + (x - centerX) * scale,
      y: box.y + box.height / 2 - (y - centerY) * scale,
    }));
  }

  /** Closes an open properties sheet first, because it covers the tool bar. */
  async activateTool(toolId: ToolbarToolId) {
    await this.closeSheet();
    const toolButton = this.page
      .getByRole('toolbar')
      .getByRole('button', { name: getTexts().editor.tools[toolId], exact: true });
    // A scroll event cancels a press, so the tool bar must scroll before the tap starts.
    await toolButton.scrollIntoViewIfNeeded();
    await toolButton.tap();
  }

  async closeSheet() {
    await this.getView();
    const closeButton = getButton(this.page, getTexts().common.actions.close);
    if (await closeButton.isVisible()) await closeButton.tap();
  }

  /** Taps the chip of an inactive floor, or its row in the list if the chip does not fit. */
  async activateFloor(floorName: string) {
    await this.closeSheet();
    const chip = getButton(this.page, floorName);
    const listButton = getButton(this.page, getTexts().editor.floors.all);
    const listRow = this.page.getByRole('radio', { name: floorName });
    const activeChip = getButton(this.page, getTexts().editor.floors.edit.replace('{{name}}', floorName));
    await chip.or(listButton).first().tap();
    await listRow.or(activeChip).waitFor();
    if (await listRow.isVisible()) await listRow.tap();
  }

  async tapPoints(...points: Point[]) {
    for (const point of points) {
      const [position] = await this.toScreenPoints(point);
      await this.touch.tapPoint(position);
    }
  }

  async longPressPoint(point: Point) {
    const [position] = await this.toScreenPoints(point);
    await this.touch.pressPointer(position);
    await this.page.getByText(getTexts().editor.hints.multiSelectRelease).waitFor();
    await this.touch.releasePointer();
  }

  /** Drags from `start` to `end` and keeps the finger down. */
  async startDrag(start: Point, end: Point) {
    const [startPosition, endPosition] = await this.toScreenPoints(start, end);
    await this.touch.pressPointer(startPosition);
    await this.touch.movePointer(endPosition);
  }

  async dragPointer(start: Point, end: Point) {
    await this.startDrag(start, end);
    await this.touch.releasePointer();
  }

  /** Draws four walls between (0, 0) and (width, depth). An empty project shows (0, 0) to (10, 10). */
  async drawRectangle(width: number, depth: number) {
    await this.activateTool('wall');
    await this.tapPoints([0, 0], [width, 0], [width, depth], [0, depth], [0, 0]);
  }

  async selectElementAt(point: Point) {
    await this.activateTool('select');
    await this.tapPoints(point);
  }

  getField(label: string) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async submitField(label: string, text: string) {
    await this.getField(label).fill(text);
    await this.getField(label).press('Enter');
  }
}

export const test = base.extend<{ editor: PlanEditor }>({
  editor: async ({ page, touch }, use) => {
    await use(new PlanEditor(page, touch));
  },
});

export { expect };
