import {
  type Bounds,
  findMinimum,
  flatMapInSteps,
  getBounds,
  getVectorAngle,
  MAX_WALL_THICKNESS,
  type Point,
  rotatePoint,
  roundToStep,
  sumBy,
  type Task,
} from '@atrio/engine';

import type { AxisSurvey, Station } from './axisSurvey';
import { type InsideChain, TICK_TOLERANCE } from './chain';
import type { WallFace } from './wallFaces';

// Coordinates in this file are in the frame of the axis: chains run along x.

interface Edge extends Bounds {
  face: WallFace;
  start: Point;
  end: Point;
  station?: Station;
}

/** A possible dimension across one wall or one space. */
interface Link {
  start: Station;
  end: Station;
  cost: number;
}

/** Consecutive links on one line. */
interface Run {
  y: number;
  links: Link[];
}

// Lengths are in meters.
const MIN_WALL_CLEARANCE = 0.2;
/** Leaves room for the chain of a door between a wall and the line. */
const PREFERRED_WALL_CLEARANCE = 0.75;
const MIN_RUN_SPACING = 0.5;
const CANDIDATE_STEP = 0.1;
const CANDIDATE_RATIOS = [0.25, 0.5, 0.75];

const COSTS = { run: 4, link: 0.3, meter: 0.05, nearWall: 2, obstacle: 1, nearRun: 6 };

function getCandidateYs(edges: Edge[]): number[] {
  const ys = edges.flatMap(({ station, minY, maxY }) => {
    if (!station) return [];
    if (maxY - minY < 2 * MIN_WALL_CLEARANCE) return (minY + maxY) / 2;
    return CANDIDATE_RATIOS.map((ratio) => minY + ratio * (maxY - minY))
      .concat(minY + PREFERRED_WALL_CLEARANCE, maxY - PREFERRED_WALL_CLEARANCE)
      .map((y) => roundToStep(y, CANDIDATE_STEP))
      .filter((y) => y > minY && y < maxY);
  });
  return [...new Set(ys)];
}

/** Returns the runs at `y`. A run ends at a slanted face, and where it would follow a wall or graze one. */
function findRuns(edges: Edge[], obstacles: Bounds[], y: number): Run[] {
  const getClearance = ({ minY, maxY }: Bounds): number => Math.max(minY - y, y - maxY);
  const getX = ({ start, end }: Edge): number =>
    start[0] + ((y - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
  const nearEdges = edges.filter((edge) => getClearance(edge) < PREFERRED_WALL_CLEARANCE);
  const crossedObstacles = obstacles.filter((obstacle) => getClearance(obstacle) < 0);
  const crossings = nearEdges
    .filter(({ minY, maxY }) => minY <= y && y < maxY)
    .sort((a, b) => getX(a) - getX(b));

  function createLink(first: Edge, second: Edge, isInWall: boolean): Link | null {
    const [start, end] = [first.station, second.station];
    if (!start || !end) return null;
    const length = end.position - start.position;
    const isBeside = ({ minX, maxX }: Bounds): boolean =>
      maxX > start.position + 2 * TICK_TOLERANCE && minX < end.position - 2 * TICK_TOLERANCE;
    const clearance = Math.min(PREFERRED_WALL_CLEARANCE, ...nearEdges.filter(isBeside).map(getClearance));
    const isValid = isInWall
      ? first.face.wall && second.face.wall && length <= MAX_WALL_THICKNESS
      : clearance >= MIN_WALL_CLEARANCE;
    const cost =
      COSTS.link +
      COSTS.meter * length +
      COSTS.nearWall * (1 - clearance / PREFERRED_WALL_CLEARANCE) +
      COSTS.obstacle * crossedObstacles.filter(isBeside).length;
    return isValid ? { start, end, cost } : null;
  }

  const runs: Run[] = [{ y, links: [] }];
  crossings.slice(1).forEach((edge, index) => {
    const link = createLink(crossings[index], edge, index % 2 === 0);
    if (link) runs[runs.length - 1].links.push(link);
    else runs.push({ y, links: [] });
  });
  return runs.filter(({ links }) => links.length > 0);
}

function getStations({ links }: Run): Station[] {
  return [links[0].start, ...links.map(({ end }) => end)];
}

/** Returns `run` without the links at its ends that locate nothing, or no run if it has no located station to start from. */
function trimRun({ y, links }: Run): Run[] {
  const usefulness = links.map(({ start, end }) => !start.isLocated || !end.isLocated);
  const usefulLinks = links.slice(usefulness.indexOf(true), usefulness.lastIndexOf(true) + 1);
  return usefulLinks.some(({ start, end }) => start.isLocated || end.isLocated)
    ? [{ y, links: usefulLinks }]
    : [];
}

/** Returns the cost of `run` for each station that it locates. A fixed part favors a few long runs. */
function getRunCost(run: Run, chosenRuns: Run[]): number {
  const stations = getStations(run);
  const nearRuns = chosenRuns.filter(
    ({ y, links }) =>
      Math.abs(y - run.y) < MIN_RUN_SPACING &&
      links[0].start.position < stations[stations.length - 1].position &&
      links[links.length - 1].end.position > stations[0].position,
  );
  const cost = COSTS.run + sumBy(run.links, (link) => link.cost) + COSTS.nearRun * nearRuns.length;
  return cost / stations.filter(({ isLocated }) => !isLocated).length;
}

/** Returns the corners of the unlocated station that is nearest to a located one. */
function findNearestStationCorners(survey: AxisSurvey): Point[] | undefined {
  const located = survey.stations.filter(({ isLocated }) => isLocated);
  const station = findMinimum(
    survey.stations.filter(({ isLocated }) => !isLocated),
    ({ position }) =>
      Math.min(Number.MAX_VALUE, ...located.map((other) => Math.abs(other.position - position))),
  );
  return station?.faces.flatMap(({ start, end }) => [start, end]);
}

/**
 * Locates every station of `survey` with chains that cross rooms and walls, clear of `obstacles` where possible.
 * A station that no such chain reaches gets a dimension of its own.
 */
export function* createCrossChains(
  survey: AxisSurvey,
  faces: WallFace[],
  obstacles: Point[][],
): Task<InsideChain[]> {
  const { direction, stations } = survey;
  const angle = getVectorAngle(direction);
  const toAxisFrame = (point: Point): Point => rotatePoint(point, -angle);
  const stationsByFace = new Map(stations.flatMap((station) => station.faces.map((face) => [face, station])));
  const edges = faces.map((face): Edge => {
    const [start, end] = [face.start, face.end].map(toAxisFrame);
    return { face, start, end, station: stationsByFace.get(face), ...getBounds([start, end]) };
  });
  const obstacleBounds = obstacles.map((outline) => getBounds(outline.map(toAxisFrame)));
  const runs = yield* flatMapInSteps(getCandidateYs(edges), (y) => findRuns(edges, obstacleBounds, y));

  const chosenRuns: Run[] = [];
  const chains: InsideChain[] = [];
  // Each pass locates at least one station.
  for (let pass = 0; pass < stations.length && stations.some(({ isLocated }) => !isLocated); pass++) {
    const run = findMinimum(runs.flatMap(trimRun), (candidate) => getRunCost(candidate, chosenRuns));
    if (run) {
      const points = getStations(run).map(({ position }) => rotatePoint([position, run.y], angle));
      getStations(run).forEach((station) => (station.isLocated = true));
      chosenRuns.push(run);
      chains.push({ points, direction, origin: points[0], side: 'center' });
    } else {
      chains.push(...survey.locateAny(findNearestStationCorners(survey) ?? []));
    }
    yield 1;
  }
  return chains;
}
