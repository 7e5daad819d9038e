import {
  createId,
  flatMapInSteps,
  getAxisScale,
  getBounds,
  getBoundsCenter,
  getFloorGeometry,
  getItemSize,
  getPolygonArea,
  isPointInPolygon,
  placedObjectSchema,
  type PlacedObject,
  type Project,
  type Task,
} from '@atrio/engine';

import type { HomeRoom } from './homeSchema';
import type { PlacedItem } from './importFloors';
import type { ImportReport } from './importReport';

const PAVING_ID = 'patio-slabs';
/** The share of its bounding box that a polygon must fill for a rectangular item to replace it. */
const MIN_FILL_RATIO = 0.9;
/** A larger polygon is usually the plot. */
const MAX_TERRACE_AREA = 80;

function createPaving(
  project: Project,
  { floor, points, floorVisible, ceilingVisible }: PlacedItem<HomeRoom>,
): PlacedObject | undefined {
  const bounds = getBounds(points);
  const size = { width: bounds.maxX - bounds.minX, depth: bounds.maxY - bounds.minY };
  const area = getPolygonArea(points);
  const isTerrace = floorVisible && !ceilingVisible && area <= MAX_TERRACE_AREA;
  if (!isTerrace || area < MIN_FILL_RATIO * size.width * size.depth) return undefined;
  const { rooms } = getFloorGeometry(project, floor.id);
  if (rooms.some(({ labelPosition }) => isPointInPolygon(labelPosition, points))) return undefined;

  const [x, y] = getBoundsCenter(bounds);
  return placedObjectSchema.safeParse({
    id: createId(),
    floorId: floor.id,
    catalogId: PAVING_ID,
    x,
    y,
    // Raised paving is flush with its floor. Any other lies on the ground.
    z: floor.elevation > 0 ? -getItemSize(PAVING_ID).height : 0,
    rotation: 0,
    scale: 1,
    axisScale: getAxisScale({ catalogId: PAVING_ID, scale: 1, axisScale: [1, 1, 1] }, size),
  } satisfies PlacedObject).data;
}

/** Returns paving for those of the `unenclosedRooms` that are rectangular terraces, and skips the others. */
export function importTerraces(
  project: Project,
  unenclosedRooms: PlacedItem<HomeRoom>[],
  report: ImportReport,
): Task<PlacedObject[]> {
  return flatMapInSteps(unenclosedRooms, (room) => {
    const item = { kind: 'room', name: room.name } as const;
    const paving = createPaving(project, room);
    if (paving) report.adjustedItems.push({ ...item, reason: 'terracePaved' });
    else report.skippedItems.push({ ...item, reason: 'notEnclosed' });
    return paving ? [paving] : [];
  });
}
