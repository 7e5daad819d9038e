import { FIXTURE_APPEARANCES, getAppearance, type ModelMaterialName } from '@atrio/catalog';
import { getUnitVector, toPoint3 } from '@atrio/engine';
import { type Box3, Color, Group, MeshBasicMaterial, Plane, Vector3 } from 'three';

import { toSceneVector } from '../coordinates';
import { addSrgbOutput } from '../materials/shaderExtension';
import type { MeshPart } from '../meshes/meshPart';
import { ObjectGeometry, type ObjectPlacement } from '../objects/objectGeometry';
import type { Section } from './displayOptions';
import { createPartMesh } from './partMesh';
import { CAP_PASS_COUNT, SectionCap } from './sectionCap';

const CUT_PART_TINT = new Color('#DCE9FA');
const CUT_PART_TINT_RATIO = 0.25;
/** Objects have many overlapping layers, so each layer has a lower opacity than a building's. */
const CUT_PART_OPACITY = { building: 0.16, object: 0.06 };
const FURNITURE_CAP_COLOR = '#B8A68C';
/** The caps follow the opaque meshes and the sky. */
const FIRST_CAP_RENDER_ORDER = 2;
/** Leaves enclose no volume, and a filled pane or glass dome would hide what is behind it. */
const UNFILLED_MATERIAL_NAMES: ModelMaterialName[] = ['evergreen', 'deciduous', 'glass', 'water'];

/** Moves the plane into the kept side, in meters. A face in the plane, as at a ridge or a slab, would z-fight with the cap. */
const PLANE_INSET = 0.003;

/** Returns the plane whose positive side `section` keeps. */
export function getSectionPlane(section: Section, buildingBounds: Box3): Plane {
  if (section.type === 'horizontal') return new Plane(new Vector3(0, -1, 0), section.elevation - PLANE_INSET);
  const direction = toSceneVector(toPoint3(getUnitVector(section.direction), 0));
  const origin = buildingBounds.getCenter(new Vector3()).addScaledVector(direction, section.offset);
  const normal = section.isFlipped ? direction : direction.negate();
  return new Plane(normal, -normal.dot(origin) - PLANE_INSET);
}

/** Returns the placements among `parts` that have a face to fill in `plane`. */
export function getCutPlacements(parts: MeshPart[], plane: Plane): ObjectPlacement[] {
  return parts
    .flatMap(({ geometry }) => (geometry instanceof ObjectGeometry ? geometry.getVisiblePlacements() : []))
    .filter(
      ({ primitive, bounds }) =>
        !UNFILLED_MATERIAL_NAMES.includes(primitive.materialName) && bounds.intersectsPlane(plane),
    );
}

/** Draws the translucent cut part of a section and fills its cut faces. */
export class SectionView {
  readonly root = new Group();
  /** The clipping plane of the opaque meshes. */
  readonly keptPlane = new Plane();
  private readonly cutPlane = new Plane();
  private readonly groupsByPart = new Map<MeshPart, Group>();
  private readonly cutMaterials = new Map<MeshPart, { material: MeshBasicMaterial; color: Color }>();
  private readonly furnitureCap = new SectionCap(this.keptPlane, FURNITURE_CAP_COLOR, FIRST_CAP_RENDER_ORDER);
  /** Also fills the architecture pieces. */
  private readonly buildingCap = new SectionCap(
    this.keptPlane,
    FIXTURE_APPEARANCES.wallCap.color,
    FIRST_CAP_RENDER_ORDER + CAP_PASS_COUNT,
  );

  constructor() {
    this.root.add(this.furnitureCap.root, this.buildingCap.root);
  }

  /** Detaches the meshes of `part` and returns them for disposal. */
  removePart(part: MeshPart): Group | undefined {
    const group = this.groupsByPart.get(part);
    this.groupsByPart.delete(part);
    this.cutMaterials.delete(part);
    return group?.removeFromParent();
  }

  /** Displays the cut of `parts` and of no others. */
  cutParts(parts: MeshPart[], plane: Plane, sceneBounds: Box3): void {
    this.keptPlane.copy(plane);
    this.cutPlane.copy(plane).negate();
    this.groupsByPart.forEach((group) => (group.visible = false));
    for (const part of parts) (this.groupsByPart.get(part) ?? this.addPart(part)).visible = true;
    const placements = getCutPlacements(parts, plane);
    this.furnitureCap.setPlacements(placements.filter(({ isArchitecture }) => !isArchitecture));
    this.buildingCap.setPlacements(placements.filter(({ isArchitecture }) => isArchitecture));
    this.furnitureCap.fitToPlane(sceneBounds);
    this.buildingCap.fitToPlane(sceneBounds);
  }

  /** Dims the cut part and the light cap, which are unlit, from 1 by day towards 0 at night. */
  setBrightness(brightness: number): void {
    this.cutMaterials.forEach(({ material, color }) => material.color.copy(color).multiplyScalar(brightness));
    this.furnitureCap.setBrightness(brightness);
  }

  private addPart(part: MeshPart): Group {
    const group = new Group().add(createPartMesh(part.geometry, this.createCutMaterial(part)));
    // A ceiling is a single face, and the caps add the objects that the plane crosses.
    if (part.solidRanges.length > 0 && part.role !== 'ceiling')
      group.add(...this.buildingCap.createStencilMeshes(part.geometry));
    this.groupsByPart.set(part, group);
    this.root.add(group);
    return group;
  }

  private createCutMaterial(part: MeshPart): MeshBasicMaterial {
    const { surface, solidRanges } = part;
    const material = new MeshBasicMaterial({
      clippingPlanes: [this.cutPlane],
      vertexColors: surface.type === 'model',
      transparent: true,
      depthWrite: false,
      opacity: solidRanges.length > 0 ? CUT_PART_OPACITY.building : CUT_PART_OPACITY.object,
    });
    const color = surface.type === 'appearance' ? getAppearance(surface.id).color : CUT_PART_TINT;
    this.cutMaterials.set(part, {
      material,
      color: new Color(color).lerp(CUT_PART_TINT, CUT_PART_TINT_RATIO),
    });
    return addSrgbOutput(material);
  }
}
