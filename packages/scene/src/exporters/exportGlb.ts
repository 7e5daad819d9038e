import {
  type CompleteStep,
  createTaskScheduler,
  memoizeByReference,
  type Project,
  sumBy,
} from '@atrio/engine';
import {
  type BufferGeometry,
  DoubleSide,
  FrontSide,
  Group,
  Mesh,
  MeshStandardMaterial,
  RepeatWrapping,
  Scene,
  Texture,
} from 'three';

import type { ExportLoaders } from './exportLoaders';
import type { ExportMaterial } from './exportMaterial';
import {
  buildExportGroups,
  type ExportGroup,
  type ExportNode,
  type ExportPart,
  MODEL_PROGRESS,
  type ModelExportOptions,
} from './exportModel';
import { writeGlb } from './glbWriter';

const getGltfMaterial = memoizeByReference(
  ({
    name,
    color,
    roughness,
    metalness,
    opacity,
    image,
    isDoubleSided,
  }: ExportMaterial): MeshStandardMaterial => {
    const map = image && new Texture(image, Texture.DEFAULT_MAPPING, RepeatWrapping, RepeatWrapping);
    const transparent = opacity < 1;
    const side = isDoubleSided ? DoubleSide : FrontSide;
    return new MeshStandardMaterial({ name, color, roughness, metalness, opacity, transparent, side, map });
  },
);

/** Converts the texture coordinates of a part, in place and once, to glTF's downward v axis. */
const getGltfGeometry = memoizeByReference(({ geometry, material }: ExportPart): BufferGeometry => {
  if (!material.image) return geometry.deleteAttribute('uv');
  const uvs = geometry.attributes.uv.array;
  for (let index = 1, end = uvs.length; index < end; index += 2) uvs[index] = -uvs[index];
  return geometry;
});

function createNodeObject({ name, parts, pose }: ExportNode): Group {
  const group = new Group();
  group.name = name;
  group.applyMatrix4(pose);
  for (const part of parts) {
    const mesh = new Mesh(getGltfGeometry(part), getGltfMaterial(part.material));
    mesh.name = `${name} (${part.material.name})`;
    group.add(mesh);
  }
  return group;
}

/** Yields the chunks of the GLB file of `groups`, whose texture coordinates it modifies. */
export async function* encodeGlb(
  sceneName: string,
  groups: ExportGroup[],
  completeStep: CompleteStep,
): AsyncGenerator<Uint8Array> {
  const scene = new Scene();
  scene.name = sceneName;
  for (const { name, nodes } of groups) {
    const group = new Group();
    group.name = name;
    scene.add(group);
    for (const node of nodes) {
      group.add(createNodeObject(node));
      await completeStep(MODEL_PROGRESS);
    }
  }

  const meshCount = sumBy(groups, ({ nodes }) => sumBy(nodes, (node) => node.parts.length));
  let progress = MODEL_PROGRESS;
  const chunks = await writeGlb(scene, () => {
    progress += (1 - MODEL_PROGRESS) / meshCount;
    return completeStep(progress);
  });
  for (const chunk of chunks) {
    yield chunk;
    await completeStep(1);
  }
}

/** Yields the chunks of a GLB file in meters with Y up. Its nodes are floors, then layers and objects. */
export async function* exportGlb(
  project: Project,
  loaders: ExportLoaders,
  options: ModelExportOptions,
): AsyncGenerator<Uint8Array> {
  const completeStep = createTaskScheduler(options);
  const groups = await buildExportGroups(project, loaders, options, completeStep);
  yield* encodeGlb(project.name, groups, completeStep);
}
