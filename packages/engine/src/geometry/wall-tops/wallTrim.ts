import { FIXTURE_APPEARANCES } from '@atrio/catalog';

import type { Point3 } from '../../foundation/math/point';
import { TOLERANCE } from '../../foundation/math/scalar';
import { getVectorLength } from '../../foundation/math/vector';
import { toPlanPoint } from '../../foundation/math/vector3';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getLowestRoofBase, getPlaneHeight } from '../headroom/roofUndersides';
import { clipBelowPlanes } from '../headroom/trimSolids';
import { includesGable } from '../roofs/gableWalls';
import { clipFaces } from '../solids/clipFaces';
import type { Face } from '../solids/solid';
import { getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import { type TopSection, type WallTop, getSectionsBelow, getTopHeightRange, getWallTop } from './wallTop';

type TrimSection = Pick<TopSection, 'start' | 'end' | 'planes'>;

/** How to build a wall whose top follows a roof: build it at `height`, and cut it off in each of `sections`. */
export interface WallTrim {
  height: number;
  sections: TrimSection[];
}

/** Returns true if cutting all of `top` with all of its planes leaves every section at its height. */
function isConvex(wall: Wall, top: WallTop): boolean {
  const isClear = (distance: number, height: number): boolean =>
    top.every(({ planes }) =>
      planes.every((plane) => getPlaneHeight(plane, getWallPoint(wall, distance)) > height - TOLERANCE),
    );
  return top.every(
    ({ start, end, startHeight, endHeight }) => isClear(start, startHeight) && isClear(end, endHeight),
  );
}

/** Joins adjacent sections where possible, because each division of a wall shows as a faint seam. */
function mergeSections(wall: Wall, top: WallTop): TrimSection[] {
  const groups: WallTop[] = [];
  for (const section of top) {
    const group = groups.at(-1);
    if (group && isConvex(wall, [...group, section])) group.push(section);
    else groups.push([section]);
  }
  return groups.map((group, index) => ({
    start: index === 0 ? -Infinity : group[0].start,
    end: groups[index + 1]?.[0].start ?? Infinity,
    planes: [...new Set(group.flatMap(({ planes }) => planes))],
  }));
}

/** Returns undefined for a wall that is built at its own height. */
export function findWallTrim(project: Project, wall: Wall): WallTrim | undefined {
  const hasGable = includesGable(project, wall);
  if (!hasGable && wall.height <= getLowestRoofBase(project, wall.floorId)) return undefined;
  const top = getWallTop(project, wall);
  if (!hasGable && getSectionsBelow(top, wall.height).length === 0) return undefined;
  const sections = mergeSections(wall, top);
  if (!hasGable) return { height: wall.height, sections };
  // The roof is higher at the wall's faces and mitered ends than on its center line.
  const maxSlope = Math.max(
    0,
    ...top.flatMap(({ planes }) => planes.map(({ gradient }) => getVectorLength(gradient))),
  );
  return { height: Math.max(getTopHeightRange(top).end + maxSlope * wall.thickness, wall.height), sections };
}

/** Returns the closed parts of the polyhedron `faces`, a solid of `wall`, that remain under the roof. */
export function trimWallFaces(
  faces: Face[],
  wall: Wall,
  { sections }: WallTrim,
  floorElevation: number,
): Face[][] {
  const getWallDistance = (vertex: Point3): number => toWallCoordinates(wall, toPlanPoint(vertex))[0];
  const jointMaterialId = faces[faces.length - 1].materialId;
  return sections
    .map(({ start, end, planes }) => {
      const afterStart = clipFaces(faces, (vertex) => getWallDistance(vertex) - start, jointMaterialId);
      const inSection = clipFaces(afterStart, (vertex) => end - getWallDistance(vertex), jointMaterialId);
      return clipBelowPlanes(inSection, planes, floorElevation, FIXTURE_APPEARANCES.wallCap.id);
    })
    .filter((part) => part.length > 0);
}
