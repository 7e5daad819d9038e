import type { ConstructionItemId } from '@atrio/catalog';

import { getPolygonArea } from '../../foundation/math/polygon';
import { sumBy } from '../../foundation/math/scalar';
import { getDistance } from '../../foundation/math/vector';
import { getDistance3 } from '../../foundation/math/vector3';
import { getElementRailings } from '../../geometry/circulation-solids/floorRailings';
import { getRoomRailings } from '../../geometry/circulation-solids/roomRailings';
import { getElevatorGeometry } from '../../geometry/elevators/elevatorGeometry';
import type { Railing } from '../../geometry/railings/railing';
import { getRampGeometry, type RampGeometry } from '../../geometry/ramps/rampGeometry';
import { getStepFlights } from '../../geometry/room-levels/levelSteps';
import { getStairGeometry, type StairGeometry } from '../../geometry/stairs/stairGeometry';
import type { Elevator } from '../../model/schemas/elevatorSchema';
import type { Project } from '../../model/schemas/projectSchema';
import type { RailingStyle } from '../../model/schemas/railingStyle';
import type { Ramp } from '../../model/schemas/rampSchema';
import type { Stair, StairShape } from '../../model/schemas/stairSchema';
import { getConstructionItem, getMaterialItem } from './budgetItems';
import { createTerms, type Measurement } from './measurement';

const STEP_ITEM_IDS: Record<StairShape, ConstructionItemId> = {
  straight: 'stair-step-straight',
  L: 'stair-step-l',
  U: 'stair-step-u',
  spiral: 'stair-step-spiral',
};

function createSource(
  kind: 'stair' | 'ramp' | 'elevator' | 'room',
  id: string,
  floorId: string,
): Omit<Measurement, 'item' | 'terms'> {
  return { groupId: 'circulation', element: { kind, id }, floorId };
}

function measureRailingLengths(
  style: RailingStyle,
  railings: Railing[],
): Pick<Measurement, 'item' | 'terms'> {
  const lengths = railings
    .map(({ segments }) => sumBy(segments, ({ start, end }) => getDistance3(start, end)))
    .filter((length) => length > 0);
  return {
    item: getConstructionItem(style === 'glass' ? 'handrail-glass' : 'handrail-balusters'),
    terms: createTerms(...lengths),
  };
}

/** Returns one term for the sloped railing, and one for the guard around each slab void. */
function measureRailings(
  project: Project,
  element: Stair | Ramp,
  geometry: StairGeometry | RampGeometry,
): Pick<Measurement, 'item' | 'terms'> {
  return measureRailingLengths(
    element.railing,
    project.floors.flatMap((floor) => getElementRailings(project, floor.id, element, geometry)),
  );
}

export function measureStair(project: Project, stair: Stair): Measurement[] {
  const geometry = getStairGeometry(project, stair);
  const source = createSource('stair', stair.id, stair.floorId);
  const treadArea = sumBy(geometry.treads, (tread) => getPolygonArea(tread.polygon));
  return [
    {
      ...source,
      item: getConstructionItem(STEP_ITEM_IDS[stair.shape]),
      terms: createTerms(geometry.treads.length),
    },
    { ...source, item: getMaterialItem(project, stair.materialId), terms: createTerms(treadArea) },
    { ...source, ...measureRailings(project, stair, geometry) },
  ];
}

export function measureRamp(project: Project, ramp: Ramp): Measurement[] {
  const geometry = getRampGeometry(project, ramp);
  const source = createSource('ramp', ramp.id, ramp.floorId);
  const terms = [{ operands: [Math.hypot(geometry.length, geometry.rise), ramp.width] }];
  return [
    { ...source, item: getConstructionItem('ramp-slab'), terms },
    { ...source, item: getMaterialItem(project, ramp.materialId), terms },
    { ...source, ...measureRailings(project, ramp, geometry) },
  ];
}

export function measureElevator(project: Project, elevator: Elevator): Measurement[] {
  const { servedFloors } = getElevatorGeometry(project, elevator);
  const measureOneUnit = (itemId: ConstructionItemId, floorId: string): Measurement => ({
    ...createSource('elevator', elevator.id, floorId),
    item: getConstructionItem(itemId),
    terms: createTerms(1),
  });
  return [
    measureOneUnit('elevator', servedFloors[0].id),
    ...servedFloors.map((floor) => measureOneUnit('elevator-stop', floor.id)),
  ];
}

/** Measures the guards of the rooms that are open to below, and the steps between levels by the length of their risers. */
export function measureRoomCirculation(project: Project): Measurement[] {
  return project.floors.flatMap(({ id: floorId }) => [
    ...getRoomRailings(project, floorId).map((railing) => ({
      ...createSource('room', railing.elementId, floorId),
      ...measureRailingLengths(railing.style, [railing]),
    })),
    ...getStepFlights(project, floorId).map(({ room, segment, riserCount }) => ({
      ...createSource('room', room.id, floorId),
      item: getConstructionItem('level-step'),
      terms: createTerms(...Array.from({ length: riserCount }, () => getDistance(...segment))),
    })),
  ]);
}
