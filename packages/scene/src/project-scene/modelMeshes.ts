import { Group, type Texture, type Uniform } from 'three';

import { canCutPart, type Section } from '../display/displayOptions';
import { createPartMesh, disposeMeshes, type PartMesh } from '../display/partMesh';
import { getSectionPlane, SectionView } from '../display/sectionView';
import { getLightMapUniforms } from '../lighting/bakeLightMaps';
import type { SceneUniforms } from '../materials/sceneUniforms';
import { createSurfaceMaterial } from '../materials/surfaceMaterial';
import type { SurfaceStyle } from '../materials/surfaceStyle';
import type { MeshPart } from '../meshes/meshPart';
import type { SceneModel } from './sceneModel';

/** The meshes and light maps of the current `SceneModel`. Those that two models share stay on the GPU. */
export class ModelMeshes {
  readonly root = new Group();
  readonly meshesByPart = new Map<MeshPart, PartMesh>();
  private readonly lightMapUniformsByFloorId = new Map<string | null, Record<string, Uniform>>();
  private lightMapTextures = new Set<Texture>();
  /** Disposed after the next frame, so that the meshes that replace them reuse their shader programs. */
  private readonly replacedMeshes = new Group();
  private sectionView: SectionView | null = null;

  constructor(private readonly sceneUniforms: SceneUniforms) {}

  setModel({ parts, styles, lightMapsByFloorId }: SceneModel): void {
    this.setLightMaps(lightMapsByFloorId);
    const currentParts = new Set(parts);
    this.meshesByPart.forEach((mesh, part) => {
      if (!currentParts.has(part)) this.removePart(part, mesh);
    });
    parts.forEach((part, index) => {
      if (!this.meshesByPart.has(part)) this.addPart(part, styles[index]);
    });
  }

  /** Returns the uniforms that the materials of a floor share, or those of the terrain for `null`. */
  getLightMapUniforms(floorId: string | null): Record<string, Uniform> {
    return this.lightMapUniformsByFloorId.get(floorId) ?? {};
  }

  hasSection(): boolean {
    return this.sectionView?.root.visible ?? false;
  }

  /** `brightness` is 1 by day and tends to 0 at night. */
  applySection(section: Section | null, { bounds, buildingBounds }: SceneModel, brightness: number): void {
    if (section && !this.sectionView) {
      this.sectionView = new SectionView();
      this.root.add(this.sectionView.root);
    }
    if (!this.sectionView) return;
    const entries = [...this.meshesByPart].filter(([part]) => canCutPart(part));
    const visibleParts = entries.filter(([, mesh]) => mesh.visible).map(([part]) => part);
    if (section) this.sectionView.cutParts(visibleParts, getSectionPlane(section, buildingBounds), bounds);
    this.sectionView.root.visible = section !== null;
    this.sectionView.setBrightness(brightness);
    const clippingPlanes = section ? [this.sectionView.keptPlane] : null;
    for (const [, mesh] of entries) mesh.material.clippingPlanes = clippingPlanes;
  }

  disposeReplacedMeshes(): void {
    disposeMeshes(this.replacedMeshes);
    this.replacedMeshes.clear();
  }

  /** Frees everything that is not under `root`. */
  dispose(): void {
    this.disposeReplacedMeshes();
    for (const texture of this.lightMapTextures) texture.dispose();
  }

  private setLightMaps(lightMapsByFloorId: SceneModel['lightMapsByFloorId']): void {
    const textures = new Set<Texture>();
    lightMapsByFloorId.forEach((maps, floorId) => {
      textures.add(maps.site.texture).add(maps.floor.texture);
      const nextUniforms = getLightMapUniforms(maps);
      const uniforms = this.lightMapUniformsByFloorId.get(floorId) ?? nextUniforms;
      for (const [name, { value }] of Object.entries(nextUniforms)) uniforms[name].value = value;
      this.lightMapUniformsByFloorId.set(floorId, uniforms);
    });
    for (const texture of this.lightMapTextures) if (!textures.has(texture)) texture.dispose();
    this.lightMapTextures = textures;
  }

  private addPart(part: MeshPart, style: SurfaceStyle): void {
    const material = createSurfaceMaterial(
      part,
      style,
      this.getLightMapUniforms(part.floorId),
      this.sceneUniforms,
    );
    const castShadow = part.role !== 'terrain' && !material.transparent;
    const mesh = createPartMesh(part.geometry, material, { castShadow, receiveShadow: true });
    this.meshesByPart.set(part, mesh);
    this.root.add(mesh);
  }

  private removePart(part: MeshPart, mesh: PartMesh): void {
    this.meshesByPart.delete(part);
    this.replacedMeshes.add(mesh);
    const sectionMeshes = this.sectionView?.removePart(part);
    if (sectionMeshes) this.replacedMeshes.add(sectionMeshes);
  }
}
