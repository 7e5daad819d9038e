import { expect, test } from './support/planEditor';
import { createProject, selectOption, tapButton, waitUntilSaved } from './support/projects';

test('draws an open plan from typed lengths, with a half wall and a divider', async ({ page, editor }) => {
  async function expectRoom(point, name: string, area: string) {
    await editor.selectElementAt(point);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    await expect(page.getByText(area)).toBeVisible();
  }

  await createProject(page);
  await editor.activateTool('wall');
  await editor.tapPoints([0, 0]);
  for (const [length, direction] of [
    ['8.2', 'right'],
    ['5.2', 'up'],
    ['8.2', 'left'],
    ['5.2', 'down'],
  ]) {
    await editor.getField('Exact length').fill(length);
    await tapButton(page, `Draw ${direction}`);
  }

  await selectOption(page, 'Divider');
  await editor.dragPointer([2, 0], [2, 5.2]);
  await editor.activateTool('select');
  await editor.dragPointer([2, 1.5], [3, 1.5]);
  await expectRoom([1.5, 2.6], 'Room 2', '14.50 m²');

  await editor.activateTool('wall');
  await selectOption(page, 'Straight');
  await tapButton(page, 'Size of new walls: 0.20 m');
  await page.getByRole('radio', { name: 'Half wall' }).tap();
  await editor.dragPointer([7, 0], [7, 2]);
  await editor.selectElementAt([7, 1]);
  await expect(editor.getField('Height')).toHaveValue('1.10');

  await waitUntilSaved(page);
  await page.reload();
  await expectRoom([1.5, 2.6], 'Room 2', '14.50 m²');
  await editor.selectElementAt([3, 1]);
  await tapButton(page, 'Delete');
  await expectRoom([1.5, 4], 'Room', '39.81 m²');
});
