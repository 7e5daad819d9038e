import type { Project } from '@atrio/engine';
import { expect, type Page } from '@playwright/test';

import { getTexts, importProject, tapButton } from './projects';

/** Opens the budget from the plan editor. */
export async function openBudget(page: Page) {
  await tapButton(page, getTexts().editor.topBar.budget);
  await page.waitForURL(/\/budget/);
}

export function getTotal(page: Page) {
  return page.getByTestId('budget-total');
}

export async function importBudget(page: Page, project: Project) {
  await importProject(page, project);
  await openBudget(page);
  await getTotal(page).waitFor();
}

/** Returns the button with the name and quantity of a line. */
export function getLine(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}, `) }).first();
}

/** Taps the name of a line. The center of its row can be inside the price field. */
export async function openLine(page: Page, name: string) {
  await getLine(page, name).tap({ position: { x: 80, y: 20 } });
}

export function getLineTotal(page: Page, itemId: string) {
  return page.getByTestId(`line-total-${itemId}`);
}

/** An item has a field in each of its lines, such as paint on walls and on ceilings. */
export function getPriceField(page: Page, name: string) {
  return page
    .getByRole('textbox', {
      name: getTexts().budget.price.label.replace('{{name}}', name),
      exact: true,
    })
    .first();
}

export async function submitPrice(page: Page, name: string, text: string) {
  const field = getPriceField(page, name);
  await field.tap();
  await field.fill(text);
  await field.press('Enter');
}

/** Scrolls down until `text` exists. The list is virtualized, so it has only the rows near the viewport. */
export async function scrollToText(page: Page, text: string) {
  const target = page.getByText(text).filter({ visible: true }).first();
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height * 0.7);
  await expect(async () => {
    if (!(await target.isVisible())) await page.mouse.wheel(0, 250);
    await target.scrollIntoViewIfNeeded({ timeout: 1000 });
  }).toPass({ intervals: [0] });
}
