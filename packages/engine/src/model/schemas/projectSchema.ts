import { z } from 'zod';

import { UNIT_SYSTEMS } from '../../foundation/units/unitSystem';
import { dimensionSchema, noteSchema } from './annotationSchemas';
import { budgetSettingsSchema } from './budgetSettingsSchema';
import { customMaterialSchema, MAX_CUSTOM_MATERIAL_COUNT } from './customMaterialSchema';
import { dividerSchema } from './dividerSchema';
import { drawingSettingsSchema } from './drawingSettingsSchema';
import { elevatorSchema } from './elevatorSchema';
import { exchangeRateSchema } from './exchangeRateSchema';
import { idSchema, nameSchema } from './fieldSchemas';
import { floorSchema } from './floorSchema';
import { kitchenRunSchema, MAX_KITCHEN_RUN_COUNT } from './kitchenRunSchema';
import {
  MAX_DESIGN_COUNT,
  MAX_DIMENSION_COUNT,
  MAX_DIVIDER_COUNT,
  MAX_FLOOR_COUNT,
  MAX_NOTE_COUNT,
  MAX_OBJECT_COUNT,
  MAX_ROOF_OPENING_COUNT,
  MAX_WALL_COUNT,
} from './limits';
import { openingSchema } from './openingSchema';
import { placedObjectSchema } from './placedObjectSchema';
import { MAX_PLOT_COUNT, plotSchema } from './plotSchema';
import { priceOverrideSchema } from './priceOverrideSchema';
import { rampSchema } from './rampSchema';
import { roofOpeningSchema } from './roofOpeningSchema';
import { roofSchema } from './roofSchema';
import { roomSchema } from './roomSchema';
import { stairSchema } from './stairSchema';
import { terrainFeatureSchema } from './terrainFeatureSchema';
import { wallSchema } from './wallSchema';

/** Raising it requires an entry in `files/documentMigrations.ts`. */
export const SCHEMA_VERSION = 2;

export const PALETTE_NAMES = ['standard', 'cad'] as const;
export type PaletteName = (typeof PALETTE_NAMES)[number];

const timestampSchema = z.union([z.iso.datetime({ offset: true, local: true }), z.iso.date()]);

/** A new field or array needs a default or must be optional, so that documents without it still open. */
const projectFieldsSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  id: idSchema,
  name: nameSchema.min(1),
  unit: z.enum(UNIT_SYSTEMS),
  /** ISO 4217 code. */
  currency: z.string().regex(/^[A-Z]{3}$/),
  /** Units of `currency` for one US dollar. Without it, default prices apply only to USD projects. */
  exchangeRate: exchangeRateSchema.nullish(),
  palette: z.enum(PALETTE_NAMES),
  latitude: z.number().min(-90).max(90).nullish(),
  longitude: z.number().min(-180).max(180).nullish(),
  /** Hours from UTC at the site, or `device` for the device's time zone. Defaults to round(longitude / 15). */
  utcOffset: z.union([z.number().min(-12).max(14), z.literal('device')]).nullish(),
  /** Degrees clockwise from plan +y to true north. */
  northAngle: z.number(),
  /** True for a unit in a larger building, such as an apartment, whose roof, facades and foundations are not its own. */
  isPartOfBuilding: z.boolean().optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  sourceTemplateId: idSchema.nullish(),
  floors: z.array(floorSchema).min(1).max(MAX_FLOOR_COUNT),
  walls: z.array(wallSchema).max(MAX_WALL_COUNT),
  kitchenRuns: z.array(kitchenRunSchema).max(MAX_KITCHEN_RUN_COUNT).default([]),
  dividers: z.array(dividerSchema).max(MAX_DIVIDER_COUNT).default([]),
  openings: z.array(openingSchema),
  /** Import detects the rooms that a file omits. */
  rooms: z.array(roomSchema).default([]),
  /** Rooms that walls no longer enclose. Closing the walls again restores their id, name and finishes. */
  detachedRooms: z.array(roomSchema).default([]),
  stairs: z.array(stairSchema),
  ramps: z.array(rampSchema),
  elevators: z.array(elevatorSchema),
  roofs: z.array(roofSchema),
  roofOpenings: z.array(roofOpeningSchema).max(MAX_ROOF_OPENING_COUNT).default([]),
  terrainFeatures: z.array(terrainFeatureSchema),
  plots: z.array(plotSchema).max(MAX_PLOT_COUNT).default([]),
  objects: z.array(placedObjectSchema).max(MAX_OBJECT_COUNT),
  notes: z.array(noteSchema).max(MAX_NOTE_COUNT).default([]),
  dimensions: z.array(dimensionSchema).max(MAX_DIMENSION_COUNT).default([]),
  customMaterials: z.array(customMaterialSchema).max(MAX_CUSTOM_MATERIAL_COUNT).default([]),
  priceOverrides: z.array(priceOverrideSchema),
  /** Keys of the BOM lines, groups, floors and rooms that the user omits from the budget total. */
  excludedBomKeys: z.array(z.string()).default([]),
  /** Like `excludedBomKeys`, for the chosen scope. */
  scopeExcludedKeys: z.array(z.string()).optional(),
  budgetSettings: budgetSettingsSchema.optional(),
  drawingSettings: drawingSettingsSchema.optional(),
});
type ProjectFields = z.infer<typeof projectFieldsSchema>;

/** The key of a project array whose items have an id. */
export type CollectionName = {
  [Key in keyof ProjectFields]-?: ProjectFields[Key] extends { id: string }[] ? Key : never;
}[keyof ProjectFields];

/** Each design and the existing state have their own `building` collections. A project has each `shared` one once. */
const COLLECTION_SCOPES = {
  floors: 'building',
  walls: 'building',
  kitchenRuns: 'building',
  dividers: 'building',
  openings: 'building',
  rooms: 'building',
  detachedRooms: 'building',
  stairs: 'building',
  ramps: 'building',
  elevators: 'building',
  roofs: 'building',
  roofOpenings: 'building',
  terrainFeatures: 'building',
  objects: 'building',
  notes: 'building',
  dimensions: 'building',
  plots: 'shared',
  customMaterials: 'shared',
} as const satisfies Record<CollectionName, 'building' | 'shared'>;

export type BuildingCollectionName = {
  [Name in CollectionName]: (typeof COLLECTION_SCOPES)[Name] extends 'building' ? Name : never;
}[CollectionName];

/** A collection stands after those that it refers to. */
export const BUILDING_COLLECTION_NAMES = Object.entries(COLLECTION_SCOPES).flatMap(([name, scope]) =>
  scope === 'building' ? (name as BuildingCollectionName) : [],
);

const buildingMask = Object.fromEntries(BUILDING_COLLECTION_NAMES.map((name) => [name, true]));
export const buildingSchema = projectFieldsSchema.pick(buildingMask as Record<BuildingCollectionName, true>);

export type Building = z.infer<typeof buildingSchema>;

export const designSchema = z.object({
  /** Identifies the design, and gives its default name a letter. */
  number: z.int().min(1).max(MAX_DESIGN_COUNT),
  /** Empty for a design that displays a localized default name. */
  name: nameSchema,
  /** Absent for the active design, whose collections are those of the project. */
  building: buildingSchema.optional(),
});

export type Design = z.infer<typeof designSchema>;

export const projectSchema = projectFieldsSchema.extend({
  /** The home as it is today. */
  existingState: buildingSchema.optional(),
  /** Defaults to one active design. If none is active, the project's collections are an edit of `existingState`. */
  designs: z.array(designSchema).min(1).max(MAX_DESIGN_COUNT).optional(),
});

export type Project = z.infer<typeof projectSchema>;
