import type { Point } from '../../foundation/math/point';
import { clampValue } from '../../foundation/math/scalar';
import { interpolatePoint } from '../../foundation/math/vector';
import { toPoint3 } from '../../foundation/math/vector3';
import type { ElementKind } from '../../model/queries/elementRef';
import { getFloor } from '../../model/queries/floorQueries';
import type { Elevator } from '../../model/schemas/elevatorSchema';
import type { PlacedObject } from '../../model/schemas/placedObjectSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Ramp } from '../../model/schemas/rampSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Stair } from '../../model/schemas/stairSchema';
import { getElevatorGeometry, getElevatorOutline, getStopElevation } from '../elevators/elevatorGeometry';
import { getDrapeRise } from '../object-placement/groundProfile';
import { getObjectPlatforms } from '../objects/objectGeometry';
import { getRampGeometry, triangulateStrip } from '../ramps/rampGeometry';
import { getSurfaceSections, sliceSections } from '../ramps/rampSections';
import { getPlacedRoof } from '../roofs/placedRoof';
import { getSurfaceElevation } from '../roofs/roofPlacement';
import { ROOF_THICKNESS } from '../roofs/roofSupport';
import { type PlanSurface, projectFace } from '../solids/planSurface';
import { getStairGeometry } from '../stairs/stairGeometry';

/** An upper surface of an element. */
export interface ElementSurface extends PlanSurface {
  /** The entity of the element. */
  owner: { id: string };
  /** Distance to the underside, for head clearance. */
  thickness: number;
  /** The points that decide which room or ground the surface stands in. */
  samplePoints: Point[];
}

const THIN_SURFACE_THICKNESS = 0.05;
const RAMP_SLICE_RISE = 0.2;
const MAX_RAMP_SLICE_COUNT = 200;

function createLevelSurface(
  owner: ElementSurface['owner'],
  polygon: Point[],
  elevation: number,
  samplePoints: Point[],
): ElementSurface {
  return {
    owner,
    region: { polygon, holes: [] },
    getElevation: () => elevation,
    thickness: THIN_SURFACE_THICKNESS,
    samplePoints,
  };
}

function getStairSurfaces(project: Project, stair: Stair): ElementSurface[] {
  return getStairGeometry(project, stair).treads.map(({ polygon, elevation, walkPoints }) =>
    createLevelSurface(stair, polygon, elevation, walkPoints),
  );
}

/** Returns the triangles of a ramp, in slices that each rise by less than a step and so belong to one floor. */
function getRampSurfaces(project: Project, ramp: Ramp): ElementSurface[] {
  const { length, rise, walkLine } = getRampGeometry(project, ramp);
  const elevation = walkLine[0][2];
  const sliceCount = clampValue(Math.ceil(Math.abs(rise) / RAMP_SLICE_RISE), 1, MAX_RAMP_SLICE_COUNT);
  const triangles = Array.from({ length: sliceCount }, (_, index) => {
    const sections = sliceSections(
      getSurfaceSections(ramp),
      length * (index / sliceCount),
      length * ((index + 1) / sliceCount),
    );
    const [leftEdge, rightEdge] = (['left', 'right'] as const).map((side) =>
      sections.map((section) => toPoint3(section[side], elevation + (rise * section.distance) / length)),
    );
    return triangulateStrip(leftEdge, rightEdge);
  });
  return triangles.flat().map((vertices) => {
    const { region, getElevation } = projectFace({ vertices });
    const [a, b, c] = region.polygon;
    const centroid = interpolatePoint(interpolatePoint(a, b, 1 / 2), c, 1 / 3);
    return { owner: ramp, region, getElevation, thickness: THIN_SURFACE_THICKNESS, samplePoints: [centroid] };
  });
}

function getElevatorSurfaces(project: Project, elevator: Elevator): ElementSurface[] {
  return getElevatorGeometry(project, elevator).servedFloors.map((floor) =>
    createLevelSurface(elevator, getElevatorOutline(elevator), getStopElevation(project, elevator, floor), [
      [elevator.x, elevator.y],
    ]),
  );
}

function getObjectSurfaces(project: Project, object: PlacedObject): ElementSurface[] {
  const { elevation } = getFloor(project, object.floorId);
  return getObjectPlatforms(object).map(({ polygon, height }) => ({
    ...createLevelSurface(object, polygon, elevation + height, polygon),
    getElevation: (x, y) => elevation + height + getDrapeRise(project, object, [x, y]),
  }));
}

export function getRoofSurfaces(project: Project, roof: Roof): ElementSurface[] {
  const placedRoof = getPlacedRoof(project, roof);
  return placedRoof.geometry.planes.map((plane) => ({
    owner: roof,
    region: plane.region,
    getElevation: (x, y) => getSurfaceElevation(placedRoof, plane, [x, y]),
    thickness: ROOF_THICKNESS,
    samplePoints: plane.region.polygon,
  }));
}

export function isRoofWalkable({ type }: Roof): boolean {
  return type === 'flat';
}

const WALKABLE_SURFACES: Record<ElementKind, ((project: Project) => ElementSurface[]) | null> = {
  wall: null,
  divider: null,
  note: null,
  dimension: null,
  room: null,
  opening: null,
  roofOpening: null,
  stair: (project) => project.stairs.flatMap((stair) => getStairSurfaces(project, stair)),
  ramp: (project) => project.ramps.flatMap((ramp) => getRampSurfaces(project, ramp)),
  elevator: (project) => project.elevators.flatMap((elevator) => getElevatorSurfaces(project, elevator)),
  roof: (project) => project.roofs.filter(isRoofWalkable).flatMap((roof) => getRoofSurfaces(project, roof)),
  terrainFeature: null,
  plot: null,
  kitchenRun: null,
  object: (project) => project.objects.flatMap((object) => getObjectSurfaces(project, object)),
};

/** Returns every surface that a person can stand on, other than the floor slabs and the ground. */
export function getWalkableSurfaces(project: Project): ElementSurface[] {
  return Object.values(WALKABLE_SURFACES).flatMap((getSurfaces) => getSurfaces?.(project) ?? []);
}
