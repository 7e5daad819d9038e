import type { Page } from '@playwright/test';

import { expect, test } from '../../e2e/support/planEditor';
import { getTexts, importProject } from '../../e2e/support/projects';
import { buildPlacedObject } from '../../test/builders/objects';
import { buildDoor, buildWall, buildWindow, UPPER_FLOOR_ID } from '../../test/builders/projects';
import {
  appendWalls,
  buildFaultyHouse,
  buildHallwayHouse,
  updateRoomAt,
} from '../../test/builders/reviewCases';
import { buildElevator, buildRamp } from '../../test/builders/structures';
import { saveScreenshot } from './saveScreenshot';

function getFixButtons(page: Page) {
  return page.getByRole('button', { name: `${getTexts().review.fix.action}:` });
}

test('review issues', async ({ page, editor }) => {
  const { review } = getTexts();
  const formatIssueCount = (count: number) => review.issueCount_other.replace('{{count}}', String(count));
  await importProject(page, buildFaultyHouse());
  await page.getByRole('button', { name: formatIssueCount(4) }).tap();
  await getFixButtons(page).first().waitFor();
  await saveScreenshot(page, 'review-issues');

  await getFixButtons(page).first().tap();
  await expect(page.getByText(formatIssueCount(3))).toBeVisible();
  await saveScreenshot(page, 'review-fixed');

  await page.getByRole('button', { name: review.issues.riserExceedsLimit.title }).first().tap();
  await editor.getView();
  await saveScreenshot(page, 'review-element-in-plan');
});

test('review with long names and imperial units', async ({ page }) => {
  const house = updateRoomAt(buildFaultyHouse(), [8, 6], {
    name: 'Guest bedroom for the grandparents on the north garden side',
  });
  await importProject(page, {
    ...appendWalls(house, buildWall([1, 7], [3, 7]), buildWall([3, 0.25], [3, 2])),
    unit: 'imperial',
    stairs: [],
    openings: [...house.openings, buildWindow({ wallId: 'wall-3', offset: 6.2 })],
    objects: [buildPlacedObject('sofa-three-seat', { x: 0.6, y: 4 })],
  });
  await page.getByRole('button', { name: getTexts().editor.topBar.review }).tap();
  await getFixButtons(page).first().waitFor();
  await saveScreenshot(page, 'review-many-issues');
});

test('review of a missing stair, then of unnamed rooms', async ({ page }) => {
  const { review, editor } = getTexts();
  await importProject(page, buildHallwayHouse({ stairs: [] }));
  await page.getByRole('button', { name: editor.topBar.review }).tap();
  await getFixButtons(page).first().waitFor();
  await saveScreenshot(page, 'review-missing-stair');

  await getFixButtons(page).first().tap();
  await expect(page.getByText(review.success.skippedList)).toBeVisible();
  await saveScreenshot(page, 'review-skipped-checks');
});

test('review of collisions', async ({ page, editor }) => {
  const house = buildHallwayHouse();
  await importProject(page, {
    ...house,
    openings: [
      ...house.openings,
      buildWindow({ offset: 3.4 }),
      buildDoor({ id: 'stairwell-door', wallId: 'west-partition-1', offset: 3.6 }),
      buildDoor({ id: 'facade-door', wallId: 'wall-5', offset: 3 }),
    ],
    objects: [
      buildPlacedObject('sofa-three-seat', { x: 4.6, y: 3.2, rotation: 90 }),
      buildPlacedObject('bed-double', { x: 2, y: 6 }),
      buildPlacedObject('wardrobe', { x: 2, y: 6 }),
    ],
  });
  await page.getByRole('button', { name: getTexts().editor.topBar.review }).tap();
  await getFixButtons(page).first().waitFor();
  await saveScreenshot(page, 'review-collisions');

  await page.getByText(getTexts().review.issues.objectOnStair.detail).tap();
  await editor.getView();
  await saveScreenshot(page, 'review-object-in-plan');
});

test('review of ramps, elevators and missing floors', async ({ page }) => {
  await importProject(
    page,
    buildHallwayHouse({
      ramps: [buildRamp()],
      elevators: [buildElevator({ x: 2, y: -1.5 })],
      objects: [buildPlacedObject('armchair', { floorId: UPPER_FLOOR_ID, x: -1.5, y: 4 })],
    }),
  );
  await page.getByRole('button', { name: getTexts().editor.topBar.review }).tap();
  await page.getByText(getTexts().review.issues.blockedRamp.title).waitFor();
  await saveScreenshot(page, 'review-circulation');
});

test('review success', async ({ page }) => {
  await page.goto('/project/template-garden-house/review');
  await expect(page.getByText(getTexts().review.success.title)).toBeVisible();
  await saveScreenshot(page, 'review-success');
});
