import { findMaterial, findOpeningStyle, TRADES } from '@atrio/catalog';

import { getTotal, importBudget, openLine, scrollToText, submitPrice } from '../../e2e/support/budget';
import { expect, test } from '../../e2e/support/fixtures';
import { getLanguage, getTexts, simulateDevice, tapButton } from '../../e2e/support/projects';
import { buildFurnishedHouse } from '../../test/builders/furnishedHouse';
import { buildGridProject } from '../../test/builders/grids';
import { buildPlacedObject } from '../../test/builders/objects';
import { buildGardenHouse } from '../../test/builders/projects';
import { buildTownHouse } from '../../test/builders/townHouse';
import { saveScreenshot } from './saveScreenshot';

function getMaterialName(id: string) {
  return findMaterial(id)!.name[getLanguage()];
}

test('budget lines', async ({ page }) => {
  const { budget, common } = getTexts();
  await importBudget(page, buildGardenHouse());
  await submitPrice(page, getMaterialName('brick'), '50');
  await saveScreenshot(page, 'budget');

  await openLine(page, getMaterialName('brick'));
  await saveScreenshot(page, 'budget-arithmetic');
  await tapButton(page, common.actions.close);

  await page.getByRole('checkbox').nth(1).tap();
  await submitPrice(page, getMaterialName('brick'), '-5');
  await saveScreenshot(page, 'budget-invalid-price');

  await simulateDevice(page, { isStorageFull: true });
  await tapButton(page, budget.share.title);
  await tapButton(page, budget.share.budgetCsv);
  await expect(page.getByRole('dialog')).toBeVisible();
  await saveScreenshot(page, 'budget-storage-full');
});

test('labor, own lines and percentages', async ({ page }) => {
  const { budget, common } = getTexts();
  const windowName = findOpeningStyle('window-casement')!.name[getLanguage()];
  const builderName = TRADES.builder.name[getLanguage()];
  await importBudget(page, buildGardenHouse());
  await scrollToText(page, windowName);
  await openLine(page, windowName);
  await saveScreenshot(page, 'budget-sizes');
  await tapButton(page, common.actions.close);

  await scrollToText(page, builderName);
  await openLine(page, builderName);
  await page.getByRole('switch', { name: budget.line.ownLabor }).tap();
  await saveScreenshot(page, 'budget-labor');
  await tapButton(page, common.actions.close);

  await scrollToText(page, budget.custom.add);
  await tapButton(page, budget.custom.add);
  await page.getByRole('textbox', { name: budget.custom.fields.name, exact: true }).fill('Architect');
  await tapButton(page, budget.custom.save);
  await saveScreenshot(page, 'budget-own-line');

  await page.getByRole('textbox', { name: budget.custom.fields.unitPrice }).fill('8000');
  await tapButton(page, budget.custom.save);
  await page.mouse.wheel(0, 2000);
  await saveScreenshot(page, 'budget-percentages');
});

test('rooms and shopping list', async ({ page }) => {
  const { budget, common } = getTexts();
  await importBudget(page, buildGardenHouse());
  await page.getByRole('tab', { name: budget.tabs.room }).tap();
  await page.getByRole('checkbox').nth(2).tap();
  await saveScreenshot(page, 'budget-rooms');

  await page.getByRole('button', { name: /^(Left out|Excluido):/ }).tap();
  await saveScreenshot(page, 'budget-omissions');
  await tapButton(page, common.actions.close);

  await page.getByRole('button', { name: /^Living room, / }).tap();
  await page.mouse.move(100, 400);
  await page.mouse.wheel(0, 380);
  await saveScreenshot(page, 'budget-room-lines');

  await page.getByRole('tab', { name: budget.tabs.shopping }).tap();
  await page.getByRole('checkbox').nth(1).tap();
  await saveScreenshot(page, 'budget-to-buy');

  await tapButton(page, budget.shopping.editPack.replace('{{name}}', getMaterialName('paint-white')));
  await saveScreenshot(page, 'budget-pack-size');
  await tapButton(page, common.actions.cancel);

  await tapButton(page, budget.share.title);
  await saveScreenshot(page, 'budget-share');
});

test('currency', async ({ page }) => {
  const { budget, common } = getTexts();
  await importBudget(page, buildGardenHouse());
  await submitPrice(page, getMaterialName('brick'), '50');
  await tapButton(page, budget.currency.change.replace('{{currency}}', 'USD'));
  await saveScreenshot(page, 'budget-currencies');

  await page.getByRole('radio', { name: /colombian/i }).tap();
  await page.getByRole('dialog').getByRole('textbox').fill('4100');
  await saveScreenshot(page, 'budget-exchange-rate');

  await tapButton(page, budget.currency.apply);
  await saveScreenshot(page, 'budget-large-amounts');

  await tapButton(page, common.actions.back);
  await saveScreenshot(page, 'budget-running-total');
});

test('missing exchange rate', async ({ page }) => {
  await importBudget(page, { ...buildGardenHouse(), currency: 'EUR' });
  await saveScreenshot(page, 'budget-missing-rate');
});

test('imperial project with two floors', async ({ page }) => {
  const objects = ['shower-walk-in', 'antique-loom'].map((catalogId) => buildPlacedObject(catalogId));
  await importBudget(page, { ...buildTownHouse(), unit: 'imperial', objects });
  await saveScreenshot(page, 'budget-imperial');

  await scrollToText(page, 'antique-loom');
  await saveScreenshot(page, 'budget-unknown-item');
});

test('line with many elements', async ({ page }) => {
  await importBudget(page, buildGridProject(220));
  await openLine(page, getMaterialName('paint-white'));
  await saveScreenshot(page, 'budget-many-elements');
});

test('template budget', async ({ page }) => {
  await page.goto('/project/template-garden-house/budget');
  await expect(getTotal(page)).toBeVisible();
  await saveScreenshot(page, 'budget-template');
});

test('price list', async ({ page }) => {
  const { budget, common } = getTexts();
  await importBudget(page, buildFurnishedHouse());
  await tapButton(page, budget.priceList.title);
  await page.getByRole('tab').last().tap();
  await saveScreenshot(page, 'price-list-no-overrides');

  await page.getByRole('tab').first().tap();
  await submitPrice(page, getMaterialName('brick'), '50');
  await saveScreenshot(page, 'price-list');

  await tapButton(page, budget.priceList.resetAll);
  await saveScreenshot(page, 'price-list-reset-all');
  await tapButton(page, common.actions.cancel);

  await page.getByPlaceholder(budget.priceList.search).fill('sliding');
  await saveScreenshot(page, 'price-list-search');

  await page.getByPlaceholder(budget.priceList.search).fill('zzz');
  await saveScreenshot(page, 'price-list-no-results');
});
