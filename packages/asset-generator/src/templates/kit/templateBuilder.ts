import type { LocalizedText } from '@atrio/catalog';
import {
  addElevator,
  addFloor,
  addTerrainFeature,
  computeBom,
  getFloor,
  getGroundFloor,
  getRampSections,
  setBomLineExcluded,
  updateFloor,
  type ElevatorInput,
  type FloorInput,
  type Point,
  type TerrainFeatureInput,
} from '@atrio/engine';

import { FloorBuilder } from './floorBuilder';
import type { ProjectDraft } from './projectDraft';
import { extractOutline, type Area } from './shapes';

interface FloorOptions {
  /** Defaults to the usual name of the floor's index. */
  name?: LocalizedText;
  /** Floor-to-floor height. Defaults to 2.7 m on the ground floor and to that of the adjacent floor elsewhere. */
  height?: number;
}

function getDefaultFloorName(index: number): LocalizedText {
  if (index === 0) return { en: 'Ground', es: 'Planta baja' };
  return index > 0 ? { en: `Floor ${index}`, es: `Planta ${index}` } : { en: 'Basement', es: 'Sótano' };
}

/** Adds floors, and the elements that belong to no single floor. */
export class TemplateBuilder {
  /** `draft.runCommand` runs any other engine command. */
  constructor(readonly draft: ProjectDraft) {}

  /** Sets up the ground floor. Call it once, before adding other floors. */
  addGroundFloor({ name, ...dimensions }: FloorOptions & { elevation?: number } = {}): FloorBuilder {
    const { id } = getGroundFloor(this.draft.project);
    this.draft.runCommand(updateFloor, id, dimensions);
    return this.createFloorBuilder(id, name);
  }

  /** Adds a floor above the highest one, or with `position: 'basement'` below the lowest one. */
  addFloor({
    name,
    height,
    position = 'above',
  }: FloorOptions & Partial<Pick<FloorInput, 'position'>> = {}): FloorBuilder {
    return this.createFloorBuilder(this.draft.runCommand(addFloor, { position, height }), name);
  }

  /** Adds an elevator that serves every floor added so far, unless `floorIds` is given. */
  addElevator(input: ElevatorInput): void {
    this.draft.runCommand(addElevator, input);
  }

  addTerrain(input: Area & Omit<TerrainFeatureInput, 'polygon'>): void {
    const [polygon, options] = extractOutline(input);
    this.draft.runCommand(addTerrainFeature, { ...options, polygon });
  }

  /** Surfaces a level part of the ground, such as a patio, a drive or a flower bed. */
  addPaving(materialId: string, area: Area): void {
    this.addTerrain({ ...area, kind: 'excavation', depthOrHeight: 0, materialId });
  }

  /** Paves a level strip along the center line `path`. */
  addPath(materialId: string, strip: { path: Point[]; width: number }): void {
    const sections = getRampSections(strip);
    const polygon = [...sections.map(({ right }) => right), ...sections.map(({ left }) => left).reverse()];
    this.addPaving(materialId, { polygon });
  }

  /** Omits the budget lines of scenery that is already added, such as a desert's sand or a public street. */
  excludeFromBudget(itemIds: string[]): void {
    for (const line of computeBom(this.draft.project)) {
      if (itemIds.includes(line.itemId)) this.draft.runCommand(setBomLineExcluded, line, true);
    }
  }

  private createFloorBuilder(floorId: string, name?: LocalizedText): FloorBuilder {
    const floorName = name ?? getDefaultFloorName(getFloor(this.draft.project, floorId).index);
    this.draft.runCommand(updateFloor, floorId, { name: floorName.en });
    this.draft.names.set(floorId, floorName);
    return new FloorBuilder(this.draft, floorId);
  }
}
