import { getRegionRings, type Point, type Region } from '@atrio/engine';
import { Clipper64, ClipType, FillRule, ramerDouglasPeucker, type Path64 } from 'clipper2-ts';

const UNITS_PER_METER = 10_000;

function toClipperPath(line: Point[]): Path64 {
  return line.map(([x, y]) => ({ x: Math.round(x * UNITS_PER_METER), y: Math.round(y * UNITS_PER_METER) }));
}

function toPolyline(path: Path64): Point[] {
  return path.map(({ x, y }) => [x / UNITS_PER_METER, y / UNITS_PER_METER]);
}

export function closeRing(ring: Point[]): Point[] {
  return [...ring, ring[0]];
}

/** Returns the parts of the open `lines` that are inside `regions`. */
export function clipPolylines(lines: Point[][], regions: Region[]): Point[][] {
  const clipper = new Clipper64();
  clipper.addOpenSubject(lines.map(toClipperPath));
  clipper.addClip(regions.flatMap(getRegionRings).map(toClipperPath));
  const openPaths: Path64[] = [];
  clipper.execute(ClipType.Intersection, FillRule.NonZero, [], openPaths);
  return openPaths.map(toPolyline);
}

/** Removes the points of `line` that deviate from the result by less than `tolerance`. */
export function simplifyPolyline(line: Point[], tolerance: number): Point[] {
  // The algorithm needs distinct endpoints, so a closed line is processed in two halves.
  const middleIndex = Math.floor(line.length / 2);
  const [firstHalf, secondHalf] = [line.slice(0, middleIndex + 1), line.slice(middleIndex)].map((half) =>
    toPolyline(ramerDouglasPeucker(toClipperPath(half), tolerance * UNITS_PER_METER)),
  );
  return [...firstHalf, ...secondHalf.slice(1)];
}
