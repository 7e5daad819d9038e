import {
  findMinimum,
  getClosestSegmentPoint,
  getCrossProduct,
  getDotProduct,
  type Point,
  subtractVectors,
} from '@atrio/engine';

import { type InsideChain, TICK_TOLERANCE } from './chain';
import { isPerpendicular, type WallFace } from './wallFaces';

/** The faces at one position along an axis. They are in line, so one figure locates them all. */
export interface Station {
  position: number;
  faces: WallFace[];
  isLocated: boolean;
}

/** A dimension from the located `anchor` to `point`. */
interface Tie {
  point: Point;
  anchor: Point;
  cost: number;
}

/** The cost of a meter of extension line, relative to a meter of dimension line. */
const EXTENSION_COST = 4;

/** Tracks which positions along one of the two main directions of a floor the dimensions so far determine. */
export class AxisSurvey {
  readonly stations: Station[] = [];
  private readonly stationsByCorner = new Map<Point, Station>();
  private readonly tickedPoints = new Set<Point>();

  constructor(
    readonly direction: Point,
    faces: WallFace[],
  ) {
    const getPosition = ({ start, end }: WallFace): number =>
      (getDotProduct(start, direction) + getDotProduct(end, direction)) / 2;
    const sortedFaces = faces
      .filter((face) => face.length > TICK_TOLERANCE && isPerpendicular(face, direction))
      .sort((a, b) => getPosition(a) - getPosition(b));
    for (const face of sortedFaces) {
      const position = getPosition(face);
      if (position - (this.stations.at(-1)?.position ?? -Infinity) > TICK_TOLERANCE)
        this.stations.push({ position, faces: [], isLocated: false });
      const station = this.stations[this.stations.length - 1];
      station.faces.push(face);
      this.stationsByCorner.set(face.start, station).set(face.end, station);
    }
  }

  isLocated(point: Point): boolean {
    return this.stationsByCorner.get(point)?.isLocated ?? this.tickedPoints.has(point);
  }

  markLocated(point: Point): void {
    const station = this.stationsByCorner.get(point);
    if (station) station.isLocated = true;
    else this.tickedPoints.add(point);
  }

  /** Returns the shortest dimension from something located to one of `points`. */
  findTie(points: Point[]): Tie | undefined {
    const faces = this.stations.flatMap((station) => (station.isLocated ? station.faces : []));
    const ties = points.flatMap((point) =>
      faces
        .map(({ start, end }) => getClosestSegmentPoint(point, start, end))
        .concat([...this.tickedPoints])
        .flatMap((anchor) => this.createTie(point, anchor)),
    );
    return findMinimum(ties, ({ cost }) => cost);
  }

  /** Returns the dimension that locates one of `points`, unless one is located already. */
  locateAny(points: Point[]): InsideChain[] {
    const tie = points.some((point) => this.isLocated(point)) ? undefined : this.findTie(points);
    if (!tie) return [];
    this.markLocated(tie.point);
    return [
      { points: [tie.anchor, tie.point], direction: this.direction, origin: tie.point, side: 'either' },
    ];
  }

  private createTie(point: Point, anchor: Point): Tie[] {
    const vector = subtractVectors(point, anchor);
    const length = Math.abs(getDotProduct(vector, this.direction));
    const extensionLength = Math.abs(getCrossProduct(vector, this.direction));
    // A tie of no length is not drawn, so it says nothing unless `point` touches `anchor`.
    const isReadable = length > TICK_TOLERANCE || extensionLength <= TICK_TOLERANCE;
    return isReadable ? [{ point, anchor, cost: length + EXTENSION_COST * extensionLength }] : [];
  }
}
