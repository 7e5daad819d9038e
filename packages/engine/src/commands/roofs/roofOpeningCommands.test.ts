import { setPitch } from '@test/builders/attics';
import { buildRectangleOutline } from '@test/builders/outlines';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { addRoofOpenings, DORMER_ID, ROOF_WINDOW_ID } from '@test/builders/roofOpenings';
import { buildRoofedHouse } from '@test/builders/sites';

import { parseProjectFile, serializeProject } from '../../features/project-files/projectFile';
import { reviewProject } from '../../features/review/reviewProject';
import { getFloorElements } from '../../geometry/elements/elementQueries';
import { getRoofCuts } from '../../geometry/roofs/placedRoof';
import { deleteElement, duplicateElements, moveElement, rotateElements } from '../elements/elementCommands';
import { addAttic } from '../floors/atticCommands';
import { moveWall } from '../walls/wallMoveCommands';
import { updateRoof } from './roofCommands';
import { addRoofOpening, updateRoofOpening } from './roofOpeningCommands';

const house = buildRoofedHouse(buildRectangleOutline(0, 0, 12, 8), { type: 'gable', pitch: 45 });
const project = addRoofOpenings(house, [DORMER_ID, [4, 1]]);
const dormer = { kind: 'roofOpening', id: project.roofOpenings[0].id };
const roof = { kind: 'roof', id: project.roofs[0].id };

function getPositions(result) {
  return unwrapProject(result).roofOpenings.map(({ position }) =>
    position.map((value) => Number(value.toFixed(2))),
  );
}

function addDormer(version, position) {
  return addRoofOpening(version, { floorId: GROUND_FLOOR_ID, styleId: DORMER_ID, position });
}

describe('addRoofOpening', () => {
  it('slides a dormer from the overhang to the inner faces of the walls', () => {
    expect(getPositions(addDormer(house, [-0.3, -0.3]))).toEqual([[0.85, 0.1]]);
  });

  it('slides a window down from the ridge', () => {
    const [{ position }] = addRoofOpenings(house, [ROOF_WINDOW_ID, [4, 3.9]]).roofOpenings;

    expect(position[1]).toBeCloseTo(4 - 0.2 - 1.2 / Math.SQRT2);
  });

  it('slides a dormer clear of another one', () => {
    expect(getPositions(addDormer(project, [5.2, 1]))[1]).toEqual([5.8, 1]);
  });

  it('rejects a dormer on a low roof', () => {
    expect(addDormer(setPitch(house, 10), [4, 1]).error.code).toBe('roofTooFlat');
  });

  it('survives a project file', () => {
    expect(parseProjectFile(serializeProject(project))[0].roofOpenings).toEqual(project.roofOpenings);
  });
});

describe('updateRoofOpening', () => {
  it('rejects a height that would pass the ridge', () => {
    expect(updateRoofOpening(project, dormer.id, { height: 4 }).error.code).toBe('roofOpeningDoesNotFit');
  });

  it('rejects a width below its range', () => {
    expect(updateRoofOpening(project, dormer.id, { width: 0.1 }).error).toMatchObject({
      field: 'width',
      min: 0.5,
    });
  });

  it('keeps a chosen width when the style of a dormer changes', () => {
    const wideProject = unwrapProject(updateRoofOpening(project, dormer.id, { width: 2 }));

    const result = updateRoofOpening(wideProject, dormer.id, { styleId: 'roof-dormer-shed' });

    expect(unwrapProject(result).roofOpenings[0].width).toBe(2);
  });
});

describe('a dormer', () => {
  it('keeps its front in place when the pitch changes', () => {
    expect(setPitch(project, 40).roofOpenings).toEqual(project.roofOpenings);
  });

  it('gets lower when the roof no longer rises above it', () => {
    expect(getRoofCuts(setPitch(project, 22), GROUND_FLOOR_ID)).toMatchObject([{ opening: { height: 0.7 } }]);
  });

  it('is reported when its roof becomes too flat', () => {
    expect(reviewProject(setPitch(project, 5))).toContainEqual(
      expect.objectContaining({ code: 'unbuiltRoofOpening', elementId: dormer.id }),
    );
  });

  it('returns unchanged when the roof is steep again', () => {
    expect(setPitch(setPitch(project, 5), 45).roofOpenings).toEqual(project.roofOpenings);
  });

  it('follows the wall beneath its eave', () => {
    expect(getPositions(moveWall(project, 'wall-0', [0, -1.5]))).toEqual([[4, -0.5]]);
  });

  it('stays when the opposite wall moves', () => {
    expect(getPositions(moveWall(project, 'wall-2', [0, 1.5]))).toEqual([[4, 1]]);
  });

  it('is pushed along by a gable wall', () => {
    expect(getPositions(moveWall(project, 'wall-3', [3.5, 0]))).toEqual([[4.35, 1]]);
  });

  it('faces the new eave when the ridge is turned', () => {
    const [cut] = getRoofCuts(unwrapProject(updateRoof(project, roof.id, { direction: 0 })), GROUND_FLOOR_ID);

    expect(cut.site.hosts[0].uphill[0]).toBeCloseTo(1);
  });

  it('moves with its roof', () => {
    expect(getPositions(moveElement(project, roof, [20, 3]))).toEqual([[24, 4]]);
  });

  it('turns with its house', () => {
    expect(getPositions(rotateElements(project, getFloorElements(project, GROUND_FLOOR_ID), 90))).toEqual([
      [9, 2],
    ]);
  });

  it('rises with its roof onto a new attic', () => {
    const atticHouse = unwrapProject(addAttic(project, 1));

    expect(getRoofCuts(atticHouse, atticHouse.roofs[0].floorId)).toHaveLength(1);
  });

  it('is duplicated along its eave', () => {
    expect(getPositions(duplicateElements(project, [dormer]))[1]).toEqual([6.3, 1]);
  });

  it('is duplicated with its roof', () => {
    expect(getRoofCuts(unwrapProject(duplicateElements(project, [roof])), GROUND_FLOOR_ID)).toHaveLength(2);
  });

  it('is kept when an attic replaces its roof', () => {
    expect(getPositions(addAttic(project, 1))).toHaveLength(1);
  });

  it('is deleted with its roof', () => {
    expect(getPositions(deleteElement(project, roof))).toEqual([]);
  });
});
