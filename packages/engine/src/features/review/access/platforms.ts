import { getBounds } from '../../../foundation/math/bounds';
import { splitIntoBatches } from '../../../foundation/math/collections';
import type { Bounds } from '../../../foundation/math/point';
import { isPointInRegion } from '../../../foundation/math/polygon';
import { flatMapInSteps, type Task } from '../../../foundation/tasks/task';
import { findRoomAt } from '../../../geometry/rooms/roomQueries';
import { MAX_STEP_HEIGHT } from '../../../geometry/walkable-surfaces/stepHeight';
import type { ElementSurface } from '../../../geometry/walkable-surfaces/walkableSurfaces';
import { findEnclosure } from '../../../geometry/walls/enclosures';
import { getSortedFloors } from '../../../model/queries/floorQueries';
import type { Floor } from '../../../model/schemas/floorSchema';
import type { Project } from '../../../model/schemas/projectSchema';
import type { Room } from '../../../model/schemas/roomSchema';
import { getProjectSurfaces } from '../footing';

/** A walkable surface with its floor and room. A person can walk between all platforms of one owner. */
export interface Platform extends ElementSurface, Bounds {
  /** At the first sample point. */
  elevation: number;
  /** The highest floor that is at most one step above the platform. */
  floor: Floor;
  /** The room of `floor` that contains the platform, which may continue across its dividers. */
  room: Room | undefined;
}

const SURFACES_PER_STEP = 64;

function createPlatform(project: Project, surface: ElementSurface): Platform {
  const { region, samplePoints, getElevation } = surface;
  const firstPoint = samplePoints[0];
  const elevation = getElevation(firstPoint[0], firstPoint[1]);
  const floor = getSortedFloors(project).reduce((lower, upper) =>
    upper.elevation <= elevation + MAX_STEP_HEIGHT ? upper : lower,
  );
  const room = findRoomAt(project, floor.id, firstPoint);
  const space = room && (findEnclosure(project, room) ?? room);
  const isInRoom = space && samplePoints.every((point) => isPointInRegion(point, space));
  return { ...surface, ...getBounds(region.polygon), elevation, floor, room: isInRoom ? room : undefined };
}

export function* createPlatforms(project: Project): Task<Platform[]> {
  return yield* flatMapInSteps(splitIntoBatches(getProjectSurfaces(project), SURFACES_PER_STEP), (batch) =>
    batch.map((surface) => createPlatform(project, surface)),
  );
}
