import { findMinimum } from '../../foundation/math/collections';
import type { Point } from '../../foundation/math/point';
import { getOpeningCenter } from '../../geometry/openings/openingQueries';
import { WORKTOP_DEPTH } from '../../geometry/kitchen-runs/baseUnits';
import { getKitchenLegs } from '../../geometry/kitchen-runs/kitchenSpans';
import { findRoomAt } from '../../geometry/rooms/roomQueries';
import { getOppositeSide, getWallLength, getWallPoint } from '../../geometry/walls/wallAxis';
import { findWallGeometry } from '../../geometry/walls/wallGeometry';
import { getSpanAt } from '../../geometry/walls/wallSpans';
import { findEntity } from '../../model/queries/entities';
import { getPassageCost } from '../../model/queries/roomUsage';
import type { Project } from '../../model/schemas/projectSchema';
import type { Measurement } from './measurement';

type MeasuredElement = NonNullable<Measurement['element']>;

/** An opening between two indoor rooms belongs to the more private one, or else to the one that it opens into. */
function findOpeningRoomId(project: Project, openingId: string): string | undefined {
  const opening = findEntity(project, 'openings', openingId);
  const geometry = opening && findWallGeometry(project, opening.wallId);
  if (!opening || !geometry) return undefined;
  const spans = [opening.swingSide, getOppositeSide(opening.swingSide)].map((side) =>
    getSpanAt(geometry[side], getOpeningCenter(opening)),
  );
  const rooms = spans.flatMap(({ roomId, isExterior }) =>
    roomId === null || isExterior ? [] : (findEntity(project, 'rooms', roomId) ?? []),
  );
  return findMinimum(rooms, (room) => -getPassageCost(room))?.id;
}

function findPosition(project: Project, { kind, id }: MeasuredElement): Point | undefined {
  if (kind === 'roofOpening') return findEntity(project, 'roofOpenings', id)?.position;
  if (kind === 'kitchenRun') {
    const [leg] = getKitchenLegs(findEntity(project, 'kitchenRuns', id)?.path ?? []);
    return leg && getWallPoint(leg, getWallLength(leg) / 2, WORKTOP_DEPTH / 2);
  }
  const object = kind === 'object' ? findEntity(project, 'objects', id) : undefined;
  return object && [object.x, object.y];
}

function findRoomId(project: Project, element: MeasuredElement, floorId: string): string | undefined {
  if (element.kind === 'room') return element.id;
  if (element.kind === 'opening') return findOpeningRoomId(project, element.id);
  const position = findPosition(project, element);
  return position && findRoomAt(project, floorId, position)?.id;
}

/** Gives `measurement` the room that its element is in. Walls, roofs and stairs belong to their floor. */
export function assignRoom(project: Project, measurement: Measurement): Measurement {
  const roomId = measurement.element && findRoomId(project, measurement.element, measurement.floorId);
  return roomId ? { ...measurement, roomId } : measurement;
}
