import { resolveOpeningStyle } from '@atrio/catalog';

import { getIntervalLength, isInInterval } from '../math/interval';
import type { Point } from '../math/point';
import {
  getLabelPosition,
  getPolygonEdges,
  isSelfIntersecting,
  orientCounterClockwise,
} from '../math/polygon';
import { addOpening } from '../openings/openingCommands';
import { placeOpening } from '../openings/openingPlacement';
import { getWallOpenings } from '../openings/openingQueries';
import type { Opening } from '../openings/openingSchema';
import { acceptCommand, chainCommands, type CommandResult, rejectCommand } from '../project/commandResult';
import { findEntity } from '../project/entities';
import { polygonSchema } from '../project/fieldSchemas';
import { MAX_COORDINATE } from '../project/limits';
import type { Project } from '../project/projectSchema';
import { type BoundaryPart, getRoomBoundary } from '../rooms/roomBoundary';
import type { RoomProperties } from '../rooms/roomCommands';
import { addRoomWalls } from '../rooms/roomLayoutCommands';
import type { Room, RoomType } from '../rooms/roomSchema';
import { getWallPoint } from '../walls/wallAxis';
import { createWall } from '../walls/wallCommands';
import { isTooShort } from '../walls/wallMoveCommands';
import { ROOM_TEMPLATES, type RoomTemplate } from './roomTemplates';

export interface RoomTemplateInput {
  floorId: string;
  /** The center lines of the walls. */
  outline: Point[];
  /** Adds the finishes, the door and the window of this type. */
  roomType?: RoomType;
  name?: string;
}

type OpeningType = Pick<Opening, 'kind' | 'styleId'>;

function getPartCenter({ start, end }: BoundaryPart): number {
  return (start + end) / 2;
}

function getPartY(part: BoundaryPart): number {
  return getWallPoint(part.wall, getPartCenter(part))[1];
}

function hasOpening(project: Project, part: BoundaryPart, kind: Opening['kind']): boolean {
  return getWallOpenings(project, part.wall.id).some(
    (opening) => opening.kind === kind && isInInterval(opening.offset + opening.width / 2, part),
  );
}

/** Adds an opening to the first of `parts` that has space for it, unless one of them has that kind already. */
function ensureOpening(project: Project, parts: BoundaryPart[], type: OpeningType): CommandResult {
  if (parts.some((part) => hasOpening(project, part, type.kind))) return acceptCommand(project);
  const { defaultSize } = resolveOpeningStyle(type);
  const candidates = [false, true].flatMap((allowsShrinking) =>
    parts.flatMap((part) => {
      const placement = placeOpening(project, part.wall.id, getPartCenter(part), {
        ...defaultSize,
        allowsShrinking,
      });
      if (!placement?.fits) return [];
      const { position } = placement;
      return isInInterval(position.offset + position.width / 2, part)
        ? { ...type, ...position, swingSide: part.side }
        : [];
    }),
  );
  return candidates.length > 0 ? addOpening(project, candidates[0]) : acceptCommand(project);
}

/** Adds a door towards the adjoining room or else the south, and a window in an outer wall without a door. */
function addTemplateOpenings(project: Project, room: Room, template: RoomTemplate): CommandResult {
  const boundary = getRoomBoundary(project, room);
  const outerParts = boundary
    .filter((part) => part.oppositeSpan.isExterior)
    .sort((a, b) => getPartY(a) - getPartY(b));
  const sharedParts = boundary
    .filter(
      ({ oppositeSpan }) =>
        !oppositeSpan.isExterior && oppositeSpan.roomId !== null && oppositeSpan.roomId !== room.id,
    )
    .sort((a, b) => getIntervalLength(b) - getIntervalLength(a));
  const doorParts = template.hasExteriorDoor ? outerParts : [...sharedParts, ...outerParts];
  return chainCommands(
    ensureOpening(project, doorParts, { kind: 'door', styleId: template.doorStyleId }),
    (next) => {
      const windowParts = outerParts.filter((part) => !hasOpening(next, part, 'door')).reverse();
      return ensureOpening(next, windowParts, { kind: 'window', styleId: template.windowStyleId });
    },
  );
}

function getTypeProperties(templateType: RoomType): Partial<RoomProperties> {
  const { floorMaterialId, wallPaintId } = ROOM_TEMPLATES[templateType];
  return { templateType, floorMaterialId, wallPaintId };
}

/** Adds the walls of a room, sharing the existing walls that `outline` runs along. `createdId` is the room. */
export function addRoomTemplate(
  project: Project,
  { floorId, outline, roomType, name }: RoomTemplateInput,
): CommandResult {
  const polygon = orientCounterClockwise(outline);
  const walls = getPolygonEdges(polygon).map(([start, end]) => createWall(project, { floorId, start, end }));
  if (walls.length < 3 || walls.some(isTooShort)) return rejectCommand('outlineTooSmall');
  if (!polygonSchema.safeParse(polygon).success)
    return rejectCommand('coordinateOutOfRange', { min: -MAX_COORDINATE, max: MAX_COORDINATE });
  if (isSelfIntersecting(polygon)) return rejectCommand('selfIntersectingOutline');

  const properties = { ...(roomType && getTypeProperties(roomType)), ...(name && { name }) };
  const fragments = walls.map((wall) => ({ wall, openings: [] }));
  const result = addRoomWalls(project, fragments, getLabelPosition({ polygon, holes: [] }), properties);
  const room = result.ok && findEntity(result.project, 'rooms', result.createdId ?? '');
  return room && roomType
    ? chainCommands(result, (next) => addTemplateOpenings(next, room, ROOM_TEMPLATES[roomType]))
    : result;
}
