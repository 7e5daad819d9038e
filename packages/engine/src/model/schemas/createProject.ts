import type { UnitSystem } from '../../foundation/units/unitSystem';
import { DEFAULT_FLOOR_HEIGHT } from './floorSchema';
import { createId } from './ids';
import { projectSchema, SCHEMA_VERSION, type PaletteName, type Project } from './projectSchema';

export interface NewProjectInput {
  id: string;
  name: string;
  unit: UnitSystem;
  palette?: PaletteName;
  /** ISO timestamp. Defaults to the current time. */
  createdAt?: string;
}

/** Returns a project with an empty ground floor. Throws a ZodError if `name` is empty or too long. */
export function createProject({
  id,
  name,
  unit,
  palette = 'standard',
  createdAt = new Date().toISOString(),
}: NewProjectInput): Project {
  return projectSchema.parse({
    schemaVersion: SCHEMA_VERSION,
    id,
    name,
    unit,
    currency: 'USD',
    palette,
    northAngle: 0,
    createdAt,
    updatedAt: createdAt,
    floors: [
      { id: createId(), projectId: id, index: 0, elevation: 0, height: DEFAULT_FLOOR_HEIGHT, name: '' },
    ],
    walls: [],
    openings: [],
    rooms: [],
    stairs: [],
    ramps: [],
    elevators: [],
    roofs: [],
    terrainFeatures: [],
    objects: [],
    priceOverrides: [],
  });
}
