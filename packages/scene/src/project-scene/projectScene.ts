import {
  findEntity,
  getTerrainBounds,
  hasGround,
  type PlacedObject,
  type Point,
  type Point3,
  type Project,
} from '@atrio/engine';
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

import type { AssetCache } from '../assets/assetCache';
import { BACKDROP_COLORS, createShadowPlane, fitShadowPlane } from '../display/backdrop';
import { ChangeOverlay } from '../display/changeOverlay';
import { Cutaway } from '../display/cutaway';
import {
  DEFAULT_DISPLAY_OPTIONS,
  type DisplayOptions,
  getSingleFloorParts,
  getVisibleParts,
} from '../display/displayOptions';
import { DoorAnimator } from '../display/doorAnimator';
import { applyFrameView, type FrameView } from '../display/frameView';
import { disposeMeshes, type PartMesh } from '../display/partMesh';
import { SelectionOutline } from '../display/selectionOutline';
import { projectPoint } from '../display/viewProjection';
import { applyEnvironment } from '../environment/applyEnvironment';
import { createDistantTrees } from '../environment/distantTrees';
import { DEFAULT_ENVIRONMENT, type Environment } from '../environment/environment';
import { createPrecipitation } from '../environment/precipitation';
import { createSky } from '../environment/sky';
import { getLuminance } from '../environment/skyPalette';
import { aimSunLight, createSunLight } from '../environment/sunLight';
import { SceneUniforms } from '../materials/sceneUniforms';
import { UploadQueue } from '../materials/uploadQueue';
import { getPartBounds } from '../meshes/geometryBounds';
import type { MeshPart } from '../meshes/meshPart';
import { ObjectGeometry } from '../objects/objectGeometry';
import { getModelPose } from '../objects/objectPlacement';
import { findPlacements } from '../objects/placementLookup';
import { ModelMeshes } from './modelMeshes';
import { buildSceneModel, type SceneModel } from './sceneModel';

/** The parameters that a renderer of a `ProjectScene` is created with. Sections need the stencil buffer. */
export const RENDERER_PARAMETERS = { antialias: true, stencil: true, alpha: false };

/** Rooms that are open to the sky get the sun on top of their baked daylight, so it is dimmed there. */
const INDOOR_SUN_RATIOS = { interior: 1.5, exterior: 0.42 };
/** The fog starts this many scene diagonals behind the scene's nearest point. */
const FOG_START_RATIO = 0.8;

/** A project as three.js objects, with its sky, sun and weather. */
export class ProjectScene {
  readonly root = new Scene();
  readonly camera = new PerspectiveCamera();
  private readonly uniforms = new SceneUniforms();
  private readonly meshes = new ModelMeshes(this.uniforms);
  private readonly cutaway = new Cutaway();
  private readonly outline = new SelectionOutline();
  private readonly changes = new ChangeOverlay();
  private readonly sunLight = createSunLight();
  private readonly shadowPlane = createShadowPlane();
  private readonly sky: Mesh;
  private readonly distantTrees: Mesh;
  private readonly precipitation: Mesh;
  private display: Partial<DisplayOptions> = {};
  private environment: Partial<Environment> = {};
  /** The stored states of the objects that `previewObjects` displays elsewhere. */
  private displacedObjects: PlacedObject[] = [];
  /** Null after a change that needs other programs: a new renderer, or the start or end of a section. */
  private uploadQueue: UploadQueue | null = null;
  private lastRenderer: WebGLRenderer | null = null;
  private doorAnimator: DoorAnimator | null = null;
  /** Identifies the settings that the shadow map depends on. */
  private shadowKey = '';

  constructor(
    private model: SceneModel,
    private readonly assets: AssetCache,
  ) {
    const { uniforms, meshes } = this;
    meshes.setModel(model);
    this.distantTrees = createDistantTrees(uniforms, getTerrainBounds(model.project));
    this.sky = createSky(uniforms).add(this.distantTrees);
    this.precipitation = createPrecipitation(uniforms, meshes.getLightMapUniforms(null));
    // Phong divides the light by π.
    this.sunLight.intensity = Math.PI;
    this.root.add(this.sunLight, this.sunLight.target, this.sky, this.precipitation, this.shadowPlane);
    this.root.add(meshes.root, this.cutaway.baseMesh, this.outline.root, this.changes.mesh);
    this.configureView();
  }

  get contents(): SceneModel {
    return this.model;
  }

  get meshesByPart(): ReadonlyMap<MeshPart, PartMesh> {
    return this.meshes.meshesByPart;
  }

  /**
   * Displays an edited `project` and keeps the view. Only the changed parts are built, and the previous state stays
   * visible until they are. It rejects as `buildSceneModel` does.
   */
  async updateProject(project: Project, signal?: AbortSignal): Promise<void> {
    const model = await buildSceneModel(project, this.assets, { signal }, this.model);
    this.previewObjects([]);
    this.model = model;
    this.meshes.setModel(model);
    this.doorAnimator?.setParts(model.parts);
    this.invalidateShadows();
    this.configureView(this.display, this.environment);
  }

  /** Draws `objects` at their poses in place of the stored ones, until the next call or `updateProject`. */
  previewObjects(objects: PlacedObject[]): void {
    const { project, parts } = this.model;
    for (const object of [...this.displacedObjects, ...objects]) {
      const pose = getModelPose(project, object);
      for (const { geometry, index } of findPlacements(parts, object.id))
        geometry.setPlacementPose(index, pose);
      if (object.id === this.display.selection?.id) this.outline.setPose(pose);
      this.invalidateShadows();
    }
    this.displacedObjects = objects.flatMap(({ id }) => findEntity(project, 'objects', id) ?? []);
  }

  /** Sets the display options and the environment. Omitted fields take their defaults. */
  configureView(display: Partial<DisplayOptions> = {}, environment: Partial<Environment> = {}): void {
    this.display = display;
    this.environment = environment;
    const { uniforms, meshesByPart } = this;
    const { project, parts, bounds } = this.model;
    const options = { ...DEFAULT_DISPLAY_OPTIONS, ...display };
    // An edit can add or remove the floor before or after the view names it.
    if (options.floorId !== null && !findEntity(project, 'floors', options.floorId)) options.floorId = null;
    const fullEnvironment = { ...DEFAULT_ENVIRONMENT, ...environment };
    const isSingleFloor = options.floorId !== null;
    const visibleParts = new Set(getVisibleParts(project, parts, options, fullEnvironment.season));
    const casterBounds = isSingleFloor && visibleParts.size > 0 ? getPartBounds([...visibleParts]) : bounds;
    meshesByPart.forEach((mesh, part) => {
      mesh.visible = visibleParts.has(part);
      if (part.role === 'ceiling') mesh.castShadow = options.isInterior;
      if (part.geometry instanceof ObjectGeometry) part.geometry.setXray(options.isXray);
    });
    this.cutaway.setSubject({ ...options, project, parts });
    this.changes.setSubject(project, options);
    this.outline.setElement(this.model, options.selection);

    const directLight = applyEnvironment(uniforms, fullEnvironment);
    aimSunLight(this.sunLight, directLight, casterBounds);
    const shadowKey = JSON.stringify([
      directLight.direction,
      { ...options, selection: null, showsChanges: false },
      visibleParts.size,
    ]);
    if (shadowKey !== this.shadowKey) this.invalidateShadows();
    this.shadowKey = shadowKey;
    uniforms.indoorSunRatio.value = options.isInterior
      ? INDOOR_SUN_RATIOS.interior
      : INDOOR_SUN_RATIOS.exterior;
    const brightness = Math.min(getLuminance(uniforms.indoorDaylight.value), 1);

    const showsSky = !isSingleFloor && (hasGround(project) || options.isInterior);
    this.sky.visible = showsSky;
    this.distantTrees.visible = hasGround(project);
    this.precipitation.visible = showsSky && fullEnvironment.weather !== 'clear';
    this.shadowPlane.visible = !showsSky;
    this.root.background = BACKDROP_COLORS[options.backdrop]
      .clone()
      .multiplyScalar(brightness)
      .convertLinearToSRGB();
    fitShadowPlane(this.shadowPlane, casterBounds);

    if (this.meshes.hasSection() !== (options.section !== null)) this.uploadQueue = null;
    this.meshes.applySection(options.section, this.model, brightness);
  }

  /** Returns the bounds to frame: those of one floor, or those of the building for `null`. */
  getFocusBounds(floorId: string | null = null): Box3 {
    const floorParts = floorId === null ? [] : getSingleFloorParts(this.model.parts, floorId);
    return floorParts.length > 0 ? getPartBounds(floorParts) : this.model.buildingBounds;
  }

  /** Returns true while the scene changes by itself and needs a new frame after each. */
  isAnimated(): boolean {
    return this.precipitation.visible;
  }

  /** Opens the doors near `cameraPosition` and closes the others. Returns true if a door moved. */
  advanceDoors(cameraPosition: Point3 | null, seconds: number): boolean {
    if (cameraPosition)
      this.doorAnimator ??= new DoorAnimator(this.model.parts, () => this.invalidateShadows());
    return this.doorAnimator?.advanceDoors(cameraPosition, seconds) ?? false;
  }

  updateCamera(view: FrameView): void {
    applyFrameView(this.camera, view);
    if (this.cutaway.followCamera(view.pose)) this.invalidateShadows();
  }

  /** Returns the view point that the stored position of the selected element has in `view`. */
  projectSelection(view: FrameView): Point | null {
    const center = this.outline.getCenter();
    if (!center) return null;
    const camera = new PerspectiveCamera();
    applyFrameView(camera, view);
    return projectPoint(camera, center);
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
    const { uniforms } = this;
    const { bounds } = this.model;
    this.updateCamera(view);
    uniforms.time.value = view.time ?? 0;
    uniforms.fogRange.value.x =
      bounds.distanceToPoint(this.camera.position) + FOG_START_RATIO * bounds.min.distanceTo(bounds.max);
    this.attachRenderer(renderer);
    renderer.render(this.root, this.camera);
    this.meshes.disposeReplacedMeshes();
  }

  /** Frees the GPU resources of this scene. The textures of materials belong to the `AssetCache`. */
  dispose(): void {
    disposeMeshes(this.root);
    this.sunLight.dispose();
    this.meshes.dispose();
    this.uniforms.noiseMap.value.dispose();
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
}
