import { memoizeByReference } from '../../foundation/caches/referenceCache';
import { doBoundsIntersect, expandBounds, getBounds } from '../../foundation/math/bounds';
import { intersectSegments } from '../../foundation/math/segment';
import { getFloorEntities } from '../../model/queries/entities';
import {
  MAX_ROOF_COUNT,
  MAX_ROOF_OVERLAP_COUNT,
  MAX_ROOM_COUNT,
  type ProjectLimitCode,
} from '../../model/schemas/limits';
import type { Project } from '../../model/schemas/projectSchema';
import type { Roof } from '../../model/schemas/roofSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getWallBounds, getWallSegment, type WallAxis } from '../walls/wallAxis';
import { getWallGraph } from '../walls/wallGraph';

/** Crossings that are closer than this many meters have no room between them. */
const CROSSING_CELL_SIZE = 0.5;

/**
 * Returns true if `newLines` meet the `walls` and `dividers` of their floor at so many points that they enclose too many
 * rooms. Lines that enclose nothing meet at fewer points than there are lines, and each further point closes a region.
 */
function hasTooManyCrossings(walls: Wall[], dividers: WallAxis[], newLines: WallAxis[]): boolean {
  const lineCount = walls.length + dividers.length;
  if (newLines.length * lineCount <= MAX_ROOM_COUNT) return false;
  const { index } = getWallGraph(walls);
  const cellKeys = new Set<string>();
  return newLines.some((line) => {
    const nearWalls = index.search(getWallBounds(line)).map(({ wall }) => wall);
    for (const other of dividers.concat(nearWalls)) {
      const crossing = intersectSegments(...getWallSegment(line), ...getWallSegment(other));
      if (crossing) cellKeys.add(crossing.map((value) => Math.round(value / CROSSING_CELL_SIZE)).join());
    }
    return cellKeys.size - lineCount > MAX_ROOM_COUNT;
  });
}

function hasTooManyRooms(project: Project, previousProject?: Project): boolean {
  if (project.rooms.length > Math.max(MAX_ROOM_COUNT, previousProject?.rooms.length ?? 0)) return true;
  if (project.walls === previousProject?.walls && project.dividers === previousProject.dividers) return false;
  const previousLines = new Set(previousProject?.dividers.concat(previousProject.walls));
  return project.floors.some(({ id }) => {
    const walls = getFloorEntities(project.walls, id);
    const dividers = getFloorEntities(project.dividers, id);
    const newLines = dividers.concat(walls).filter((line) => !previousLines.has(line));
    return hasTooManyCrossings(walls, dividers, newLines);
  });
}

const countRoofOverlaps = memoizeByReference((roofs: Roof[]): number => {
  const bounds = roofs.map((roof) => expandBounds(getBounds(roof.outline), roof.overhang));
  let overlapCount = 0;
  for (let index = 0; index < roofs.length; index++) {
    for (let otherIndex = 0; otherIndex < index; otherIndex++) {
      const isSameFloor = roofs[index].floorId === roofs[otherIndex].floorId;
      if (isSameFloor && doBoundsIntersect(bounds[index], bounds[otherIndex])) overlapCount++;
    }
  }
  return overlapCount;
});

function hasTooManyRoofs(roofs: Roof[], previousRoofs: Roof[] = []): boolean {
  return (
    roofs.length > Math.max(MAX_ROOF_COUNT, previousRoofs.length) ||
    countRoofOverlaps(roofs) > Math.max(MAX_ROOF_OVERLAP_COUNT, countRoofOverlaps(previousRoofs))
  );
}

/**
 * Returns the limit for rooms or roofs that `project` exceeds. It computes neither, so it also applies to walls whose
 * rooms are not detected yet. An excess that `previousProject` already had is accepted, so that the user can reduce it.
 */
export function findExceededLimit(project: Project, previousProject?: Project): ProjectLimitCode | null {
  if (hasTooManyRoofs(project.roofs, previousProject?.roofs)) return 'tooManyRoofs';
  return hasTooManyRooms(project, previousProject) ? 'tooManyRooms' : null;
}
