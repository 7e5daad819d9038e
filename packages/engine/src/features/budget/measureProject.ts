import type { ElementKind } from '../../model/queries/elementRef';
import type { Project } from '../../model/schemas/projectSchema';
import { measureElevator, measureRamp, measureRoomCirculation, measureStair } from './measureCirculation';
import { measureCeilings } from './measureCeilings';
import { measureEarthworks } from './measureEarthworks';
import { measureKitchenRuns } from './measureKitchenRuns';
import { measureObjects } from './measureObjects';
import { measureRoofOpenings, measureRoofs } from './measureRoofs';
import { measureRooms } from './measureRooms';
import { measureStructure } from './measureStructure';
import { measureOpenings, measureWalls } from './measureWalls';
import type { Measurement } from './measurement';
import { assignRoom } from './measurementRooms';

/** Measures all elements of a kind. Null for a kind that costs nothing. */
const ELEMENT_MEASURES: Record<ElementKind, ((project: Project) => Measurement[]) | null> = {
  wall: measureWalls,
  divider: null,
  note: null,
  dimension: null,
  opening: measureOpenings,
  roof: measureRoofs,
  roofOpening: measureRoofOpenings,
  room: (project) => measureRooms(project).concat(measureCeilings(project), measureRoomCirculation(project)),
  stair: (project) => project.stairs.flatMap((stair) => measureStair(project, stair)),
  ramp: (project) => project.ramps.flatMap((ramp) => measureRamp(project, ramp)),
  elevator: (project) => project.elevators.flatMap((elevator) => measureElevator(project, elevator)),
  terrainFeature: measureEarthworks,
  plot: null,
  kitchenRun: measureKitchenRuns,
  object: measureObjects,
};

/** Measures everything that `project` is built of, before labor, waste and exclusions. */
export function measureProject(project: Project): Measurement[] {
  return Object.values(ELEMENT_MEASURES)
    .flatMap((measureElements) => measureElements?.(project) ?? [])
    .map((measurement) => assignRoom(project, measurement))
    .concat(measureStructure(project));
}
