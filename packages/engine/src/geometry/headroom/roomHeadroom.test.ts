import { catalogItems } from '@atrio/catalog';

import { getSolidVertices } from '@test/assertions/solids';
import { buildAtticHouse, getAtticId, getAtticRoom, getAtticWall, setPitch } from '@test/builders/attics';
import { buildGardenHouse, unwrapProject } from '@test/builders/projects';

import { addObject } from '../../commands/objects/objectCommands';
import { updateRoof } from '../../commands/roofs/roofCommands';
import { addStair } from '../../commands/stairs/stairCommands';
import { moveWall } from '../../commands/walls/wallMoveCommands';
import type { Project } from '../../model/schemas/projectSchema';
import { getStairSolids } from '../circulation-solids/stairSolids';
import { getObjectSize } from '../objects/objectGeometry';
import { getHeadroomArea, getHeadroomLines } from './roomHeadroom';

const house = buildAtticHouse();
const floorId = getAtticId(house);

describe('getHeadroomArea', () => {
  it.each([
    [45, 1.5, 9.8 * 7],
    [45, 2, 9.8 * 6],
    [30, 1.5, 9.8 * (8 - Math.sqrt(3))],
    [10, 2, 0],
  ])('at a pitch of %d° and a headroom of %d m', (pitch, headroom, expectedArea) => {
    const project = setPitch(house, pitch);
    expect(getHeadroomArea(project, getAtticRoom(project), headroom)).toBeCloseTo(expectedArea, 2);
  });

  it('loses a strip on all four sides under a hip roof', () => {
    const project = unwrapProject(updateRoof(house, house.roofs[0].id, { type: 'hip' }));
    expect(getHeadroomArea(project, getAtticRoom(project))).toBeCloseTo(9 * 7, 2);
  });

  it('follows an outer wall', () => {
    const project = unwrapProject(moveWall(house, getAtticWall(house, [5, 8]).id, [0, 1]));
    expect(getHeadroomArea(project, getAtticRoom(project))).toBeCloseTo(9.8 * 8, 2);
  });
});

describe('getHeadroomLines', () => {
  it('runs along both eaves at 1.5 m and at 2 m', () => {
    const lines = getHeadroomLines(house, getAtticRoom(house)).map(({ headroom, segment }) => [
      segment[0][1],
      segment[1][1],
      headroom,
    ]);
    expect(lines.sort((a, b) => a[0] - b[0])).toEqual([
      [0.5, 0.5, 1.5],
      [1, 1, 2],
      [7, 7, 2],
      [7.5, 7.5, 1.5],
    ]);
  });

  it('has none in a full storey', () => {
    const project = buildGardenHouse();
    expect(project.rooms.flatMap((room) => getHeadroomLines(project, room))).toEqual([]);
  });
});

describe('under a sloping ceiling', () => {
  const getTopHeight = ({ objects: [object] }: Project): number => object.z + getObjectSize(object).height;

  it('a ceiling lamp follows the pitch', () => {
    const { id: catalogId } = catalogItems.find(({ mounting }) => mounting.type === 'ceiling')!;
    const project = unwrapProject(addObject(house, { floorId, catalogId, x: 5, y: 3 }));
    expect([project, setPitch(project, 30)].map(getTopHeight)).toEqual([
      expect.closeTo(4, 3),
      expect.closeTo(1 + Math.sqrt(3), 3),
    ]);
  });

  it('a column is shortened to the roof', () => {
    const project = unwrapProject(
      addObject(house, { floorId, catalogId: 'pillar-steel', x: 5, y: 1, size: { width: 0.1, depth: 0.1 } }),
    );
    expect(getTopHeight(project)).toBeCloseTo(2.05, 3);
  });

  it('a shortened column grows with the pitch', () => {
    const project = unwrapProject(
      addObject(house, { floorId, catalogId: 'pillar-steel', x: 5, y: 1, size: { width: 0.1, depth: 0.1 } }),
    );
    expect(getTopHeight(setPitch(project, 60))).toBeCloseTo(1 + 1.05 * Math.sqrt(3), 3);
  });

  it('a column that ends below the roof keeps its height', () => {
    const project = unwrapProject(addObject(house, { floorId, catalogId: 'pillar-steel', x: 5, y: 4 }));
    expect(getTopHeight(setPitch(project, 50))).toBeCloseTo(2.7, 3);
  });

  it('the guard of a stair is cut off at the roof', () => {
    const lowHouse = buildAtticHouse(0.3);
    const project = unwrapProject(
      addStair(lowHouse, { floorId: lowHouse.floors[0].id, shape: 'straight', x: 1, y: 0.9, rotation: -90 }),
    );
    const vertices = getSolidVertices(getStairSolids(project, getAtticId(project)));
    expect(Math.max(...vertices.map(([, y, z]) => z - (2.7 + 0.3 + y)))).toBeCloseTo(0, 2);
  });
});
