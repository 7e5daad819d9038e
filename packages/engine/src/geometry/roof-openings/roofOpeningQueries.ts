import { intersectShapes } from '../../foundation/math/clipping';
import type { Point } from '../../foundation/math/point';
import { createRectangle, getRegionArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getFloorEntities } from '../../model/queries/entities';
import type { Project } from '../../model/schemas/projectSchema';
import type { RoofOpening } from '../../model/schemas/roofOpeningSchema';
import type { Room } from '../../model/schemas/roomSchema';
import { getRoofCuts } from '../roofs/placedRoof';
import type { RoofCut } from '../roofs/roofCuts';

/** An opening lights each room that has this many m² beneath it. */
const MIN_LIT_AREA = 0.1;

/** Returns undefined for an opening that does not fit its roof. It is then neither built nor priced. */
export function findRoofCut(project: Project, { id, floorId }: RoofOpening): RoofCut | undefined {
  return getRoofCuts(project, floorId).find(({ opening }) => opening.id === id);
}

export function getRoofOpeningOutline(project: Project, opening: RoofOpening): Point[] {
  return (
    findRoofCut(project, opening)?.hole.polygon ??
    createRectangle(opening.position, opening.width, opening.height)
  );
}

export function getLitRooms(project: Project, { opening, hole }: RoofCut): Room[] {
  return getFloorEntities(project.rooms, opening.floorId).filter(
    (room) => sumBy(intersectShapes([room], [hole]), getRegionArea) >= MIN_LIT_AREA,
  );
}
