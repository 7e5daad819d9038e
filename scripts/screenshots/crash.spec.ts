import { test } from '../../e2e/support/fixtures';
import { createProject, getTexts } from '../../e2e/support/projects';
import { saveScreenshot } from './saveScreenshot';

// React logs the error that an error boundary catches.
test.use({ errorGuard: null });

test('crash while a card formats its date', async ({ page }) => {
  await createProject(page);
  await page.clock.setFixedTime('2100-01-01');
  await page.addInitScript(() => {
    Date.prototype.toLocaleDateString = () => {
      throw new Error('Simulated failure of toLocaleDateString');
    };
  });
  await page.goto('/');
  await page.getByText(getTexts().projects.crash.title).waitFor();
  await saveScreenshot(page, 'crash');
});
