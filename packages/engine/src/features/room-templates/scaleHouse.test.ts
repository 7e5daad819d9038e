import { buildAtticHouse, getAtticId, getAtticWall } from '@test/builders/attics';
import { buildRectangleProject, buildWindow, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';

import { addDimension } from '../../commands/annotations/annotationCommands';
import { addElevator } from '../../commands/elevators/elevatorCommands';
import { chainCommands } from '../../commands/entities/editResult';
import { addAttic } from '../../commands/floors/atticCommands';
import { addFloor } from '../../commands/floors/floorCommands';
import { setScaleEstimated } from '../../commands/floors/floorScaling';
import { addRoof } from '../../commands/roofs/roofCommands';
import { addStair } from '../../commands/stairs/stairCommands';
import { getBounds } from '../../foundation/math/bounds';
import { createRectangle } from '../../foundation/math/polygon';
import { getElementOutline } from '../../geometry/elements/elementQueries';
import { getWallSegment } from '../../geometry/walls/wallAxis';
import { getFloorEntities } from '../../model/queries/entities';
import { type Project } from '../../model/schemas/projectSchema';
import { reviewProject } from '../review/reviewProject';
import { scaleFloor } from './scaleFloor';

const measuredHouse = buildRectangleProject({ width: 10, depth: 8 });
const estimatedHouse = unwrapProject(
  chainCommands(
    setScaleEstimated(measuredHouse, GROUND_FLOOR_ID, true),
    (next) => addFloor(next, { position: 'above', copiesOuterWalls: true }),
    (next) => addAttic(next),
  ),
);

function applyFactor(project: Project, factor: number, floorId = GROUND_FLOOR_ID): Project {
  return unwrapProject(scaleFloor(project, floorId, { factor, offset: [0, 0] }));
}

function getFloorWidths({ floors, walls }: Project): number[] {
  return floors.map(({ id }) => getBounds(getFloorEntities(walls, id).flatMap(getWallSegment)).maxX);
}

describe('floors that are copied from an estimated one', () => {
  it('are estimates too', () => {
    expect(estimatedHouse.floors.map((floor) => floor.hasEstimatedScale)).toEqual([true, true, true]);
  });

  it('scale with it', () => {
    expect(getFloorWidths(applyFactor(estimatedHouse, 1.2))).toEqual([12, 12, 12]);
  });

  it('become measured with it', () => {
    const { floors } = applyFactor(estimatedHouse, 1.2);

    expect(floors.map((floor) => floor.hasEstimatedScale)).toEqual([false, false, false]);
  });

  it('follow a correction of the scale', () => {
    expect(getFloorWidths(applyFactor(applyFactor(estimatedHouse, 2), 0.6))).toEqual([12, 12, 12]);
  });

  it('keep their size once it is confirmed', () => {
    const project = unwrapProject(setScaleEstimated(estimatedHouse, estimatedHouse.floors[1].id, false));

    expect(getFloorWidths(applyFactor(project, 1.2))).toEqual([12, 10, 10]);
  });

  it('keep their one roof', () => {
    const { roofs } = applyFactor(estimatedHouse, 1.2);

    expect(roofs.map(({ outline }) => getBounds(outline).maxX)).toEqual([12]);
  });

  it('move their elevator', () => {
    const project = unwrapProject(addElevator(estimatedHouse, { x: 5, y: 4 }));

    expect(applyFactor(project, 1.2).elevators).toMatchObject([{ x: 6, y: 4.8 }]);
  });
});

it.each([0.8, 1.2])('keeps a stair in its corner at factor %d', (factor) => {
  const project = unwrapProject(
    addStair(estimatedHouse, { floorId: GROUND_FLOOR_ID, shape: 'straight', x: 9.4, y: 0.1 }),
  );

  const outline = getElementOutline(applyFactor(project, factor), {
    kind: 'stair',
    id: project.stairs[0].id,
  });

  expect(getBounds(outline)).toMatchObject({
    maxX: expect.closeTo(9.9 * factor),
    minY: expect.closeTo(0.1 * factor),
  });
});

it('scales a drawn roof', () => {
  const outline = createRectangle([5, 4], 10, 8, 0);
  const project = unwrapProject(addRoof(measuredHouse, { floorId: GROUND_FLOOR_ID, type: 'hip', outline }));

  expect(getBounds(applyFactor(project, 1.5).roofs[0].outline)).toMatchObject({ maxX: 15, maxY: 12 });
});

it.each([
  { name: 'between two walls', startX: 0.1, endX: 9.9 },
  { name: 'on no wall', startX: 2, endX: 6 },
])('scales a dimension $name', ({ startX, endX }) => {
  const project = unwrapProject(
    addDimension(measuredHouse, { floorId: GROUND_FLOOR_ID, start: [startX, 3], end: [endX, 3] }),
  );

  expect(applyFactor(project, 2).dimensions).toMatchObject([{ start: [2 * startX, 6], end: [2 * endX, 6] }]);
});

it('keeps a gable window under the roof of a smaller attic', () => {
  const house = buildAtticHouse();
  const window = buildWindow({ wallId: getAtticWall(house, [0, 4]).id, offset: 1.3 });

  const scaled = applyFactor({ ...house, openings: [window] }, 0.7, getAtticId(house));

  expect(reviewProject(scaled).filter(({ elementId }) => elementId === window.id)).toEqual([]);
});
