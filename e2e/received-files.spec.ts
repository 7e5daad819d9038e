import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { createProject, tapButton } from './support/projects';

/** In the preview, a dropped file stands in for one that another app opens in Atrio. */
async function dropFile(page: Page, name: string, text: string) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text], file.name));
      return transfer;
    },
    { name, text },
  );
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('a project from another app opens in place of the open one', async ({ page }) => {
  await createProject(page);
  await dropFile(page, 'attachment', readFileSync('test/fixtures/garden-house.json', 'utf8'));
  await expect(page.getByText('Project imported')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Actions for / })).toHaveCount(2);
});
