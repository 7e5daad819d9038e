import { catalogItems, findCatalogItem, findMaterial } from '@atrio/catalog';
import {
  createProject,
  EXPOSED_FINISH_ID,
  furnishRoom,
  isDeepEqual,
  updateProject,
  type Project,
} from '@atrio/engine';

import { ProjectDraft } from './kit/projectDraft';
import type { Template } from './kit/template';
import { TemplateBuilder } from './kit/templateBuilder';

const CREATED_AT = '2027-01-01T00:00:00.000Z';
const FRACTION_DIGITS = 4;
const VEHICLE_IDS = catalogItems.filter((item) => item.traits.role === 'vehicle').map((item) => item.id);
/** Schema defaults, which a template file omits. */
const DEFAULT_VALUES = new Map<string, unknown>([
  ['axisScale', [1, 1, 1]],
  ['datum', null],
  ['customMaterials', []],
  ['dimensions', []],
  ['dividers', []],
  ['kitchenRuns', []],
  ['holes', []],
  ['isExisting', false],
  ['isOutdoor', false],
  ['lockedEdgeIndices', []],
  ['lockedSpanLengths', []],
  ['notes', []],
  ['plots', []],
  ['roofOpenings', []],
  ['leftFinishId', null],
  ['rightFinishId', null],
  ['hingeSide', 'start'],
  ['swingSide', 'left'],
]);

function findUnknownIds(project: Project): string[] {
  const { walls, rooms, roofs, stairs, ramps, elevators, terrainFeatures, objects } = project;
  const materialIds = [
    ...[walls, roofs, stairs, ramps, elevators, terrainFeatures, objects]
      .flat()
      .map(({ materialId }) => materialId),
    ...walls.flatMap((wall) => [wall.leftFinishId, wall.rightFinishId]),
    ...rooms.flatMap((room) => [room.floorMaterialId, room.wallPaintId]),
  ];
  return [
    ...materialIds.flatMap((id) => (id && id !== EXPOSED_FINISH_ID && !findMaterial(id) ? id : [])),
    ...objects.map(({ catalogId }) => catalogId).filter((id) => !findCatalogItem(id)),
  ];
}

function buildDraft(template: Template): ProjectDraft {
  const { id, name, site = {}, furnishingStyle = 'modern' } = template;
  const draft = new ProjectDraft(createProject({ id, name: name.en, unit: 'metric', createdAt: CREATED_AT }));
  draft.runCommand(updateProject, site);
  const builder = new TemplateBuilder(draft);
  template.buildProject(builder);
  for (const { roomId, options } of draft.furnishings) {
    draft.runCommand(furnishRoom, roomId, { style: furnishingStyle, seed: id, ...options });
  }
  builder.excludeFromBudget(VEHICLE_IDS);
  const unknownIds = new Set(findUnknownIds(draft.project));
  if (unknownIds.size > 0)
    throw draft.createError(`unknown material or catalog ids ${[...unknownIds].join(', ')}`);
  return draft;
}

/** Maps the random id of each entity to one made of its kind and index. */
function createStableIds(project: Project): Map<string, string> {
  const entitiesByKind = {
    floor: project.floors,
    wall: project.walls,
    divider: project.dividers,
    opening: project.openings,
    room: project.rooms,
    stair: project.stairs,
    ramp: project.ramps,
    elevator: project.elevators,
    roof: project.roofs,
    'roof-opening': project.roofOpenings,
    terrain: project.terrainFeatures,
    kitchenRun: project.kitchenRuns,
    object: project.objects,
  };
  return new Map(
    Object.entries(entitiesByKind).flatMap(([kind, entities]) =>
      entities.map(({ id }, index) => [id, `${kind}-${index}`] as const),
    ),
  );
}

/**
 * Builds `template` and returns its project file, which is the same on every run. The additional key
 * `localizedNames` lists the names of the floors and rooms in every language.
 */
export function createTemplateFile(template: Template): string {
  const { project, names } = buildDraft(template);
  const stableIds = createStableIds(project);
  const localizedNames = [...names]
    .filter(([id]) => stableIds.has(id))
    .map(([id, name]) => ({ id, ...name }));
  const text = JSON.stringify(
    { ...project, detachedRooms: undefined, localizedNames },
    (key, value: unknown) => {
      if (DEFAULT_VALUES.has(key) && isDeepEqual(value, DEFAULT_VALUES.get(key))) return undefined;
      if (typeof value === 'number') return Number(value.toFixed(FRACTION_DIGITS));
      return typeof value === 'string' ? (stableIds.get(value) ?? value) : value;
    },
  );
  // One entity on each line keeps diffs small.
  return `${text.replaceAll('{"id":', '\n{"id":')}\n`;
}
