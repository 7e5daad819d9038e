import { buildAtticHouse, getAtticId } from '@test/builders/attics';
import { buildWindow, GROUND_FLOOR_ID, UPPER_FLOOR_ID } from '@test/builders/projects';
import { fixFirstIssue } from '@test/builders/reviewCases';
import { addOneTapRoof, buildWingedHouse } from '@test/builders/sites';

const style = { type: 'hip', pitch: 35, materialId: 'clay-tile' };
const house = addOneTapRoof(buildWingedHouse(), { floorId: UPPER_FLOOR_ID, ...style });

it('covers a wing in the style of the main roof', () => {
  expect(fixFirstIssue(house, 'uncoveredRoom').roofs[1]).toMatchObject({
    ...style,
    floorId: GROUND_FLOOR_ID,
    followsWalls: true,
  });
});

it('uses a flat roof where a pitched one would cross a window', () => {
  const openings = [buildWindow({ wallId: 'wall-8', offset: 1.6 })];
  expect(fixFirstIssue({ ...house, openings }, 'uncoveredRoom').roofs[1].type).toBe('flat');
});

it('covers an attic whose only roof was deleted with a gable roof', () => {
  const project = { ...buildAtticHouse(), roofs: [] };
  expect(fixFirstIssue(project, 'uncoveredRoom').roofs).toMatchObject([
    { floorId: getAtticId(project), type: 'gable', pitch: 40, followsWalls: true },
  ]);
});
