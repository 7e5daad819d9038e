import { isRenovationItemId } from '@atrio/catalog';
import {
  type DisplayFormat,
  evaluateMeasurement,
  type Floor,
  formatDisplayQuantity,
  getFloorEntities,
  getSortedFloors,
  getUnitSize,
  groupItems,
  type Measurement,
  measureWork,
  type Project,
  type Room,
  sumBy,
} from '@atrio/engine';
import type { TFunction } from 'i18next';

import type texts from '../i18n/en/designs';

type WorkAction = keyof (typeof texts)['work']['actions'];

interface WorkTask {
  text: string;
  quantity: string;
  /** False for work that takes something away. */
  isNew: boolean;
}

export interface WorkSection {
  floor: Floor;
  /** Undefined for the work of the whole floor. */
  room: Room | undefined;
  tasks: WorkTask[];
}

/** Any other group's items are installed. */
const GROUP_ACTIONS: Partial<Record<Measurement['groupId'], WorkAction>> = {
  walls: 'build',
  floors: 'layFloor',
  ceilings: 'finishCeiling',
  furniture: 'buy',
  outdoor: 'buy',
  vehicles: 'buy',
};
const REMOVAL_ITEM_PATTERN = /-(demolition|removal|disposal|cutting)$/;
/** A smaller quantity would be displayed as 0. */
const MIN_QUANTITY = 0.005;

function getAction({ groupId, item }: Measurement): WorkAction {
  const isWallFinish = (groupId === 'finishes' || groupId === 'facades') && item.unit !== 'm';
  if (isWallFinish) return item.unit === 'l' ? 'paintWalls' : 'coverWalls';
  return GROUP_ACTIONS[groupId] ?? 'install';
}

function describeWork(
  t: TFunction<'designs'>,
  measurement: Measurement,
  { language }: DisplayFormat,
): string {
  const { groupId, item, subject } = measurement;
  const name = (subject ?? item.name)[language];
  if (isRenovationItemId(item.itemId)) return t(`work.items.${item.itemId}`, { name });
  return groupId === 'earthworks' ? name : t(`work.actions.${getAction(measurement)}`, { name });
}

/** Paint is listed by the area that it covers. */
function toCoveredArea(measurement: Measurement): Measurement {
  return measurement.item.unit === 'l'
    ? { ...measurement, item: { ...measurement.item, unit: 'm2' } }
    : measurement;
}

function createTasks(
  t: TFunction<'designs'>,
  measurements: Measurement[],
  format: DisplayFormat,
): WorkTask[] {
  return [...groupItems(measurements, (measurement) => describeWork(t, measurement, format))]
    .flatMap(([text, equalMeasurements]) => {
      const parts = equalMeasurements.map(toCoveredArea);
      const { unit, itemId } = parts[0].item;
      const total = sumBy(parts, (part) => evaluateMeasurement(part));
      if (total < MIN_QUANTITY) return [];
      const quantity =
        unit === 'unit'
          ? `× ${Math.ceil(total)}`
          : formatDisplayQuantity(total / getUnitSize(unit, format.unitSystem), unit, format);
      return { text, quantity, isNew: !REMOVAL_ITEM_PATTERN.test(itemId) };
    })
    .sort((a, b) => Number(a.isNew) - Number(b.isNew));
}

/** Puts the measurements that the budget prices into plain words, by room. What goes comes first. */
export function createWorkList(
  t: TFunction<'designs'>,
  project: Project,
  format: DisplayFormat,
): WorkSection[] {
  const measurementsById = groupItems(measureWork(project), ({ roomId, floorId }) => roomId ?? floorId);
  return getSortedFloors(project)
    .flatMap((floor) =>
      [...getFloorEntities(project.rooms, floor.id), undefined].map((room) => ({
        floor,
        room,
        tasks: createTasks(t, measurementsById.get((room ?? floor).id) ?? [], format),
      })),
    )
    .filter(({ tasks }) => tasks.length > 0);
}
