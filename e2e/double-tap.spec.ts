import type { Locator } from '@playwright/test';

import { buildProjectWithWalls, buildRectangleProject, buildWall } from '../test/builders/projects';
import { openExportScreen } from './support/exportScreen';
import { expect, test } from './support/planEditor';
import { captureSharedFile, createProject, getButton, importProject, tapButton } from './support/projects';

const TAP_INTERVAL_MS = 250;

/** Taps twice near the right edge of `control`. The clock is paused, so a slow machine cannot separate the taps. */
async function doubleTapControl(control: Locator) {
  const page = control.page();
  // Waits until the control is at rest. A trial tap would send real touches, which can press it.
  await control.hover({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.touchscreen.tap(x + width - 20, y + height / 2);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x + width - 24, y + height / 2 + 4);
  await page.clock.resume();
}

test('a double tap on Fix applies one fix', async ({ page }) => {
  const partitions = [3, 6, 9].map((x) => buildWall([x, 0], [x, 4]));
  const { walls } = buildRectangleProject({ width: 12, depth: 4 });
  await importProject(page, buildProjectWithWalls([...walls, ...partitions]));
  await page.getByRole('button', { name: /^Review/ }).tap();
  await expect(page.getByText('4 things to check')).toBeVisible();
  await doubleTapControl(page.getByRole('button', { name: /^Fix: / }).first());
  await tapButton(page, 'Undo');
  await tapButton(page, 'Back');

  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a double tap on Export does not cancel it', async ({ page }) => {
  await importProject(page, buildRectangleProject());
  await openExportScreen(page);
  const { name } = await captureSharedFile(page, () => doubleTapControl(getButton(page, 'Export PDF')));

  expect(name).toContain('Test.pdf');
});

test('a double tap on a catalog tile does not reach the plan, which would deselect the item', async ({
  page,
  editor,
}) => {
  await importProject(page, buildRectangleProject({ width: 12, depth: 10 }));
  await editor.activateTool('object');
  await page.getByRole('searchbox').fill('3-seat sofa');
  await expect(page.getByRole('heading', { name: /\d+ result/ })).toBeVisible();
  await doubleTapControl(getButton(page, '3-seat sofa, 2.30 × 0.91 m'));
  await editor.getView();

  await expect(editor.getField('Width')).toHaveValue('2.30');
});

test('a double tap on Undo reverts two edits', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('wall');
  await editor.tapPoints([0, 0], [4, 0], [4, 3]);
  await doubleTapControl(getButton(page, 'Undo'));

  await expect(getButton(page, 'Undo')).toBeDisabled();
});
