import { openBudget } from '../../e2e/support/budget';
import { openExportScreen } from '../../e2e/support/exportScreen';
import { test } from '../../e2e/support/fixtures';
import { createProject, getTexts, tapButton } from '../../e2e/support/projects';
import { saveScreenshot, saveTransientScreenshot } from './saveScreenshot';

test('budget, export and review of an empty project', async ({ page }) => {
  const { budget, common, editor, review } = getTexts();
  await createProject(page);
  await openBudget(page);
  await page.getByText(budget.empty.title).waitFor();
  await saveScreenshot(page, 'budget-empty');
  await tapButton(page, common.actions.back);

  await openExportScreen(page);
  await saveScreenshot(page, 'export-empty');
  await tapButton(page, common.actions.back);

  await page.getByRole('toolbar').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await page.getByRole('button', { name: editor.topBar.review }).tap();
  await page.getByText(review.loading).waitFor();
  await saveTransientScreenshot(page, 'review-loading');

  await page.clock.resume();
  await page.getByText(review.empty.title).waitFor();
  await saveScreenshot(page, 'review-empty');
});
