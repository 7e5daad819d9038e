import {
  Color,
  DoubleSide,
  FrontSide,
  Group,
  Mesh,
  MeshStandardMaterial,
  RepeatWrapping,
  SRGBColorSpace,
  Texture,
} from 'three';
import { GLTFLoader } from 'three/examples/jsm/loaders/GLTFLoader.js';

import type { FileStorage } from '@/lib/services/fileStorage';

import { type ParsedMesh, parseMeshFile } from './parseMeshFile';

/** WebGL does not flip an ImageBitmap, so the texture's origin is its top left corner, as in SceneKit. */
async function createTexture(image: ArrayBuffer): Promise<Texture> {
  const bitmap = await createImageBitmap(new Blob([image]));
  const texture = new Texture(bitmap, Texture.DEFAULT_MAPPING, RepeatWrapping, RepeatWrapping);
  texture.colorSpace = SRGBColorSpace;
  texture.needsUpdate = true;
  return texture;
}

async function createMesh({ entry, geometry, image }: ParsedMesh): Promise<Mesh> {
  const { color, opacity, roughness, metalness } = entry;
  const material = new MeshStandardMaterial({
    color: new Color().setRGB(color[0], color[1], color[2], SRGBColorSpace),
    map: image && (await createTexture(image)),
    vertexColors: entry.vertexColors !== undefined,
    side: entry.isDoubleSided ? DoubleSide : FrontSide,
    transparent: opacity < 1,
    depthWrite: opacity === 1,
    opacity,
    roughness,
    metalness,
  });
  return new Mesh(geometry, material);
}

/** Loads the file that a phone's session would receive, in either format. */
export async function loadModelFile(fileStorage: FileStorage, modelUri: string): Promise<Group> {
  const file = await fileStorage.readBytes(modelUri);
  if (modelUri.endsWith('.glb')) return (await new GLTFLoader().parseAsync(file.slice().buffer, '')).scene;
  return new Group().add(...(await Promise.all(parseMeshFile(file).map(createMesh))));
}
