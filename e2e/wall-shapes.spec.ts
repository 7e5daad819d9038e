import { buildFourRoomHouse } from '@test/builders/wallShapes';

import { expect, test } from './support/planEditor';
import { importProject, tapButton, waitUntilSaved } from './support/projects';
import { startHandleDrag } from './support/wallShapes';

test('a kitchen that is opened up and given a curved wall survives a restart', async ({
  page,
  editor,
  touch,
}) => {
  await importProject(page, buildFourRoomHouse());
  await editor.selectElementAt([3.2, 3]);
  await expect(page.getByText('4.00 m of 8.00 m')).toBeVisible();
  await tapButton(page, 'Open up');

  await editor.selectElementAt([1, 0]);
  await startHandleDrag({ page, editor, touch }, 'bend', [2, 0], [0, -1]);
  await touch.releasePointer();
  await editor.submitField('Radius', '1');
  await expect(
    page.getByText('The radius must be at least half the distance between the ends'),
  ).toBeVisible();
  await editor.submitField('Radius', '2.2');
  await waitUntilSaved(page);

  await page.reload();
  await editor.selectElementAt([2, -1.28]);
  await expect(editor.getField('Radius')).toHaveValue('2.20');
  await editor.selectElementAt([1, 1.8]);
  await expect(page.getByRole('heading', { name: 'Kitchen' })).toBeVisible();
});
