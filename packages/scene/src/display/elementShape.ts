import { FIXTURE_APPEARANCES } from '@atrio/catalog';
import {
  createPrism,
  type ElementRef,
  findEntity,
  findKitchenUnit,
  getBaseHeight,
  getFloor,
  getSpanOutline,
  type Project,
  type Solid,
  WORKTOP_DEPTH,
  WORKTOP_HEIGHT,
} from '@atrio/engine';
import { BufferAttribute, BufferGeometry, Matrix4 } from 'three';

import type { MeshPart } from '../meshes/meshPart';
import { buildSolidMeshes } from '../meshes/solidMeshBuilder';
import { findPlacements } from '../objects/placementLookup';
import { decodePositions } from '../objects/primitiveGeometry';

export interface ShapeSource {
  project: Project;
  parts: MeshPart[];
}

interface ElementShape {
  geometries: BufferGeometry[];
  pose: Matrix4;
}

/** Returns a box around the kitchen unit that `element` is narrowed to. */
function findUnitSolid(project: Project, { id, unitPosition }: ElementRef): Solid | undefined {
  const run = findEntity(project, 'kitchenRuns', id);
  const unit = run && unitPosition && findKitchenUnit(project, run, unitPosition);
  if (!unit) return undefined;
  const [x, y] = unitPosition;
  const bottom =
    getFloor(project, run.floorId).elevation + getBaseHeight(project, { floorId: run.floorId, x, y });
  const faces = createPrism({
    outline: getSpanOutline(unit, WORKTOP_DEPTH),
    bottom,
    top: bottom + WORKTOP_HEIGHT,
    materialId: FIXTURE_APPEARANCES.wallCap.id,
  });
  return { elementId: id, layer: 'objects', faces };
}

function getElementSolids({ project, parts }: ShapeSource, element: ElementRef): Solid[] {
  const unitSolid = findUnitSolid(project, element);
  if (unitSolid) return [unitSolid];
  const ranges = parts.flatMap((part) =>
    part.solidRanges.filter(({ solid }) => solid.elementId === element.id),
  );
  return [...new Set(ranges.map(({ solid }) => solid))];
}

/** Returns the triangles of one element apart from the merged geometries. */
export function getElementShape(source: ShapeSource, element: ElementRef): ElementShape {
  const placements = findPlacements(source.parts, element.id).map(
    ({ geometry, index }) => geometry.placements[index],
  );
  if (placements.length === 0) {
    const meshes = buildSolidMeshes(getElementSolids(source, element));
    return { geometries: meshes.map(({ geometry }) => geometry), pose: new Matrix4() };
  }
  const geometries = placements.map(({ primitive, scale }) =>
    new BufferGeometry()
      .setAttribute(
        'position',
        new BufferAttribute(decodePositions(primitive, new Matrix4().scale(scale)), 3),
      )
      .setIndex(new BufferAttribute(primitive.indices, 1)),
  );
  return { geometries, pose: placements[0].pose };
}
