import {
  findEntity,
  type FloorGeometry,
  getClippedOpeningSize,
  getFloorGeometry,
  getOpeningOutline,
  getSpanAt,
  getWallOpenings,
  internArray,
  memoizeByReference,
  type Opening,
  type Point,
  type Project,
  type Room,
  subtractShapes,
  TOLERANCE,
  type Wall,
} from '@atrio/engine';

import type { Fill, Primitive } from '../primitives/primitive';

/** Distance by which a gap extends past the wall faces, so that no sliver of wall remains. */
const GAP_OVERLAP = 3 * TOLERANCE;

const getOpeningGap = memoizeByReference((opening: Opening, wall: Wall): Point[] =>
  getOpeningOutline(
    { ...opening, ...getClippedOpeningSize(opening, wall) },
    { ...wall, thickness: wall.thickness + 2 * GAP_OVERLAP },
  ),
);

const cutWalls = memoizeByReference(
  (wallRegions: FloorGeometry['wallRegions'], gaps: Point[][]): Primitive[] =>
    (gaps.length > 0 ? subtractShapes(wallRegions, gaps) : wallRegions).map(({ polygon, holes }) => ({
      type: 'polygon',
      layer: 'walls',
      points: polygon,
      holes,
      fill: 'layer',
      lineWeight: 'hairline',
    })),
);

/** Returns the joined walls of a floor, with a gap for each opening. */
export function drawWalls(project: Project, floorId: string): Primitive[] {
  const { walls, wallRegions } = getFloorGeometry(project, floorId);
  const gaps = walls.flatMap(({ wall }) =>
    getWallOpenings(project, wall.id).map((opening) => getOpeningGap(opening, wall)),
  );
  return cutWalls(wallRegions, internArray(gaps));
}

export function getFloorFill({ isVoid, floorMaterialId }: Room): Fill {
  return isVoid ? 'background' : { materialId: floorMaterialId };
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
