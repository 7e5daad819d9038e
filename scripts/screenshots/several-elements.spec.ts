import { test } from '../../e2e/support/planEditor';
import { getTexts, tapButton } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

test('several elements', async ({ page, editor, touch }) => {
  const { editor: texts, common } = getTexts();
  await page.goto('/project/template-garden-house');
  await editor.longPressPoint([0, 1.5]);
  await editor.startDrag([5.6, 8.5], [10.5, 3]);
  await saveScreenshot(page, 'selection-box');
  await touch.releasePointer();
  await editor.getView();
  await saveScreenshot(page, 'selection-bar');
  await tapButton(page, common.actions.more);
  await editor.getField(texts.fields.thickness).hover({ trial: true });
  await saveScreenshot(page, 'selection-sheet');
  await tapButton(page, texts.selection.selectFloor);
  await tapButton(page, texts.selection.mirror);
  await editor.getView();
  await saveScreenshot(page, 'selection-mirrored');
});
