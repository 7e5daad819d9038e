import {
  createRectangle,
  findWallCurve,
  getDistance,
  getElevatorOutline,
  getFloorGeometry,
  getOpeningOutline,
  getPolygonDistance,
  getSegmentDistance,
  getStairGeometry,
  getStairOutline,
  getWallOpenings,
  groupItems,
  type Point,
  type Project,
  type Stair,
  type Task,
} from '@atrio/engine';

import { AxisSurvey } from './axisSurvey';
import { type InsideChain, TICK_TOLERANCE } from './chain';
import { createCrossChains } from './crossChains';
import { type CurveRadius, dimensionCurve } from './curveChains';
import type { ExteriorSide } from './exteriorChains';
import { createFaceChains, type HostedOpening } from './faceChains';
import { type CornerAngle, dimensionSlantedFaces } from './slantedFaces';
import { createStairChains } from './stairChains';
import { getFloorFaces, type WallFace } from './wallFaces';

/** What a floor plan must state besides its exterior chains. It does not depend on the scale. */
export interface InsideDimensions {
  chains: InsideChain[];
  angles: CornerAngle[];
  radii: CurveRadius[];
  /** The stairs that start on the floor. */
  stairs: Stair[];
}

// Lengths are in meters.
const ROOM_LABEL_SIZE = { width: 1.4, height: 0.8 };
/** The depth on each side of an opening that its tag, its chain and its leaf take. */
const OPENING_CLEARANCE = 0.5;

/** Returns the survey of each axis after the chains of `sides`, of which every second one runs along the same axis. */
function createSurveys(faces: WallFace[], sides: ExteriorSide[]): AxisSurvey[] {
  return [0, 1].map((index) => {
    const chains = [...sides[index].chains, ...sides[index + 2].chains];
    const survey = new AxisSurvey(chains[0].direction, faces);
    for (const point of new Set(chains.flatMap(({ points }) => points))) {
      const face = faces.find(({ start }) => getDistance(start, point) < TICK_TOLERANCE);
      if (face) survey.markLocated(face.start);
    }
    return survey;
  });
}

/** Returns the outlines that a chain across the rooms avoids. */
function getObstacles(
  project: Project,
  floorId: string,
  openings: HostedOpening[],
  stairs: Stair[],
): Point[][] {
  return [
    ...openings.map(({ opening, geometry: { wall } }) =>
      getOpeningOutline(opening, { ...wall, thickness: wall.thickness + 2 * OPENING_CLEARANCE }),
    ),
    ...stairs.map((stair) => getStairOutline(project, stair)),
    ...project.elevators.map(getElevatorOutline),
    ...getFloorGeometry(project, floorId).rooms.map(({ labelPosition }) =>
      createRectangle(labelPosition, ROOM_LABEL_SIZE.width, ROOM_LABEL_SIZE.height),
    ),
  ];
}

/** Returns the dimensions that, with the chains of its four `sides`, locate every wall face, jamb and stair of a floor. */
export function* createInsideDimensions(
  project: Project,
  floorId: string,
  sides: ExteriorSide[],
): Task<InsideDimensions> {
  const faces = yield* getFloorFaces(project, floorId);
  const surveys = createSurveys(faces, sides);
  const openings = getFloorGeometry(project, floorId).walls.flatMap((geometry) =>
    getWallOpenings(project, geometry.wall.id).map((opening) => ({ opening, geometry })),
  );
  const visibleStairs = project.stairs.filter((stair) => [stair.floorId, stair.toFloorId].includes(floorId));
  const obstacles = getObstacles(project, floorId, openings, visibleStairs);
  const chains: InsideChain[] = [];
  for (const survey of surveys) chains.push(...(yield* createCrossChains(survey, faces, obstacles)));

  const gaps = openings.map(({ opening, geometry }) => getOpeningOutline(opening, geometry.wall));
  const isOnSolidFace = (point: Point): boolean =>
    gaps.every((gap) => getPolygonDistance(point, gap) > TICK_TOLERANCE) &&
    faces.some(({ start, end }) => getSegmentDistance(point, start, end) < TICK_TOLERANCE);
  const slanted = yield* dimensionSlantedFaces(faces, surveys, isOnSolidFace);
  const exteriorOpenings = new Set(sides.flatMap((side) => side.openings));
  const remainingOpenings = openings.filter(
    ({ opening }) => !exteriorOpenings.has(opening) && !findWallCurve(project, opening.wallId),
  );
  chains.push(
    ...(yield* createFaceChains(faces, slanted.measuredFaces, remainingOpenings)),
    ...slanted.chains,
  );

  const radii: CurveRadius[] = [];
  for (const [curve, curveFaces] of groupItems(faces, (face) => face.curve)) {
    if (!curve) continue;
    const dimensions = dimensionCurve(project, curve, curveFaces, surveys, isOnSolidFace);
    chains.push(...dimensions.chains);
    radii.push(...dimensions.radii);
    yield 1;
  }
  const stairs = visibleStairs.filter((stair) => getStairGeometry(project, stair).lowerFloor.id === floorId);
  chains.push(...stairs.flatMap((stair) => createStairChains(project, stair, surveys)));
  return { chains, angles: slanted.angles, radii, stairs };
}
