import { FIXTURE_APPEARANCES, getAppearance } from '@atrio/catalog';
import { getUnitVector, toPoint3 } from '@atrio/engine';
import {
  BackSide,
  type Box3,
  Color,
  DecrementWrapStencilOp,
  FrontSide,
  Group,
  IncrementWrapStencilOp,
  Mesh,
  MeshBasicMaterial,
  NotEqualStencilFunc,
  Plane,
  PlaneGeometry,
  type Side,
  type StencilOp,
  Vector3,
} from 'three';

import { toSceneVector } from '../coordinates';
import type { MeshPart } from '../meshes/meshPart';
import { createPartMesh } from '../meshes/partMesh';
import type { Section } from './displayOptions';

const CUT_PART_TINT = new Color('#DCE9FA');
const CUT_PART_TINT_RATIO = 0.25;
/** Objects have many overlapping layers, so each layer has a lower opacity than a building's. */
const CUT_PART_OPACITY = { building: 0.2, object: 0.06 };
/** Both follow the opaque meshes and the sky. */
const STENCIL_RENDER_ORDER = 2;
const CAP_RENDER_ORDER = 3;

/** Returns the plane whose positive side `section` keeps. */
export function getSectionPlane(section: Section, buildingBounds: Box3): Plane {
  if (section.type === 'horizontal') return new Plane(new Vector3(0, -1, 0), section.elevation);
  const direction = toSceneVector(toPoint3(getUnitVector(section.direction), 0));
  const origin = buildingBounds.getCenter(new Vector3()).addScaledVector(direction, section.offset);
  const plane = new Plane().setFromNormalAndCoplanarPoint(direction, origin);
  return section.isFlipped ? plane : plane.negate();
}

function createStencilMaterial(plane: Plane, side: Side, operation: StencilOp): MeshBasicMaterial {
  return new MeshBasicMaterial({
    side,
    clippingPlanes: [plane],
    colorWrite: false,
    depthWrite: false,
    depthTest: false,
    stencilWrite: true,
    stencilZPass: operation,
  });
}

/**
 * Draws the translucent cut part of a section and fills its cut faces. Along a ray through a cut face,
 * the kept part has more back faces than front faces; the stencil buffer counts that difference.
 */
export class SectionView {
  readonly root = new Group();
  /** The clipping plane of the opaque meshes. */
  readonly keptPlane = new Plane();
  private readonly cutPlane = new Plane();
  private readonly groupsByPart = new Map<MeshPart, Group>();
  private readonly cutMaterials = new Map<MeshBasicMaterial, Color>();
  private readonly cap = new Mesh(
    new PlaneGeometry(),
    new MeshBasicMaterial({
      color: FIXTURE_APPEARANCES.wallCap.color,
      stencilWrite: true,
      stencilFunc: NotEqualStencilFunc,
    }),
  );

  constructor(parts: MeshPart[]) {
    const stencilMaterials = [
      createStencilMaterial(this.keptPlane, BackSide, IncrementWrapStencilOp),
      createStencilMaterial(this.keptPlane, FrontSide, DecrementWrapStencilOp),
    ];
    for (const part of parts) {
      const group = new Group().add(createPartMesh(part, this.createCutMaterial(part)));
      // Catalog models and ceilings are not closed, so their faces cannot be counted.
      const isClosed = part.solidRanges.length > 0 && part.role !== 'ceiling';
      for (const material of isClosed ? stencilMaterials : []) {
        const mesh = createPartMesh(part, material);
        mesh.renderOrder = STENCIL_RENDER_ORDER;
        group.add(mesh);
      }
      this.groupsByPart.set(part, group);
      this.root.add(group);
    }
    this.cap.renderOrder = CAP_RENDER_ORDER;
    this.root.add(this.cap);
  }

  setPlane(plane: Plane, sceneBounds: Box3): void {
    this.keptPlane.copy(plane);
    this.cutPlane.copy(plane).negate();
    plane.projectPoint(sceneBounds.getCenter(new Vector3()), this.cap.position);
    this.cap.quaternion.setFromUnitVectors(new Vector3(0, 0, 1), this.cutPlane.normal);
    this.cap.scale.setScalar(sceneBounds.min.distanceTo(sceneBounds.max));
  }

  setVisibleParts(visibleParts: Set<MeshPart>): void {
    this.groupsByPart.forEach((group, part) => (group.visible = visibleParts.has(part)));
  }

  /** Dims the cut part, which is unlit, from 1 by day towards 0 at night. */
  setBrightness(brightness: number): void {
    this.cutMaterials.forEach((color, material) => material.color.copy(color).multiplyScalar(brightness));
  }

  private createCutMaterial({ surface, solidRanges }: MeshPart): MeshBasicMaterial {
    const material = new MeshBasicMaterial({
      clippingPlanes: [this.cutPlane],
      transparent: true,
      depthWrite: false,
      opacity: solidRanges.length > 0 ? CUT_PART_OPACITY.building : CUT_PART_OPACITY.object,
    });
    const color = surface.type === 'appearance' ? getAppearance(surface.id).color : CUT_PART_TINT;
    this.cutMaterials.set(material, new Color(color).lerp(CUT_PART_TINT, CUT_PART_TINT_RATIO));
    return material;
  }
}
