import { internArray, memoizeByReference } from '../../foundation/caches/referenceCache';
import type { Point } from '../../foundation/math/point';
import { getCrossProduct, getDotProduct } from '../../foundation/math/vector';
import type { Opening } from '../../model/schemas/openingSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { Wall } from '../../model/schemas/wallSchema';
import { getOpeningProfile } from '../opening-models/openingProfile';
import { getBuiltOpenings } from '../openings/doorLevels';
import { getOpeningHost } from '../openings/openingHost';
import { getOpeningCenter } from '../openings/openingQueries';
import { getWallLength, getWallPoint, toWallCoordinates } from '../walls/wallAxis';
import type { WallBody } from '../walls/wallGraph';

const MAX_OVERLAP_SINE = 0.1;

/** Returns the walls that may run inside `body`. A wall can be listed more than once. */
function findOverlappingWalls({ endpoints, hostedEndpoints, direction }: WallBody): Wall[] {
  const walls: Wall[] = [];
  const addIfParallel = (candidate: WallBody): void => {
    if (Math.abs(getCrossProduct(candidate.direction, direction)) < MAX_OVERLAP_SINE)
      walls.push(candidate.wall);
  };
  hostedEndpoints.forEach(({ body }) => addIfParallel(body));
  endpoints.forEach((endpoint) => {
    const { hosts, junction } = endpoint;
    hosts.forEach(addIfParallel);
    for (let index = 0; index < junction.length; index++) {
      const other = junction[index];
      if (other === endpoint || other === endpoint.continuation) continue;
      if (getDotProduct(other.direction, endpoint.direction) > 0) addIfParallel(other.body);
    }
  });
  return walls;
}

const projectOpenings = memoizeByReference((openings: Opening[], source: Wall, target: Wall): Opening[] =>
  openings.flatMap((opening) => {
    const [center, leftOffset] = toWallCoordinates(target, getWallPoint(source, getOpeningCenter(opening)));
    const offset = center - opening.width / 2;
    const isObstructed =
      opening.offset + opening.width <= getWallLength(source) &&
      Math.abs(leftOffset) < (source.thickness + target.thickness) / 2 &&
      offset + opening.width > 0 &&
      offset < getWallLength(target);
    return isObstructed ? { ...opening, offset } : [];
  }),
);

/** Returns the openings of a wall and those of the walls that overlap it, which it would otherwise obstruct. */
function getWallHoles(project: Project, body: WallBody): Opening[] {
  const openings = getBuiltOpenings(project, body.wall.id);
  const overlappingWalls = findOverlappingWalls(body);
  if (overlappingWalls.length === 0) return openings;
  const projected = [...new Set(overlappingWalls)].flatMap((wall) =>
    projectOpenings(getBuiltOpenings(project, wall.id), wall, body.wall),
  );
  return internArray([...openings, ...projected].sort((a, b) => a.offset - b.offset));
}

/** Returns the outlines of the holes in the wall of `body`, as [distance along the wall, height]. */
export function getHoleProfiles(project: Project, body: WallBody): Point[][] {
  return getWallHoles(project, body)
    .map((opening) => getOpeningProfile(opening, getOpeningHost(project, opening, body.wall)))
    .filter((profile) => profile.length > 0);
}
