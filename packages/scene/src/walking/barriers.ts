import {
  type Floor,
  getBaseHeight,
  getBaseUnitVolumes,
  getBuiltOpenings,
  getBuiltWallHeight,
  getElevatorGeometry,
  getElevatorOutline,
  getFloorGeometry,
  getFloorKitchenLayouts,
  getPolygonEdges,
  getPorchFrames,
  getRailings,
  getRegionRings,
  getVolumeOutline,
  intersectShapes,
  type Point,
  type Project,
  RAILING_HEIGHT,
  toPlanPoint,
  type WallGeometry,
} from '@atrio/engine';

import { getDoorwayOutline, getWallPiers } from '../meshes/wallPiers';

/** A vertical quad that stops the walker. Its base may slope, as a stair's railing does. */
export interface Barrier {
  start: Point;
  end: Point;
  startElevation: number;
  endElevation: number;
  height: number;
}

function createPrismBarriers(rings: Point[][], elevation: number, height: number): Barrier[] {
  if (height <= 0) return [];
  return rings
    .flatMap(getPolygonEdges)
    .map(([start, end]) => ({ start, end, startElevation: elevation, endElevation: elevation, height }));
}

/** Only doors leave a gap, so windows block. */
function getWallBarriers(project: Project, geometry: WallGeometry, floor: Floor): Barrier[] {
  const { wall, outline } = geometry;
  const height = getBuiltWallHeight(project, wall);
  const openings = getBuiltOpenings(project, wall.id);
  const piers = getWallPiers(geometry, openings).flatMap(getRegionRings);
  const doors = openings.filter((opening) => opening.kind === 'door');
  const sillsAndLintels = doors.flatMap((door) => {
    const rings = intersectShapes([outline], [getDoorwayOutline(wall, door)]).flatMap(getRegionRings);
    const headHeight = door.sill + door.height;
    return [
      ...createPrismBarriers(rings, floor.elevation, door.sill),
      ...createPrismBarriers(rings, floor.elevation + headHeight, height - headHeight),
    ];
  });
  return [...createPrismBarriers(piers, floor.elevation, height), ...sillsAndLintels];
}

function getRailingBarriers(project: Project, floor: Floor): Barrier[] {
  return getRailings(project, floor.id).map(({ start, end }) => ({
    start: toPlanPoint(start),
    end: toPlanPoint(end),
    startElevation: start[2],
    endElevation: end[2],
    height: RAILING_HEIGHT,
  }));
}

function getPostBarriers(project: Project, floor: Floor): Barrier[] {
  return getPorchFrames(project, floor.id).flatMap(({ posts, baseElevation }) =>
    posts.flatMap(({ outline, topElevation }) =>
      createPrismBarriers([outline], baseElevation, topElevation - baseElevation),
    ),
  );
}

function getKitchenBarriers(project: Project, floor: Floor): Barrier[] {
  return getFloorKitchenLayouts(project, floor.id)
    .flatMap(getBaseUnitVolumes)
    .flatMap((volume) => {
      const elevation = floor.elevation + getBaseHeight(project, { ...volume, floorId: floor.id });
      return createPrismBarriers([getVolumeOutline(volume)], elevation, volume.height);
    });
}

function getShaftBarriers(project: Project): Barrier[] {
  return project.elevators.flatMap((elevator) => {
    const { walls, servedFloors, crossedFloors } = getElevatorGeometry(project, elevator);
    return crossedFloors.flatMap((floor) => {
      const rings = servedFloors.includes(floor) ? walls : [getElevatorOutline(elevator)];
      return createPrismBarriers(rings, floor.elevation, floor.height);
    });
  });
}

export function getBarriers(project: Project): Barrier[] {
  const floorBarriers = project.floors.flatMap((floor) => [
    ...getFloorGeometry(project, floor.id).walls.flatMap((wall) => getWallBarriers(project, wall, floor)),
    ...getRailingBarriers(project, floor),
    ...getPostBarriers(project, floor),
    ...getKitchenBarriers(project, floor),
  ]);
  return [...floorBarriers, ...getShaftBarriers(project)];
}
