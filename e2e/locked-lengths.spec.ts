import { expect, test } from './support/planEditor';
import { createProject, getButton, tapButton, waitUntilSaved } from './support/projects';

test('tape figures that are typed into a sketch hold through later figures and a restart', async ({
  page,
  editor,
}) => {
  await createProject(page, 'Flat', 'imperial');
  await editor.drawRectangle(9, 6);
  await editor.dragPointer([5, 0], [5, 6]);
  await editor.selectElementAt([2, 3]);
  await editor.submitField('Inside width', `15' 6"`);
  await expect(editor.getField('Inside depth')).toBeFocused();
  await editor.submitField('Inside depth', '12');
  await editor.closeSheet();
  await editor.selectElementAt([7, 2]);
  await editor.submitField('Inside width', '11');
  await editor.submitField('Inside depth', `12' 2"`);
  await expect(page.getByText(`That disagrees by 2" with a locked length: 12' in Room`)).toBeVisible();
  await tapButton(page, 'Release it and apply');
  await waitUntilSaved(page);
  await page.reload();
  await editor.selectElementAt([2, 2]);

  await expect(editor.getField('Inside width')).toHaveValue(`15' 6"`);
  await expect(editor.getField('Inside depth')).toHaveValue(`12' 2"`);
  await expect(getButton(page, 'Release the lock on Inside width')).toBeVisible();
  await expect(getButton(page, 'Release the lock on Inside depth')).toBeHidden();
});
