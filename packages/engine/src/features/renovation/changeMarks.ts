import { subtractShapes } from '../../foundation/math/clipping';
import type { Interval } from '../../foundation/math/interval';
import type { Point, Region } from '../../foundation/math/point';
import { getElementFloorId, getElementOutline } from '../../geometry/elements/elementQueries';
import { WORKTOP_HEIGHT } from '../../geometry/kitchen-runs/baseUnits';
import { getObjectSize } from '../../geometry/objects/objectGeometry';
import { getOpeningOutline, getWallOpenings } from '../../geometry/openings/openingQueries';
import { getFaceIntervals } from '../../geometry/walls/faceSpans';
import { getSideSign, getWallPoint } from '../../geometry/walls/wallAxis';
import { findEntity } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import { getOpeningHeights } from './compareWalls';
import { computeRenovationChanges } from './computeRenovationChanges';
import type {
  ComparedKind,
  ElementChange,
  FaceChange,
  RenovationChanges,
  WallChange,
} from './renovationChanges';

/** A prism that plans and the 3D view mark as going or new. */
export interface ChangeMark {
  isNew: boolean;
  /** True for furniture, which is no work for a builder. */
  isLoose?: boolean;
  subject: 'wall' | 'element' | 'flooring' | 'wallFinish';
  /** A floor of the design. */
  floorId: string;
  regions: Region[];
  elevations: Interval;
}

/** A new wall finish is marked by a strip along its foot, which leaves the finish visible. In meters. */
const FINISH_STRIP = { depth: 0.06, height: 0.12 };
const FLAT_HEIGHTS = { start: 0, end: 0 };

function toRegions(polygon: Point[]): Region[] {
  return polygon.length > 0 ? [{ polygon, holes: [] }] : [];
}

function toElevations(project: Project, floorId: string, { start, end }: Interval): Interval {
  const { elevation } = getFloor(project, floorId);
  return { start: elevation + start, end: elevation + end };
}

/** Leaves out the doorways of a wall, which have marks of their own. */
function markWall(
  project: Project,
  { action, floorId, geometry: { wall }, heights, outline }: WallChange,
): ChangeMark {
  const doorways = getWallOpenings(project, wall.id)
    .filter(({ kind }) => kind === 'door' && heights.start === 0)
    .map((door) => getOpeningOutline(door, { ...wall, thickness: 2 * wall.thickness }));
  const elevations = toElevations(project, wall.floorId, heights);
  return {
    isNew: action === 'add',
    subject: 'wall',
    floorId,
    regions: subtractShapes([outline], doorways),
    elevations,
  };
}

function getElementHeights(project: Project, kind: ComparedKind, id: string, floorHeight: number): Interval {
  const opening = findEntity(project, 'openings', id);
  if (opening) return getOpeningHeights(opening);
  const object = findEntity(project, 'objects', id);
  if (object) return { start: object.z, end: object.z + getObjectSize(object).height };
  if (kind === 'kitchenRun') return { start: 0, end: WORKTOP_HEIGHT };
  if (kind === 'terrainFeature') return FLAT_HEIGHTS;
  return { start: kind === 'roof' || kind === 'roofOpening' ? floorHeight : 0, end: floorHeight };
}

/** Furniture that only moved has no mark, and an altered element is marked in the design only. */
function markElement(design: Project, existing: Project, change: ElementChange): ChangeMark[] {
  const { action, kind, isLoose, existingId, designId } = change;
  if (isLoose && action === 'move') return [];
  const versions = [
    { project: existing, id: action === 'alter' ? undefined : existingId },
    { project: design, id: designId },
  ];
  return versions.flatMap(({ project, id }) => {
    const floorId = id && getElementFloorId(project, { kind, id });
    if (!id || !floorId) return [];
    return {
      isNew: project === design,
      isLoose,
      subject: 'element',
      floorId: findEntity(design, 'floors', floorId) ? floorId : change.floorId,
      regions: toRegions(getElementOutline(project, { kind, id })),
      elevations: toElevations(
        project,
        floorId,
        getElementHeights(project, kind, id, getFloor(project, floorId).height),
      ),
    };
  });
}

function markFace(project: Project, change: FaceChange): ChangeMark {
  const { wall } = change.geometry;
  const [near, far] = [0, FINISH_STRIP.depth].map(
    (depth) => getSideSign(change.side) * (wall.thickness / 2 + depth),
  );
  const regions = getFaceIntervals(change).flatMap(({ start, end }) =>
    toRegions([
      getWallPoint(wall, start, near),
      getWallPoint(wall, end, near),
      getWallPoint(wall, end, far),
      getWallPoint(wall, start, far),
    ]),
  );
  const elevations = toElevations(project, wall.floorId, { start: 0, end: FINISH_STRIP.height });
  return { isNew: true, subject: 'wallFinish', floorId: wall.floorId, regions, elevations };
}

function markFinishes(project: Project, { surfaces, faces }: RenovationChanges): ChangeMark[] {
  const floorings = surfaces.filter(({ surface }) => surface === 'floor');
  const refinishedFaces = faces.filter(({ existingMaterialId }) => existingMaterialId !== null);
  return [
    ...floorings.map(({ room: { floorId, level = 0 }, regions, materialId }): ChangeMark => {
      const elevations = toElevations(project, floorId, { start: level, end: level });
      return { isNew: materialId !== null, subject: 'flooring', floorId, regions, elevations };
    }),
    ...[...new Map(refinishedFaces.map((face) => [face.span, face])).values()].map((face) =>
      markFace(project, face),
    ),
  ];
}

/** Returns what goes and what is new in the active design, in painting order. */
export function getChangeMarks(project: Project): ChangeMark[] {
  const changes = computeRenovationChanges(project);
  if (!changes) return [];
  const { existingProject, walls, holes, elements } = changes;
  return [
    ...markFinishes(project, changes),
    ...elements.flatMap((change) => markElement(project, existingProject, change)),
    ...walls.map((change) => markWall(change.action === 'add' ? project : existingProject, change)),
    ...holes.map(({ action, floorId, opening, outline }): ChangeMark => {
      const elevations = toElevations(project, floorId, getOpeningHeights(opening));
      return { isNew: action === 'close', subject: 'wall', floorId, regions: toRegions(outline), elevations };
    }),
  ];
}

/** Returns true if the design takes down or cuts into a wall, whose structure someone should check first. */
export function needsStructuralCheck(project: Project): boolean {
  const { walls = [], holes = [] } = computeRenovationChanges(project) ?? {};
  return [...walls, ...holes].some(({ action }) => action === 'remove' || action === 'cut');
}
