import { buildRectangleProject } from '@test/builders/projects';

import { expect, test } from './support/planEditor';
import { importProject, selectOption, waitUntilSaved } from './support/projects';

const NOTE_FIELD = 'Text (up to 300 characters)';
const NOTE_TEXT = 'Boiler <here>\nAsk Andrés & Co';

test('keeps a note, and a dimension that follows its wall, through a restart', async ({ page, editor }) => {
  await importProject(page, buildRectangleProject({ width: 6, depth: 6 }));
  await editor.activateTool('measure');
  await selectOption(page, 'Dimension');
  await editor.dragPointer([0, 1.5], [6, 1.6]);
  await selectOption(page, 'Note');
  await editor.dragPointer([1, 5], [3, 4.5]);
  await expect(editor.getField(NOTE_FIELD)).toBeFocused();
  await editor.getField(NOTE_FIELD).fill(NOTE_TEXT);

  await editor.selectElementAt([6, 3]);
  await editor.submitField('Thickness', '0.4');
  await waitUntilSaved(page);
  await page.reload();

  await editor.selectElementAt([2, 1.5]);
  await expect(page.getByText('5.70 m')).toBeVisible();
  await expect(page.getByText('It follows what it measures')).toBeVisible();
  await editor.selectElementAt([3, 4.5]);
  await expect(editor.getField(NOTE_FIELD)).toHaveValue(NOTE_TEXT);
});
