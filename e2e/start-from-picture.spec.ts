import { expect, test } from './support/fixtures';
import { findWalls, getPicturedPoint, startFromPicture } from './support/picturePlan';
import { getButton, openHome, selectOption, tapButton } from './support/projects';
import { getSceneView } from './support/viewer';

test('a picture becomes a corrected and scaled home in 3D, as one undo step', async ({ page, touch }) => {
  await openHome(page);
  await startFromPicture(page);
  await findWalls(page);
  await expect(page.getByText('4 windows')).toBeVisible();

  await touch.tapPoint(await getPicturedPoint(page, [1.9, 0], 'walls'));
  await expect(page.getByText('5 doors')).toBeVisible();
  await touch.tapPoint(await getPicturedPoint(page, [8, 3], 'walls'));
  await expect(page.getByText('6 walls')).toBeVisible();

  await tapButton(page, 'Next');
  await selectOption(page, 'Total area');
  await page.getByRole('textbox', { name: 'Area of the floor' }).fill('63');
  await tapButton(page, 'Set scale');
  await expect(page.getByText('To scale: 63.00 m²')).toBeVisible();

  await tapButton(page, 'Next');
  await tapButton(page, 'Show in 3D');
  await getSceneView(page).waitFor();

  await tapButton(page, 'Back');
  await tapButton(page, 'Undo');
  await expect(page.getByText('Start your plan')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeDisabled();
});
