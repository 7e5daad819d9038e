import {
  clampValue,
  createRegionFace,
  divideInterval,
  getBoundsCorners,
  getBuiltOpenings,
  getBuiltWallHeight,
  getCeilingHeightAt,
  getFloor,
  getRoomKitchenRuns,
  getRoomLevel,
  getVectorAngle,
  intersectShapes,
  type Interval,
  isAttic,
  isInInterval,
  MAX_HEIGHT,
  type Opening,
  type Point,
  type Project,
  type Region,
  removeCollinearPoints,
  SLAB_THICKNESS,
  type Solid,
  subtractShapes,
  toPoint3,
} from '@atrio/engine';

import { type BuildingModel, getSolidBox } from '../projections/buildingModel';
import { toPlanPosition, toViewPoint } from '../projections/viewPlane';
import { projectInterval, type RoomWall } from './roomWalls';

/** A room's wall in the coordinates of its elevation. */
export interface WallSurface {
  floorElevation: number;
  /** From the floor to the ceiling, which can slope. */
  regions: Region[];
  openings: { opening: Opening; extent: Interval; elevations: Interval }[];
}

// Lengths are in meters.
const CEILING_SAMPLE_SPACING = 0.15;
/** The ceiling is sampled this far inside the room. */
const SAMPLE_INSET = 0.003;

function getRectangle(extent: Interval, minY: number, maxY: number): Point[] {
  return getBoundsCorners({ minX: extent.start, maxX: extent.end, minY, maxY });
}

export function createWallSurface(
  project: Project,
  { room, right, depth, extent, faces }: RoomWall,
): WallSurface {
  const floor = getFloor(project, room.floorId);
  const floorElevation = floor.elevation + getRoomLevel(room);
  const maxElevation = floor.elevation + floor.height - (isAttic(floor) ? 0 : SLAB_THICKNESS);
  const ceiling = [extent.start, ...divideInterval(extent, CEILING_SAMPLE_SPACING), extent.end].map(
    (x): Point => {
      const position = toPlanPosition(
        clampValue(x, extent.start + SAMPLE_INSET, extent.end - SAMPLE_INSET),
        depth - SAMPLE_INSET,
        right,
      );
      return [x, Math.min(floorElevation + getCeilingHeightAt(project, floor.id, position), maxElevation)];
    },
  );
  const roomSection = removeCollinearPoints([
    [extent.start, floorElevation],
    [extent.end, floorElevation],
    ...ceiling.reverse(),
  ]);
  const faceOutlines = faces.map((face) =>
    getRectangle(
      face.extent,
      floorElevation,
      floor.elevation + getBuiltWallHeight(project, face.geometry.wall),
    ),
  );
  const openings = [...new Set(faces.map(({ geometry }) => geometry.wall))]
    .flatMap((wall) =>
      getBuiltOpenings(project, wall.id).map((opening) => ({
        opening,
        extent: projectInterval(wall, { start: opening.offset, end: opening.offset + opening.width }, right),
        elevations: {
          start: floor.elevation + opening.sill,
          end: floor.elevation + opening.sill + opening.height,
        },
      })),
    )
    .filter((opening) => isInInterval((opening.extent.start + opening.extent.end) / 2, extent));
  return { floorElevation, regions: intersectShapes([roomSection], faceOutlines), openings };
}

/** Returns the finishes of a wall as flat faces, with a hole for each opening. */
function createFinishSolid(
  { room, right, depth, faces }: RoomWall,
  { floorElevation, regions, openings }: WallSurface,
): Solid {
  const solidRegions = subtractShapes(
    regions,
    openings.map(({ extent, elevations }) => getRectangle(extent, elevations.start, elevations.end)),
  );
  const bands = faces.flatMap(({ extent, geometry, span: { finishId, wainscot } }) => {
    const bandTop = floorElevation + (wainscot?.height ?? 0);
    return [
      {
        materialId: finishId ?? geometry.wall.materialId,
        outline: getRectangle(extent, bandTop, bandTop + MAX_HEIGHT),
      },
      ...(wainscot
        ? [{ materialId: wainscot.materialId, outline: getRectangle(extent, floorElevation, bandTop) }]
        : []),
    ];
  });
  return {
    elementId: room.id,
    layer: 'walls',
    faces: bands.flatMap(({ materialId, outline }) =>
      intersectShapes([outline], solidRegions).map((region) =>
        createRegionFace(region, materialId, ([x, elevation]) =>
          toPoint3(toPlanPosition(x, depth, right), elevation),
        ),
      ),
    ),
  };
}

/** Returns the finishes, openings, kitchen runs and fixtures of `wall`. `solids` hold those of the whole project. */
export function createWallModel(
  project: Project,
  wall: RoomWall,
  surface: WallSurface,
  solids: Solid[],
): BuildingModel {
  const { room, right, extent, fixtures } = wall;
  const wholeIds = new Set(
    [...fixtures, ...surface.openings.map(({ opening }) => opening)].map(({ id }) => id),
  );
  const runIds = new Set(getRoomKitchenRuns(project, room).map(({ id }) => id));
  // A run can continue around a corner of the room, beyond the wall's ends.
  const limits = { start: extent.start - SAMPLE_INSET, end: extent.end + SAMPLE_INSET };
  const runSolids = solids
    .filter(({ elementId }) => runIds.has(elementId))
    .map((solid) => ({
      ...solid,
      faces: solid.faces.filter(({ vertices }) =>
        vertices.every((vertex) => isInInterval(toViewPoint(vertex, right)[0], limits)),
      ),
    }));
  return {
    angle: getVectorAngle(right),
    solids: [
      createFinishSolid(wall, surface),
      ...runSolids,
      ...solids.filter(({ elementId }) => wholeIds.has(elementId)),
    ]
      .filter(({ faces }) => faces.length > 0)
      .map((solid) => ({ solid, box: getSolidBox(solid, right) })),
    terrain: { elementId: room.id, layer: 'terrain', faces: [] },
  };
}
