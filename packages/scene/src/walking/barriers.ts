import {
  getElevatorGeometry,
  getElevatorOutline,
  getFloorGeometry,
  getPolygonEdges,
  getRailings,
  getRegionRings,
  getWallOpenings,
  getWallPoint,
  intersectShapes,
  RAILING_HEIGHT,
  subtractShapes,
  toPlanPoint,
  type Floor,
  type Opening,
  type Point,
  type Project,
  type Wall,
  type WallGeometry,
} from '@atrio/engine';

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

function getDoorwayOutline(wall: Wall, { offset, width }: Opening): Point[] {
  return [
    getWallPoint(wall, offset, -wall.thickness),
    getWallPoint(wall, offset + width, -wall.thickness),
    getWallPoint(wall, offset + width, wall.thickness),
    getWallPoint(wall, offset, wall.thickness),
  ];
}

/** Only doors leave a gap, so windows block. */
function getWallBarriers(project: Project, { wall, outline }: WallGeometry, floor: Floor): Barrier[] {
  const doors = getWallOpenings(project, wall.id).filter((opening) => opening.kind === 'door');
  if (doors.length === 0) return createPrismBarriers([outline], floor.elevation, wall.height);

  const doorways = doors.map((door) => getDoorwayOutline(wall, door));
  const piers = subtractShapes([outline], doorways).flatMap(getRegionRings);
  const sillsAndLintels = doors.flatMap((door, index) => {
    const rings = intersectShapes([outline], [doorways[index]]).flatMap(getRegionRings);
    const headHeight = door.sill + door.height;
    return [
      ...createPrismBarriers(rings, floor.elevation, door.sill),
      ...createPrismBarriers(rings, floor.elevation + headHeight, wall.height - headHeight),
    ];
  });
  return [...createPrismBarriers(piers, floor.elevation, wall.height), ...sillsAndLintels];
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
  ]);
  return [...floorBarriers, ...getShaftBarriers(project)];
}
