import {
  EXPOSED_FINISH_ID,
  getDirection,
  getDistance,
  getFloor,
  getFloorEntities,
  getLeftNormal,
  getVectorAngle,
  offsetPoint,
  offsetShapes,
  SLAB_THICKNESS,
  type ElevatorInput,
  type Point,
  type Segment,
} from '@atrio/engine';

import type { Area, FloorBuilder, Range, TemplateBuilder } from '../kit';
import { extractOutline } from '../kit/shapes';

/** The height of one facade bay, which has three stories. An apartment's elevation is a multiple of it. */
export const FACADE_BAY_HEIGHT = 9;

/** No apartment uses these materials, so their budget lines can be excluded. */
const LANDING = { floorMaterialId: 'granite-gray', wallMaterialId: 'concrete', parapetHeight: 1.1 };
const ELEVATOR_ITEM_IDS = ['elevator', 'elevator-stop'];
/** Distances from the axis of a street. */
const STREET_OFFSETS = { lane: 1.7, lamps: 3.7, trees: 5.6 };
const TREE_SPACING = 11;
const CAR_IDS = ['car-hatchback', 'car-sedan', 'car-city'];

/** The area follows the center lines of the apartment's outer walls. */
type LowerStories = Area & { catalogId: string; materialId: string; wallThickness?: number };

interface Surroundings {
  lowerStories: LowerStories;
  /** The parapet of the shared landing, with both ends on the apartment's wall. */
  landingPath: Point[];
  elevator: Pick<ElevatorInput, 'x' | 'y' | 'rotation'>;
  /** Rows of catalog buildings that face south, with their centers at `y`. */
  neighbors: { catalogId: string; x: Range; y: number; materialId?: string }[];
  streetAxes: Segment[];
  paving: Area & { materialId: string };
  addScenery?: (street: FloorBuilder) => void;
}

function addLowerStories(street: FloorBuilder, lowerStories: LowerStories, elevation: number): void {
  const [outline, { catalogId, materialId, wallThickness = 0.2 }] = extractOutline(lowerStories);
  const [{ polygon }] = offsetShapes([outline], wallThickness / 2);
  const tierCount = elevation / FACADE_BAY_HEIGHT;
  const height = (elevation - SLAB_THICKNESS) / tierCount;
  for (let tier = 0; tier < tierCount; tier++)
    street.addRun(catalogId, {
      path: [...polygon, polygon[0]],
      z: tier * height,
      size: { height },
      materialId,
    });
}

/** Adds a street with cars, lamps on its left and trees on its right. */
function addStreet(street: FloorBuilder, [start, end]: Segment): void {
  const length = getDistance(start, end);
  const direction = getDirection(start, end);
  const getPoint = (distance: number, leftOffset: number): Point =>
    offsetPoint(offsetPoint(start, direction, distance), getLeftNormal(direction), leftOffset);
  street.addRun('street-section', { path: [start, end] });
  for (let distance = TREE_SPACING / 2; distance < length; distance += TREE_SPACING) {
    street.addPlants('tree-linden', { points: [getPoint(distance, -STREET_OFFSETS.trees)], scale: 0.6 });
    street.addObjects('garden-lamp-post', { points: [getPoint(distance, STREET_OFFSETS.lamps)], scale: 1.3 });
  }
  CAR_IDS.forEach((catalogId, index) => {
    const laneSign = index % 2 === 0 ? -1 : 1;
    street.addObjects(catalogId, {
      points: [getPoint((length * (index + 1)) / (CAR_IDS.length + 1), laneSign * STREET_OFFSETS.lane)],
      rotation: getVectorAngle(direction) - laneSign * 90,
    });
  });
}

function addLanding(
  builder: TemplateBuilder,
  apartment: FloorBuilder,
  { landingPath, elevator }: Surroundings,
): void {
  apartment.addWalls({
    path: landingPath,
    materialId: LANDING.wallMaterialId,
    innerFinishId: EXPOSED_FINISH_ID,
    height: LANDING.parapetHeight,
    thickness: 0.12,
  });
  apartment.describeRoom([elevator.x, elevator.y], {
    kind: 'terrace',
    name: { en: 'Shared landing', es: 'Rellano' },
    floorMaterialId: LANDING.floorMaterialId,
  });
  builder.addElevator({ ...elevator, materialId: LANDING.wallMaterialId });
}

/**
 * Adds the stories under `apartment` and the neighborhood on a floor of their own, and a landing with an elevator
 * to it. None of them counts towards the apartment's area or budget.
 */
export function addApartmentBuilding(
  builder: TemplateBuilder,
  apartment: FloorBuilder,
  surroundings: Surroundings,
): void {
  const { lowerStories, neighbors, streetAxes, paving, addScenery } = surroundings;
  const { elevation } = getFloor(builder.draft.project, apartment.floorId);
  const street = builder.addFloor({
    name: { en: 'Street', es: 'Calle' },
    position: 'basement',
    height: elevation,
  });
  addLanding(builder, apartment, surroundings);
  addLowerStories(street, lowerStories, elevation);
  for (const { catalogId, x, y, materialId } of neighbors)
    street.addRun(catalogId, { path: x.map((endX) => [endX, y]), materialId });
  for (const axis of streetAxes) addStreet(street, axis);
  builder.addPaving(paving.materialId, paving);
  addScenery?.(street);

  const sceneryIds = getFloorEntities(builder.draft.project.objects, street.floorId).map(
    ({ catalogId }) => catalogId,
  );
  builder.excludeFromBudget([
    ...sceneryIds,
    ...ELEVATOR_ITEM_IDS,
    paving.materialId,
    LANDING.floorMaterialId,
    LANDING.wallMaterialId,
  ]);
}
