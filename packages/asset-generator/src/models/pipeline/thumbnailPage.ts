// Runs in headless Chromium; see `openRenderPage`.
import type { CatalogItem, ItemOutline } from '@atrio/catalog';
import {
  DirectionalLight,
  Group,
  HemisphereLight,
  Matrix4,
  Mesh,
  MeshBasicMaterial,
  Path,
  Scene,
  Shape,
  ShapeGeometry,
  Sphere,
  Vector2,
  Vector3,
  WebGLRenderer,
  type Camera,
  type Object3D,
} from 'three';
import { GLTFLoader } from 'three/addons/loaders/GLTFLoader.js';
import { createThumbnailCamera, type ViewAngles } from './thumbnailCamera';

export interface ThumbnailRequest {
  item: CatalogItem;
  angles: ViewAngles;
  modelUrl: string;
}

const IMAGE_SIZE = 288;
const SHADOW_MAP_SIZE = 512;
const LIGHTS = [
  { direction: new Vector3(-0.5, 1, 0.75), color: '#FFF8EE', intensity: 1.75, castsShadow: true },
  { direction: new Vector3(0.6, 0.25, 1), color: '#F0F4FF', intensity: 0.45, castsShadow: false },
];
const CONTACT_SHADOW = { opacity: 0.16, blurRadius: 5, slant: 0 };
const CAST_SHADOW = { opacity: 0.1, blurRadius: 7, slant: 0.11 };

const renderer = new WebGLRenderer({ alpha: true, antialias: true });
renderer.setSize(IMAGE_SIZE, IMAGE_SIZE);
renderer.shadowMap.enabled = true;
const downwardAmbientLight = new HemisphereLight('#FFFFFF', '#B9B0A4', 1.7);
const upwardAmbientLight = new HemisphereLight('#B9B0A4', '#FFFFFF', 2.3);
const shadowMaterial = new MeshBasicMaterial({ color: '#1E293B' });
const depthOnlyMaterial = new MeshBasicMaterial({ colorWrite: false });

function getMeshes(root: Object3D): Mesh[] {
  return root.getObjectsByProperty('isMesh', true).filter((object) => object instanceof Mesh);
}

/** Returns the vertices of `model` in meters, with those below the ground raised to it. */
function getVisibleVertices(model: Object3D): Vector3[] {
  model.updateMatrixWorld();
  return getMeshes(model).flatMap((mesh) =>
    Array.from({ length: mesh.geometry.attributes.position.count }, (_, index) => {
      const vertex = mesh.getVertexPosition(index, new Vector3()).applyMatrix4(mesh.matrixWorld);
      return vertex.setY(Math.max(vertex.y, 0));
    }),
  );
}

function createLights({ center, radius }: Sphere): DirectionalLight[] {
  return LIGHTS.map(({ direction, color, intensity, castsShadow }) => {
    const light = new DirectionalLight(color, intensity);
    light.position
      .copy(direction)
      .setLength(2 * radius)
      .add(center);
    light.target.position.copy(center);
    light.target.updateMatrixWorld();
    light.castShadow = castsShadow;
    light.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);
    Object.assign(light.shadow, { radius: 3, intensity: 0.7, normalBias: 0.018 * radius });
    Object.assign(light.shadow.camera, {
      left: -radius,
      right: radius,
      top: radius,
      bottom: -radius,
      near: radius / 2,
      far: 4 * radius,
    });
    return light;
  });
}

/** Returns an invisible ground plane that hides what is below it, except through `pitOutline`. */
function createGroundMask(pitOutline: ItemOutline, radius: number): Mesh {
  const ground = new Shape().absarc(0, 0, 2 * radius, 0, 2 * Math.PI);
  ground.holes.push(new Path(pitOutline.map((point) => new Vector2(...point))));
  const mask = new Mesh(new ShapeGeometry(ground).rotateX(-Math.PI / 2), depthOnlyMaterial);
  mask.renderOrder = -1;
  return mask;
}

/** Returns the projection onto the item's wall or floor, shifted right by `slant` for each meter from it. */
function createShadowProjection({ mounting, footprint }: CatalogItem, slant: number): Matrix4 {
  const residualThickness = 0.001;
  if (mounting.type !== 'wall') {
    return new Matrix4().makeBasis(
      new Vector3(1, 0, 0),
      new Vector3(slant, residualThickness, -slant / 2),
      new Vector3(0, 0, 1),
    );
  }
  const wallOffset = footprint.d / 2;
  return new Matrix4()
    .makeBasis(new Vector3(1, 0, 0), new Vector3(0, 1, 0), new Vector3(slant, -slant, residualThickness))
    .setPosition(slant * wallOffset, -slant * wallOffset, -wallOffset);
}

function drawShadows(
  context: CanvasRenderingContext2D,
  model: Object3D,
  item: CatalogItem,
  camera: Camera,
): void {
  const projection = new Group().add(model);
  projection.matrixAutoUpdate = false;
  const scene = new Scene().add(projection);
  scene.overrideMaterial = shadowMaterial;
  context.save();
  for (const { opacity, blurRadius, slant } of [CONTACT_SHADOW, CAST_SHADOW]) {
    projection.matrix.copy(createShadowProjection(item, slant));
    renderer.render(scene, camera);
    context.globalAlpha = opacity;
    context.filter = `blur(${blurRadius}px)`;
    context.drawImage(renderer.domElement, 0, 0);
  }
  context.restore();
}

export async function renderImage({ item, angles, modelUrl }: ThumbnailRequest): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), { width: IMAGE_SIZE, height: IMAGE_SIZE });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('canvas.getContext("2d") returned null');

  const { scene: model } = await new GLTFLoader().loadAsync(modelUrl);
  for (const mesh of getMeshes(model)) {
    mesh.castShadow = [mesh.material].flat().every((material) => !material.transparent);
    mesh.receiveShadow = true;
  }
  const vertices = getVisibleVertices(model);
  const boundingSphere = new Sphere().setFromPoints(vertices);
  const camera = createThumbnailCamera(item, vertices, angles);
  if (item.mounting.type !== 'ceiling' && !item.groundCut) drawShadows(context, model, item, camera);

  const lights = createLights(boundingSphere);
  const ambientLight = item.mounting.type === 'ceiling' ? upwardAmbientLight : downwardAmbientLight;
  const scene = new Scene().add(model, ambientLight, ...lights);
  if (item.groundCut) scene.add(createGroundMask(item.groundCut.outline, boundingSphere.radius));
  renderer.render(scene, camera);
  context.drawImage(renderer.domElement, 0, 0);

  for (const light of lights) light.dispose();
  for (const mesh of getMeshes(scene)) mesh.geometry.dispose();
  return canvas.toDataURL();
}
