import {
  findEntity,
  type FloorGeometry,
  getClippedOpeningSize,
  getFloorGeometry,
  getOpeningOutline,
  getSpanAt,
  getWallOpenings,
  getWallUnion,
  internArray,
  memoizeByReference,
  type Opening,
  type Point,
  type Project,
  type Room,
  subtractShapes,
  TOLERANCE,
  type Wall,
  type WallGeometry,
} from '@atrio/engine';

import type { Fill, Primitive } from '../primitives/primitive';
import { PLAN_CUT_HEIGHT } from './planOptions';

/** Distance by which a gap extends past the wall faces, so that no sliver of wall remains. */
const GAP_OVERLAP = 3 * TOLERANCE;

const getOpeningGap = memoizeByReference((opening: Opening, wall: Wall): Point[] =>
  getOpeningOutline(
    { ...opening, ...getClippedOpeningSize(opening, wall) },
    { ...wall, thickness: wall.thickness + 2 * GAP_OVERLAP },
  ),
);

const cutWalls = memoizeByReference(
  (wallRegions: FloorGeometry['wallRegions'], gaps: Point[][], isCut: boolean): Primitive[] =>
    (gaps.length > 0 ? subtractShapes(wallRegions, gaps) : wallRegions).map(({ polygon, holes }) => ({
      type: 'polygon',
      layer: 'walls',
      points: polygon,
      holes,
      fill: isCut ? 'layer' : 'background',
      lineWeight: isCut ? 'hairline' : 'medium',
    })),
);

/** A low outer wall is still cut, because its gable or its roof continues it. */
function isHalfWall({ wall, exteriorSide }: WallGeometry): boolean {
  return wall.height < PLAN_CUT_HEIGHT && exteriorSide === null;
}

/** Returns the joined walls of a floor, with a gap for each opening. Half walls are outlines beneath the others. */
export function drawWalls(project: Project, floorId: string): Primitive[] {
  const { walls } = getFloorGeometry(project, floorId);
  const gaps = walls.flatMap(({ wall }) =>
    getWallOpenings(project, wall.id).map((opening) => getOpeningGap(opening, wall)),
  );
  return [false, true].flatMap((isCut) => {
    const group = walls.filter((geometry) => isHalfWall(geometry) !== isCut).map(({ wall }) => wall);
    if (group.length === 0) return [];
    return cutWalls(getWallUnion(internArray(group)).wallRegions, internArray(gaps), isCut);
  });
}

export function getFloorFill(room: Room): Fill {
  return room.isVoid || room.isOpenToBelow ? 'background' : { materialId: room.floorMaterialId };
}

/** Returns the tinted floor of each room, continued through its doors. */
export function drawFlooring(project: Project, floorId: string): Primitive[] {
  const { rooms, walls } = getFloorGeometry(project, floorId);
  const roomFloors = rooms.map(({ room }): Primitive => ({
    type: 'polygon',
    layer: 'rooms',
    elementId: room.id,
    points: room.polygon,
    holes: room.holes,
    fill: getFloorFill(room),
  }));
  const thresholds = walls.flatMap(({ wall, left, right }) =>
    getWallOpenings(project, wall.id).flatMap((opening): Primitive[] => {
      if (opening.kind !== 'door') return [];
      const center = opening.offset + opening.width / 2;
      const roomId = getSpanAt(left, center).roomId ?? getSpanAt(right, center).roomId;
      const room = roomId ? findEntity(project, 'rooms', roomId) : undefined;
      if (!room) return [];
      return [
        {
          type: 'polygon',
          layer: 'rooms',
          points: getOpeningGap(opening, wall),
          fill: getFloorFill(room),
        },
      ];
    }),
  );
  return [...roomFloors, ...thresholds];
}
