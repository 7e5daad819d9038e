import { groupItems } from '../../foundation/math/collections';
import { findEntity } from '../../model/queries/entities';
import { getFloor } from '../../model/queries/floorQueries';
import type { Project } from '../../model/schemas/projectSchema';
import type {
  FaceChange,
  HoleChange,
  RenovationChanges,
  Repair,
  SurfaceChange,
  WallChange,
} from '../renovation/renovationChanges';
import { measureRoomCeilings } from './measureCeilings';
import { createRegionTerms, negateTerm, type Measurement, type Term } from './measurement';
import { measureFlooring } from './measureRooms';
import {
  findSkirtingItemId,
  getPartAreaTerms,
  isCommonFace,
  measureFinishAreas,
  measureSkirting,
} from './measureWallFinishes';
import { measureWallStructure } from './measureWalls';
import { createRenovationMeasurement } from './renovationMeasurement';

function toTerm(operands: number[]): Term {
  return { operands };
}

/** Measures the solid volume of a demolished area of wall. */
function measureRubble(area: Measurement, thickness: number): Measurement {
  const terms = area.terms.map(({ operands, ...term }) => ({
    ...term,
    operands: operands.length === 1 ? [operands[0] * thickness] : [...operands, thickness],
  }));
  return createRenovationMeasurement('rubble-disposal', { ...area, terms });
}

function measureWallChange(design: Project, existing: Project, change: WallChange): Measurement[] {
  const { action, geometry, distances, heights, roomId } = change;
  const { wall } = geometry;
  const terms = getPartAreaTerms(action === 'add' ? design : existing, geometry, distances, heights);
  if (action === 'add')
    return measureWallStructure(design, { ...wall, isExisting: false }, terms).map((part) => ({
      ...part,
      roomId,
    }));
  const element = { kind: 'wall', id: wall.id } as const;
  const demolition = createRenovationMeasurement('wall-demolition', { ...change, element, terms });
  return [{ ...demolition, size: [wall.thickness] }, measureRubble(demolition, wall.thickness)];
}

export function getHoleTerms({ size, openSizes }: HoleChange): Term[] {
  return [toTerm(size), ...openSizes.map(toTerm).map(negateTerm)];
}

function measureHoleChange(design: Project, change: HoleChange): Measurement[] {
  const { action, opening, size } = change;
  const source = {
    ...change,
    element: { kind: 'wall', id: opening.wallId } as const,
    terms: getHoleTerms(change),
  };
  if (action === 'close') return [{ ...createRenovationMeasurement('opening-closing', source), size }];
  const cutting = { ...createRenovationMeasurement('opening-cutting', source), size };
  return [cutting, measureRubble(cutting, findEntity(design, 'walls', opening.wallId)?.thickness ?? 0)];
}

function measureRepair({ room: { id, floorId }, regions, wallStrips }: Repair): Measurement[] {
  const terms = regions.flatMap(createRegionTerms);
  const source = { element: { kind: 'room', id } as const, floorId, roomId: id };
  return [
    createRenovationMeasurement('floor-repair', { ...source, terms }),
    createRenovationMeasurement('plaster-repair', {
      ...source,
      terms: [...terms, ...wallStrips.map(({ size }) => toTerm(size))],
    }),
  ];
}

/** Measures the walls that go or are built, the openings cut or closed in the others, and making good. */
export function measureWallWork(
  design: Project,
  { existingProject, walls, holes, repairs }: RenovationChanges,
): Measurement[] {
  return [
    ...walls.flatMap((change) => measureWallChange(design, existingProject, change)),
    ...holes.flatMap((change) => measureHoleChange(design, change)),
    ...repairs.flatMap(measureRepair),
  ];
}

/** Tiles, panels and wallpaper come off with the area that they were laid with. Paint is painted over. */
function measureStripping(finishes: Measurement[]): Measurement[] {
  return finishes
    .filter(({ item }) => item.unit !== 'l')
    .map((finish) =>
      createRenovationMeasurement('cladding-removal', { ...finish, subject: finish.item.name }),
    );
}

/** Measures the old and the new finish of the changed parts of a floor or a ceiling. */
export function measureSurfaceWork(design: Project, change: SurfaceChange): Measurement[] {
  const { surface, room, regions, existingMaterialId, materialId } = change;

  function measureFinish(id: string | null): Measurement[] {
    if (id === null) return [];
    const parts = regions.map((region) => ({
      ...room,
      ...region,
      floorMaterialId: id,
      ceilingMaterialId: id,
    }));
    const measurements =
      surface === 'floor'
        ? parts.map((part) => measureFlooring(design, part))
        : measureRoomCeilings(design, getFloor(design, room.floorId), parts);
    return measurements.map((measurement) => ({ ...measurement, roomId: room.id }));
  }

  const oldFinishes = measureFinish(existingMaterialId);
  const removals =
    surface === 'floor'
      ? oldFinishes.map((finish) =>
          createRenovationMeasurement('flooring-removal', { ...finish, subject: finish.item.name }),
        )
      : measureStripping(oldFinishes);
  return [...removals, ...measureFinish(materialId)];
}

/** The standard skirting is not drawn. A face needs it if it had none, as a new or a tiled one. */
export function hasNewSkirting(existing: Project, change: FaceChange): boolean {
  return (
    change.layer === 'skirting' ||
    (change.heights.start === 0 &&
      !change.span.skirting &&
      !(change.existingSpan && findSkirtingItemId(existing, { ...change, span: change.existingSpan })))
  );
}

function measureWallFaces(design: Project, existing: Project, changes: FaceChange[]): Measurement[] {
  const [{ geometry }] = changes;
  const source = { element: { kind: 'wall', id: geometry.wall.id } as const, floorId: geometry.wall.floorId };
  const measureFinishes = (field: 'materialId' | 'existingMaterialId'): Measurement[] =>
    measureFinishAreas(
      design,
      [geometry],
      changes.flatMap((change) => {
        const materialId = change[field];
        return change.layer === 'finish' && materialId !== null ? { ...change, materialId } : [];
      }),
    );
  const oldSkirtings = changes
    .filter(({ layer, existingMaterialId }) => layer === 'skirting' && existingMaterialId !== null)
    .map((change) => ({
      ...change,
      span: { ...change.span, skirting: change.existingSpan?.skirting ?? null },
    }));

  return [
    ...measureStripping(measureFinishes('existingMaterialId')),
    ...measureSkirting(design, oldSkirtings, source).map((old) =>
      createRenovationMeasurement('skirting-removal', old),
    ),
    ...measureFinishes('materialId'),
    ...measureSkirting(
      design,
      changes.filter((change) => hasNewSkirting(existing, change)),
      source,
    ),
  ];
}

/** Measures the old and the new finishes and skirting of the changed parts of wall faces. */
export function measureFaceWork(
  design: Project,
  { existingProject, faces }: RenovationChanges,
): Measurement[] {
  const ownFaces = faces.filter((face) => face.existingMaterialId !== null || !isCommonFace(design, face));
  return [...groupItems(ownFaces, ({ geometry }) => geometry).values()].flatMap((changes) =>
    measureWallFaces(design, existingProject, changes),
  );
}
