import { getBomLine } from '@test/builders/budgets';
import { buildDoor, buildRectangleProject, GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { buildRoomWithPier } from '@test/builders/wallShapes';

import { type RoomProperties, updateRoom } from '../../commands/rooms/roomCommands';
import { setFacadeFinish } from '../../commands/walls/wallFinishCommands';
import { getValueRange } from '../../foundation/math/interval';
import { getRoomCeilings } from '../../geometry/object-placement/ceilingHeight';
import { getFloorSolids } from '../../geometry/building/floorSolids';
import type { Face } from '../../geometry/solids/solid';
import type { Project } from '../../model/schemas/projectSchema';

const TILE_ID = 'subway-white';
const WAINSCOT = { materialId: TILE_ID, height: 1.2 };
/** The ground floor is 3.8 × 2.8 m inside and 2.5 m high, with a door of 0.9 × 2.1 m. */
const HOUSE = { ...buildRectangleProject({ floorCount: 2 }), openings: [buildDoor()] };

function finishRoom(changes: Partial<RoomProperties>, project: Project = HOUSE): Project {
  return unwrapProject(updateRoom(project, project.rooms[0].id, changes));
}

function getFaces(project: Project, materialId: string): Face[] {
  return getFloorSolids(project, GROUND_FLOOR_ID)
    .flatMap(({ faces }) => faces)
    .filter((face) => face.materialId === materialId);
}

test('tiles are measured on the inner faces, up to the ceiling', () => {
  expect(getBomLine(finishRoom({ wallPaintId: TILE_ID }), TILE_ID).quantity).toBeCloseTo(13.2 * 2.5 - 1.89);
});

test('on a top floor, tiles are measured up to the ceiling that is drawn', () => {
  const project = finishRoom({ wallPaintId: TILE_ID }, buildRectangleProject());
  const [{ elevation }] = getRoomCeilings(project, project.floors[0]);
  expect([elevation, getBomLine(project, TILE_ID).quantity]).toEqual([2.5, expect.closeTo(13.2 * 2.5)]);
});

test('cladding is measured on the outer faces of a facade', () => {
  const project = unwrapProject(setFacadeFinish(HOUSE, GROUND_FLOOR_ID, 'cedar'));
  expect(getBomLine(project, 'cedar').quantity).toBeCloseTo(14.8 * 2.7 - 1.89);
});

test('the faces of a void take no paint', () => {
  const getLiters = (project: Project): number => getBomLine(project, 'paint-white').quantity;
  expect(getLiters(HOUSE) - getLiters(finishRoom({ isVoid: true }))).toBeCloseTo((14 * 2.7 - 1.89) / 5, 1);
});

describe('a wainscot', () => {
  const project = finishRoom({ wallPaintId: 'paint-navy', wainscot: WAINSCOT });

  it('is measured up to its height, without the doorway', () => {
    expect(getBomLine(project, TILE_ID).quantity).toBeCloseTo((13.2 - 0.9) * 1.2);
  });

  it('leaves only the wall above it to the paint', () => {
    expect(getBomLine(project, 'paint-navy').quantity).toBeCloseTo((14 * 1.5 - 0.9 * 0.9) / 5);
  });

  it('is built up to its height', () => {
    const heights = getFaces(project, TILE_ID).flatMap(({ vertices }) => vertices.map(([, , z]) => z));
    expect(getValueRange(heights)).toEqual({ start: 0, end: 1.2 });
  });

  it('includes the ends of a pier', () => {
    const pierProject = finishRoom({ wainscot: WAINSCOT }, buildRoomWithPier());
    expect(getBomLine(pierProject, TILE_ID).quantity).toBeCloseTo((19.2 + 0.8) * 1.2);
  });
});

test('skirting follows the inner faces and stops at a door', () => {
  const project = finishRoom({ skirting: { materialId: 'paint-white', height: 0.1 } });
  expect(getBomLine(project, 'skirting').quantity).toBeCloseTo(13.2 - 0.9);
});

test('rotated wall tiles run up the faces of their room', () => {
  const faces = getFaces(finishRoom({ wallPaintId: TILE_ID, isWallFinishRotated: true }), TILE_ID);
  expect(faces.filter(({ textureAxis }) => textureAxis?.[2] === 1).length).toBeGreaterThanOrEqual(4);
});

test('floor boards run in the direction of their room', () => {
  const axes = getFaces(finishRoom({ floorAngle: 90 }), 'oak-boards').map(({ textureAxis }) => textureAxis);
  expect(axes).toContainEqual([expect.closeTo(0), 1, 0]);
});
