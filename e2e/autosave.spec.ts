import { expect, test } from './support/planEditor';
import { createProject, simulateDevice, tapButton, waitUntilSaved } from './support/projects';

test('the thumbnail shows an edit as soon as the editor closes', async ({ page, editor }) => {
  await createProject(page, 'Cabin');
  await editor.drawRectangle(4, 3);
  await tapButton(page, 'Back');

  await expect(page.getByRole('img', { name: 'Plan of Cabin' })).toBeVisible();
});

test('an edit on a full disk is saved once there is space', async ({ page, editor }) => {
  await createProject(page, 'Cabin');
  await simulateDevice(page, { isStorageFull: true });
  await editor.activateTool('wall');
  await editor.dragPointer([0, 0], [4, 0]);
  await expect(page.getByText('Not enough space')).toBeVisible();

  await simulateDevice(page, { isStorageFull: false });
  await waitUntilSaved(page);
  await page.goto('/');
  await expect(page.getByRole('img', { name: 'Plan of Cabin' })).toBeVisible();
});
