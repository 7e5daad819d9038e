import { test } from '../../e2e/support/fixtures';
import { getTexts, tapButton } from '../../e2e/support/projects';
import { openGallery } from '../../e2e/support/templates';
import { saveScreenshot } from './saveScreenshot';

// React logs the error that an error boundary catches.
test.use({ errorGuard: null });

// Loading a project needs no angles, but drawing or reviewing it does.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    Math.atan2 = () => {
      throw new Error('Simulated failure of Math.atan2');
    };
  }),
);

test('crashes inside and outside a project', async ({ page }) => {
  const { backToProjects, crash, empty } = getTexts().projects;
  await page.goto('/project/template-garden-house');
  await page.getByText(crash.title).waitFor();
  await saveScreenshot(page, 'crash-project');

  await tapButton(page, backToProjects);
  await openGallery(page);
  await page.getByRole('button', { name: /^(Garden house|Casa con jardín)$/ }).tap();
  await page.getByText(crash.title).waitFor();
  await saveScreenshot(page, 'crash');

  await tapButton(page, getTexts().common.actions.retry);
  await page.getByText(empty.title).waitFor();
});

test('failed review', async ({ page }) => {
  await page.goto('/project/template-garden-house/review');
  await page.getByText(getTexts().review.failure.title).waitFor();
  await saveScreenshot(page, 'review-error');
});
