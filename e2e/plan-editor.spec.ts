import { getLine, getLineTotal, openBudget } from './support/budget';
import { expect, test } from './support/planEditor';
import { createProject, getButton, importProject, selectOption, tapButton } from './support/projects';

test('acceptance 3: a parallel wall of equal length appears 3 m away', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('wall');
  await editor.dragPointer([0, 2], [4, 2]);
  await editor.activateTool('parallelWall');
  await editor.tapPoints([1, 2]);
  await editor.getField('Distance').fill('3 m');
  await tapButton(page, 'Add wall');

  await expect(editor.getField('Length')).toHaveValue('4.00');
  await tapButton(page, 'More');
  await expect(editor.getField('Start Y')).toHaveValue('5.00');
  await expect(editor.getField('End Y')).toHaveValue('5.00');
});

test('acceptance 4: a window wider than its wall is rejected', async ({ page, editor }) => {
  await createProject(page);
  await editor.activateTool('wall');
  await editor.dragPointer([4, 4], [5, 4]);
  await editor.activateTool('window');
  await editor.tapPoints([4.5, 4], [4.5, 4]);
  const previousWidth = await editor.getField('Width').inputValue();
  await editor.submitField('Width', '1.5');

  await expect(page.getByText('Opening does not fit the wall')).toBeVisible();
  await expect(editor.getField('Width')).toHaveValue(previousWidth);
});

test('acceptance 8: moving a wall of a template edits a copy', async ({ page, editor }) => {
  await page.goto('/project/template-garden-house');
  await editor.dragPointer([0, 7], [1, 7]);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await tapButton(page, 'Back');
  await tapButton(page, 'Garden house');
  await page.getByRole('button', { name: 'floor settings' }).tap();
  await expect(page.getByText('66.78 m²', { exact: true })).toBeVisible();

  await page.goto('/project/template-garden-house');
  await page.getByRole('button', { name: 'floor settings' }).tap();
  await expect(page.getByText('74.58 m²')).toBeVisible();
});

test('a second finger during a wall drag zooms and adds no wall', async ({ page, editor, touch }) => {
  await createProject(page);
  await editor.activateTool('wall');
  const initialView = await editor.getView();
  const [secondStart, secondEnd] = await editor.toScreenPoints([6, 4], [9, 4]);
  await editor.startDrag([0, 4], [3, 4]);
  await expect(page.getByText('Lift to place the wall')).toBeVisible();
  await touch.pressPointer(secondStart, 1);
  await touch.movePointer(secondEnd, 1);
  await touch.releasePointer(1);
  await touch.releasePointer(0);

  expect((await editor.getView()).width).toBeCloseTo(initialView.width / 2, 1);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a wall that is dragged to the edge of the canvas scrolls the plan', async ({ page, editor, touch }) => {
  await createProject(page);
  await editor.activateTool('wall');
  const { centerX, width } = await editor.getView();
  await editor.startDrag([2, 4], [centerX + 0.49 * width, 4]);
  const [edgePosition] = await editor.toScreenPoints([centerX + 0.49 * width, 5]);
  await touch.movePointer(edgePosition);
  await touch.releasePointer();

  await expect.poll(async () => (await editor.getView()).centerX).toBeGreaterThan(centerX);
});

test('rooms that are typed from tape measurements have that floor area in the budget', async ({
  page,
  editor,
}) => {
  await createProject(page, 'Flat', 'imperial');
  await editor.activateTool('room');
  await editor.dragPointer([4, 2], [9, 6]);
  await editor.submitField('Inside width', '16');
  await editor.submitField('Inside depth', '12 6');
  await editor.activateTool('room');
  await editor.dragPointer([1, 5], [4, 2]);
  await editor.submitField('Inside width', `10' 3"`);
  await editor.submitField('Inside depth', '8');
  await openBudget(page);

  await expect(getLine(page, 'Oak boards')).toHaveAccessibleName('Oak boards, 282.00 ft²');
});

test('Floors and paint leaves the walls of a drawn room out of the budget', async ({ page, editor }) => {
  await createProject(page);
  await editor.drawRectangle(4, 3);
  await openBudget(page);
  await selectOption(page, 'Floors and paint');

  await expect(getLineTotal(page, 'brick')).toHaveText('Left out');
});

test('one finger on empty space pans with Select', async ({ page, editor }) => {
  await importProject(page, 'test/fixtures/garden-house.json');
  const initialView = await editor.getView();
  await editor.dragPointer([1, -3], [7, -3]);

  expect((await editor.getView()).centerX).toBeCloseTo(initialView.centerX - 6, 0);
});

test('typing 5 m into a dimension of a 4 × 3 m room keeps it closed and named', async ({ page, editor }) => {
  await createProject(page);
  await editor.drawRectangle(4, 3);
  await editor.selectElementAt([2, 1.5]);
  await editor.submitField('Name', 'Studio');
  await editor.closeSheet();
  await editor.tapPoints([2, -0.9]);
  await editor.getField('Wall length').fill('5');
  await tapButton(page, 'Apply');
  await editor.tapPoints([2.5, 1.5]);

  await expect(page.getByRole('heading', { name: 'Studio' })).toBeVisible();
  await expect(editor.getField('Inside width')).toHaveValue('4.80');
  await expect(editor.getField('Inside depth')).toHaveValue('2.80');
});
