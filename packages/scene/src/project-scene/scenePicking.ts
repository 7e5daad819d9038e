import {
  ELEMENT_KINDS,
  type ElementKind,
  type ElementRef,
  findElement,
  findMinimum,
  isBuiltElement,
  type Point,
  type Point3,
  type Project,
  selectKitchenUnit,
  toPlanPoint,
} from '@atrio/engine';
import type { Raycaster, Vector3 } from 'three';

import { toEnginePoint } from '../coordinates';
import type { PartMesh } from '../display/partMesh';
import { createRaycaster } from '../display/viewProjection';
import { findVertexSolid, type MeshPart } from '../meshes/meshPart';
import { ObjectGeometry } from '../objects/objectGeometry';
import { intersectPlacement } from './objectPicking';
import type { ProjectScene } from './projectScene';
import { type EditableSurface, getEditableSurface } from './surfacePicking';

/** What a point of the view shows. At most one of `element` and `surface` is set. */
export interface SceneHit {
  point: Point3;
  /** Null for the terrain. */
  floorId: string | null;
  element: ElementRef | null;
  surface: EditableSurface | null;
}

interface PartHit extends Omit<SceneHit, 'point'> {
  point: Vector3;
}

/** These kinds form the background of a view. A tap on one addresses a surface, or nothing. */
const BACKGROUND_KINDS: ElementKind[] = ['wall', 'room', 'roof', 'terrainFeature', 'plot'];

/** Returns true for an element that a 3D view can select and outline. */
export function isPickableElement(element: ElementRef): boolean {
  return isBuiltElement(element) && !BACKGROUND_KINDS.includes(element.kind);
}

function findPickableElement(project: Project, id: string, point: Vector3): ElementRef | null {
  const candidates = ELEMENT_KINDS.map((kind) => ({ kind, id })).filter(isPickableElement);
  const element = candidates.find((candidate) => findElement(project, candidate));
  return element ? selectKitchenUnit(project, element, toPlanPoint(toEnginePoint(point))) : null;
}

function intersectPart(scene: ProjectScene, raycaster: Raycaster, part: MeshPart, mesh: PartMesh): PartHit[] {
  const { project } = scene.contents;
  const { geometry, floorId } = part;
  if (geometry instanceof ObjectGeometry) {
    return geometry
      .getVisiblePlacements()
      .filter(({ objectId }) => !geometry.isObjectHidden(objectId))
      .flatMap((placement) => {
        const element: ElementRef = { kind: 'object', id: placement.objectId };
        const points = intersectPlacement(scene, raycaster.ray, placement);
        return points.map((point) => ({ point, floorId, element, surface: null }));
      });
  }
  return raycaster.intersectObject(mesh).map((intersection) => {
    const solid = intersection.face && findVertexSolid(part, intersection.face.a);
    const element = solid ? findPickableElement(project, solid.elementId, intersection.point) : null;
    const surface = element ? null : getEditableSurface(project, part, intersection);
    return { point: intersection.point, floorId, element, surface };
  });
}

/** Returns what the last frame showed at `viewPoint`, or null for the sky. */
export function pickScene(scene: ProjectScene, viewPoint: Point): SceneHit | null {
  const raycaster = createRaycaster(scene.camera, viewPoint);
  const hits = [...scene.meshesByPart]
    .filter(([, mesh]) => mesh.visible)
    .flatMap(([part, mesh]) =>
      intersectPart(scene, raycaster, part, mesh).filter(
        ({ point }) => !mesh.material.clippingPlanes?.some((plane) => plane.distanceToPoint(point) < 0),
      ),
    );
  const closest = findMinimum(hits, ({ point }) => point.distanceTo(scene.camera.position));
  return closest ? { ...closest, point: toEnginePoint(closest.point) } : null;
}
