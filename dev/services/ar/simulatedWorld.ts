import { toRadians } from '@atrio/engine';
import type { ArPose } from '@atrio/scene';
import { Asset } from 'expo-asset';
import {
  CanvasTexture,
  Color,
  DirectionalLight,
  Fog,
  Group,
  HemisphereLight,
  ImageLoader,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  PlaneGeometry,
  RepeatWrapping,
  Scene,
  SRGBColorSpace,
  Texture,
  Vector3,
  WebGLRenderer,
} from 'three';

import { textureAssets } from '@/assets/textures';

import type { DeviceState } from '../deviceState';
import { getSimulatedCamera } from './simulatedCamera';

const FIELD_OF_VIEW = 65;
const NEAR_DISTANCE = 0.05;
/** In meters. */
const GROUND_SIZE = 200;
const GRID_LINE_WIDTH = 0.02;
const GRID_COLOR = '#FFFFFF55';
const GROUND_MATERIAL_ID = 'grass';
const SKY_COLOR = '#C5DAEC';
const WHITE = '#FFFFFF';
const BOUNCE_LIGHT_COLOR = '#CFC8BA';

/** Returns grass in outlined tiles of 1 m. */
async function loadGroundTexture(): Promise<Texture> {
  const assetModule = textureAssets.get(GROUND_MATERIAL_ID)?.color;
  if (assetModule === undefined) throw new Error(`The material ${GROUND_MATERIAL_ID} has no texture`);
  const image = await new ImageLoader().loadAsync(Asset.fromModule(assetModule).uri);
  const canvas = new OffscreenCanvas(image.width, image.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  context.drawImage(image, 0, 0);
  Object.assign(context, { strokeStyle: GRID_COLOR, lineWidth: image.width * GRID_LINE_WIDTH });
  context.strokeRect(0, 0, image.width, image.height);

  const texture = new CanvasTexture(canvas, Texture.DEFAULT_MAPPING, RepeatWrapping, RepeatWrapping);
  texture.repeat.setScalar(GROUND_SIZE);
  return Object.assign(texture, { colorSpace: SRGBColorSpace, anisotropy: 4 });
}

/** A lawn with a 1 m grid, which stands for the camera image, and the model that is drawn over it. */
export class SimulatedWorld {
  private readonly renderer = new WebGLRenderer({ antialias: true, preserveDrawingBuffer: true });
  private readonly camera = new PerspectiveCamera(FIELD_OF_VIEW, 1, NEAR_DISTANCE, GROUND_SIZE * 5);
  private readonly surroundings = new Scene();
  private readonly modelScene = new Scene();
  private readonly modelRoot = new Group();

  constructor(private readonly container: HTMLElement) {
    container.append(this.renderer.domElement);
    this.renderer.setPixelRatio(devicePixelRatio);
    this.surroundings.background = new Color(SKY_COLOR);
    this.surroundings.fog = new Fog(SKY_COLOR, GROUND_SIZE / 10, GROUND_SIZE / 2);
    const sunLight = new DirectionalLight(WHITE, 1.6);
    sunLight.position.set(-1, 2, 1.5);
    this.modelScene.add(this.modelRoot, sunLight, new HemisphereLight(WHITE, BOUNCE_LIGHT_COLOR, 2));
  }

  async loadGround(): Promise<void> {
    const plane = new PlaneGeometry(GROUND_SIZE, GROUND_SIZE).rotateX(-Math.PI / 2);
    this.surroundings.add(new Mesh(plane, new MeshBasicMaterial({ map: await loadGroundTexture() })));
  }

  addModel(model: Group): void {
    this.modelRoot.add(model);
  }

  /** The depth buffer is cleared between the two scenes, because real ground hides nothing of a model. */
  drawFrame({ phonePose, arTracking }: DeviceState, pose: ArPose | null): void {
    const { renderer, camera, modelRoot } = this;
    const { clientWidth, clientHeight } = this.container;
    const { position, forward, up } = getSimulatedCamera(phonePose);
    camera.aspect = clientWidth / clientHeight;
    camera.updateProjectionMatrix();
    camera.position.set(...position);
    camera.up.set(...up);
    camera.lookAt(new Vector3(...forward).add(camera.position));

    renderer.setSize(clientWidth, clientHeight);
    renderer.domElement.style.filter = arTracking === 'insufficientLight' ? 'brightness(0.15)' : '';
    renderer.autoClearColor = true;
    renderer.render(this.surroundings, camera);
    if (!pose) return;

    modelRoot.position.set(...pose.anchor).add(new Vector3(...pose.offset));
    modelRoot.rotation.y = toRadians(pose.rotation);
    modelRoot.scale.setScalar(pose.scale);
    renderer.autoClearColor = false;
    renderer.render(this.modelScene, camera);
  }

  dispose(): void {
    this.renderer.domElement.remove();
    this.renderer.dispose();
    this.renderer.forceContextLoss();
  }
}
