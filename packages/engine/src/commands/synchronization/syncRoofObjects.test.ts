import { buildAtticHouse, getAtticId, setPitch } from '@test/builders/attics';
import { buildRectangleOutline } from '@test/builders/outlines';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildRoofedHouse } from '@test/builders/sites';

import { reviewProject } from '../../features/review/reviewProject';
import { findGroundProfile, getProfileRise } from '../../geometry/object-placement/groundProfile';
import { getObjectOutline } from '../../geometry/objects/objectGeometry';
import { getRoofElevation } from '../../geometry/roofs/roofElevation';
import { deleteElement, moveElement } from '../elements/elementCommands';
import { addAttic } from '../floors/atticCommands';
import { addObject } from '../objects/objectCommands';
import { addWall } from '../walls/wallCommands';
import { moveWall } from '../walls/wallMoveCommands';

const house = buildRoofedHouse(buildRectangleOutline(0, 0, 12, 8), { type: 'gable', pitch: 45 });
const roof = { kind: 'roof', id: house.roofs[0].id };

function addItem(catalogId, fields) {
  return unwrapProject(addObject(house, { floorId: GROUND_FLOOR_ID, catalogId, ...fields }));
}

/** Returns the height of the first object above the lowest point of the roof under it. */
function getRoofGap(project) {
  const [object] = project.objects;
  return object.z - Math.min(...getObjectOutline(object).map((corner) => getRoofElevation(project, corner)));
}

describe.each(['chimney-brick', 'cupola-roof-lantern', 'dormer-gable'])('a %s', (catalogId) => {
  const project = addItem(catalogId, { x: 2, y: 2, snapTolerance: 0 });

  it('lands on the roof', () => {
    expect(getRoofGap(project)).toBeCloseTo(0);
  });

  it('follows the pitch', () => {
    expect(getRoofGap(setPitch(project, 20))).toBeCloseTo(0);
  });
});

it.each(['chimney-brick', 'solar-panels', 'solar-panels-roof'])(
  'places %s over an attic partition without an issue',
  (catalogId) => {
    const attic = buildAtticHouse();
    const floorId = getAtticId(attic);
    const dividedAttic = unwrapProject(addWall(attic, { floorId, start: [5, 0], end: [5, 8] }));

    const project = unwrapProject(
      addObject(dividedAttic, { floorId, catalogId, x: 5, y: 1, snapTolerance: 0.2 }),
    );

    expect(project.objects).toMatchObject([{ x: 5, y: 1 }]);
    expect(reviewProject(project)).toEqual(reviewProject(dividedAttic));
  },
);

describe('a chimney', () => {
  const project = addItem('chimney-brick', { x: 2, y: 2 });

  it('stays on a roof that gets shorter', () => {
    expect(getRoofGap(unwrapProject(moveWall(project, 'wall-3', [4, 0])))).toBeCloseTo(0);
  });

  it('rises with its roof onto a new attic', () => {
    expect(getRoofGap(unwrapProject(addAttic(project, 1)))).toBeCloseTo(0);
  });

  it('moves with its roof', () => {
    expect(unwrapProject(moveElement(project, roof, [20, 0])).objects[0].x).toBe(22);
  });

  it('keeps a chosen depth in the roof', () => {
    const sunkProject = addItem('chimney-brick', { x: 2, y: 2, z: 4 });

    expect(getRoofGap(setPitch(sunkProject, 20))).toBeCloseTo(getRoofGap(sunkProject));
  });

  it('stays on the floor if it was put there', () => {
    expect(setPitch(addItem('chimney-brick', { x: 2, y: 2, z: 0 }), 20).objects[0].z).toBe(0);
  });

  it('comes down when its roof is deleted', () => {
    expect(unwrapProject(deleteElement(project, roof)).objects[0].z).toBe(0);
  });
});

describe('roof solar panels', () => {
  const project = addItem('solar-panels-roof', { x: 6, y: 6, snapTolerance: 0 });

  it('face downhill', () => {
    expect(project.objects[0].rotation).toBe(180);
  });

  it('lie in the plane of the roof', () => {
    const [panels] = project.objects;

    expect(panels.z + getProfileRise(findGroundProfile(project, panels), 0, 0.5)).toBeCloseTo(
      getRoofElevation(project, [6, 5.5]),
    );
  });

  it('stay on the ground under an overhang', () => {
    expect(addItem('solar-panels-roof', { x: 6, y: -0.3 }).objects[0].z).toBe(0);
  });
});
