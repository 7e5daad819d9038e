import { getTerrainBounds, type Point3, type Project } from '@atrio/engine';
import {
  type Box3,
  LinearSRGBColorSpace,
  type Mesh,
  NoToneMapping,
  PCFShadowMap,
  PerspectiveCamera,
  Scene,
  type WebGLRenderer,
} from 'three';

import { BACKDROP_COLORS, createShadowPlane, fitShadowPlane } from '../display/backdrop';
import { applyCameraPose, type CameraPose } from '../display/cameraPose';
import {
  canCutPart,
  DEFAULT_DISPLAY_OPTIONS,
  type DisplayOptions,
  getSingleFloorParts,
  getVisibleParts,
} from '../display/displayOptions';
import { DoorAnimator } from '../display/doorAnimator';
import { disposeMeshes, type PartMesh } from '../display/partMesh';
import { getSectionPlane, SectionView } from '../display/sectionView';
import { applyEnvironment } from '../environment/applyEnvironment';
import { createDistantTrees } from '../environment/distantTrees';
import { DEFAULT_ENVIRONMENT, type Environment } from '../environment/environment';
import { createPrecipitation } from '../environment/precipitation';
import { createSky } from '../environment/sky';
import { getLuminance } from '../environment/skyPalette';
import { aimSunLight, createSunLight } from '../environment/sunLight';
import type { PlanMap } from '../lighting/planMap';
import type { SceneUniforms } from '../materials/sceneUniforms';
import { UploadQueue } from '../materials/uploadQueue';
import { getPartBounds } from '../meshes/geometryBounds';
import type { MeshPart } from '../meshes/meshPart';
import type { ArchitectureModels } from '../objects/architectureModels';
import { ObjectGeometry } from '../objects/objectGeometry';

/** The parameters that a renderer of a `ProjectScene` is created with. Sections need the stencil buffer. */
export const RENDERER_PARAMETERS = { antialias: true, stencil: true, alpha: false };

/** Rooms that are open to the sky get the sun on top of their baked daylight, so it is dimmed there. */
const INDOOR_SUN_RATIOS = { interior: 1.5, exterior: 0.42 };
/** The fog starts this many scene diagonals behind the scene's nearest point. */
const FOG_START_RATIO = 0.8;

interface SceneContents {
  project: Project;
  /** True if details or objects are omitted to stay within their budgets. */
  isSimplified: boolean;
  meshesByPart: Map<MeshPart, PartMesh>;
  architectureModels: ArchitectureModels;
  uniforms: SceneUniforms;
  siteMap: PlanMap;
  floorMaps: PlanMap[];
  /** Bounds of everything but the terrain. */
  bounds: Box3;
  /** Bounds of the building without its garden, which the camera frames. */
  buildingBounds: Box3;
}

export interface FrameView {
  pose: CameraPose;
  /** Width of the view divided by its height. */
  aspect: number;
  /** Seconds, for precipitation and water. */
  time?: number;
  /** Moves the image up by this fraction of the view's height, to keep it clear of a sheet. */
  verticalShift?: number;
  /** Moves the image left by this fraction of the view's width, to keep it clear of a side panel. */
  horizontalShift?: number;
  /** Scales the image about its center. */
  zoom?: number;
}

/** A project as three.js objects, with its sky, sun and weather. */
export class ProjectScene {
  readonly root = new Scene();
  readonly camera = new PerspectiveCamera();
  private readonly parts: MeshPart[];
  private readonly sunLight = createSunLight();
  private readonly shadowPlane = createShadowPlane();
  private readonly sky: Mesh;
  private readonly precipitation: Mesh;
  /** Null after a change that needs other programs: a new renderer, or the start or end of a section. */
  private uploadQueue: UploadQueue | null = null;
  private sectionView: SectionView | null = null;
  private lastRenderer: WebGLRenderer | null = null;
  private doorAnimator: DoorAnimator | null = null;
  /** Identifies the settings that the shadow map depends on. */
  private shadowKey = '';

  constructor(readonly contents: SceneContents) {
    const { project, meshesByPart, uniforms, siteMap } = contents;
    this.parts = [...meshesByPart.keys()];
    this.sky = createSky(uniforms).add(createDistantTrees(uniforms, getTerrainBounds(project)));
    this.precipitation = createPrecipitation(uniforms, siteMap);
    // Phong divides the light by π.
    this.sunLight.intensity = Math.PI;
    this.root.add(this.sunLight, this.sunLight.target, this.sky, this.precipitation, this.shadowPlane);
    meshesByPart.forEach((mesh) => this.root.add(mesh));
    this.configureView();
  }

  /** Sets the display options and the environment. Omitted fields take their defaults. */
  configureView(display: Partial<DisplayOptions> = {}, environment: Partial<Environment> = {}): void {
    const options = { ...DEFAULT_DISPLAY_OPTIONS, ...display };
    const fullEnvironment = { ...DEFAULT_ENVIRONMENT, ...environment };
    const { project, meshesByPart, uniforms, bounds } = this.contents;
    const isSingleFloor = options.floorId !== null;
    const visibleParts = new Set(getVisibleParts(project, this.parts, options, fullEnvironment.season));
    const casterBounds = isSingleFloor && visibleParts.size > 0 ? getPartBounds([...visibleParts]) : bounds;
    meshesByPart.forEach((mesh, part) => {
      mesh.visible = visibleParts.has(part);
      if (part.role === 'ceiling') mesh.castShadow = options.isInterior;
      if (part.geometry instanceof ObjectGeometry) part.geometry.setXray(options.isXray);
    });

    const directLight = applyEnvironment(uniforms, fullEnvironment);
    aimSunLight(this.sunLight, directLight, casterBounds);
    const shadowKey = JSON.stringify([directLight.direction, options, visibleParts.size]);
    if (shadowKey !== this.shadowKey) this.invalidateShadows();
    this.shadowKey = shadowKey;
    uniforms.indoorSunRatio.value = options.isInterior
      ? INDOOR_SUN_RATIOS.interior
      : INDOOR_SUN_RATIOS.exterior;
    const brightness = Math.min(getLuminance(uniforms.indoorDaylight.value), 1);

    this.sky.visible = !isSingleFloor;
    this.precipitation.visible = !isSingleFloor && fullEnvironment.weather !== 'clear';
    this.shadowPlane.visible = isSingleFloor;
    this.root.background = BACKDROP_COLORS[options.backdrop]
      .clone()
      .multiplyScalar(brightness)
      .convertLinearToSRGB();
    fitShadowPlane(this.shadowPlane, casterBounds);

    this.applySection(options, visibleParts);
    this.sectionView?.setBrightness(brightness);
  }

  /** Returns the bounds to frame: those of one floor, or those of the building for `null`. */
  getFocusBounds(floorId: string | null = null): Box3 {
    const floorParts = floorId === null ? [] : getSingleFloorParts(this.parts, floorId);
    return floorParts.length > 0 ? getPartBounds(floorParts) : this.contents.buildingBounds;
  }

  /** Returns true while the scene changes by itself and needs a new frame after each. */
  isAnimated(): boolean {
    return this.precipitation.visible;
  }

  /** Opens the doors near `cameraPosition` and closes the others. Returns true if a door moved. */
  advanceDoors(cameraPosition: Point3 | null, seconds: number): boolean {
    if (cameraPosition) this.doorAnimator ??= new DoorAnimator(this.parts, () => this.invalidateShadows());
    return this.doorAnimator?.advanceDoors(cameraPosition, seconds) ?? false;
  }

  updateCamera({ pose, aspect, horizontalShift = 0, verticalShift = 0, zoom = 1 }: FrameView): void {
    this.camera.zoom = zoom;
    this.camera.setViewOffset(aspect, 1, horizontalShift * aspect, verticalShift, aspect, 1);
    applyCameraPose(this.camera, pose, aspect);
  }

  /**
   * Gives `renderer` some of the programs and textures that it lacks, all of which `renderFrame` would upload in
   * one call. Returns the completed fraction, or null if nothing was missing.
   */
  runUploadStep(renderer: WebGLRenderer): number | null {
    this.attachRenderer(renderer);
    this.uploadQueue ??= new UploadQueue(renderer, this.root, this.camera);
    return this.uploadQueue.runStep();
  }

  renderFrame(renderer: WebGLRenderer, view: FrameView): void {
    const { uniforms, bounds } = this.contents;
    this.updateCamera(view);
    uniforms.time.value = view.time ?? 0;
    uniforms.fogRange.value.x =
      bounds.distanceToPoint(this.camera.position) + FOG_START_RATIO * bounds.min.distanceTo(bounds.max);
    this.attachRenderer(renderer);
    renderer.render(this.root, this.camera);
  }

  /** Frees the GPU resources of this scene. The textures of materials belong to the `AssetCache`. */
  dispose(): void {
    const { uniforms, siteMap, floorMaps } = this.contents;
    disposeMeshes(this.root);
    this.sunLight.dispose();
    uniforms.noiseMap.value.dispose();
    for (const map of [siteMap, ...floorMaps]) map.texture.dispose();
  }

  private invalidateShadows(): void {
    this.sunLight.shadow.needsUpdate = true;
  }

  /** Android replaces the GL context with its surface, so a scene can outlive a renderer. */
  private attachRenderer(renderer: WebGLRenderer): void {
    if (renderer === this.lastRenderer) return;
    // The materials apply tone mapping and encode sRGB themselves.
    renderer.toneMapping = NoToneMapping;
    renderer.outputColorSpace = LinearSRGBColorSpace;
    renderer.localClippingEnabled = true;
    renderer.shadowMap.enabled = true;
    renderer.shadowMap.type = PCFShadowMap;
    this.invalidateShadows();
    this.uploadQueue = null;
    this.lastRenderer = renderer;
  }

  private applySection({ section }: DisplayOptions, visibleParts: Set<MeshPart>): void {
    const { meshesByPart, bounds, buildingBounds } = this.contents;
    const hadSection = this.sectionView?.root.visible ?? false;
    if (hadSection !== (section !== null)) this.uploadQueue = null;
    if (section && !this.sectionView) {
      this.sectionView = new SectionView(this.parts.filter(canCutPart));
      this.root.add(this.sectionView.root);
    }
    if (!this.sectionView) return;
    if (section) this.sectionView.cutParts(visibleParts, getSectionPlane(section, buildingBounds), bounds);
    this.sectionView.root.visible = section !== null;
    const clippingPlanes = section ? [this.sectionView.keptPlane] : null;
    meshesByPart.forEach((mesh, part) => {
      if (canCutPart(part)) mesh.material.clippingPlanes = clippingPlanes;
    });
  }
}
