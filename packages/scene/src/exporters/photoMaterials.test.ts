import { getValueRange, hangPhoto, type Project, resizeObject, updateRoom } from '@atrio/engine';
import { buildCustomRoom, WALLPAPER } from '@test/builders/customMaterials';
import { unwrapProject } from '@test/builders/projects';
import { fileLoaders } from '@test/exports/modelFiles';

import { buildExportGroups, type ExportNode } from './exportModel';

const { project, materialId } = buildCustomRoom(WALLPAPER);
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

async function buildNode(source: Project, name: string): Promise<ExportNode> {
  const loaders = { ...fileLoaders, loadTextureImage: async () => JPEG_BYTES.buffer };
  const options = { includesFurniture: true, includesTerrain: false };
  const [{ nodes }] = await buildExportGroups(source, loaders, options, async () => undefined);
  return nodes.filter((node) => node.name === name)[0];
}

function getPhotoUvRange({ parts }: ExportNode, axis: 0 | 1): number[] {
  const values = parts
    .filter(({ material }) => material.name.startsWith('photo'))
    .flatMap(({ geometry }) => [...geometry.attributes.uv.array].filter((_, index) => index % 2 === axis));
  const { start, end } = getValueRange(values);
  return [start, end];
}

test('wallpaper repeats at its stated height', async () => {
  expect(getPhotoUvRange(await buildNode(project, 'walls'), 1)).toEqual([0, expect.closeTo(2.7)]);
});

test('a resized picture shows its photo once', async () => {
  const hung = unwrapProject(hangPhoto(project, { wallId: 'wall-0', side: 'left', distance: 2 }, materialId));
  const resize = { dimension: 'width', length: 1.4, keepsProportions: false } as const;
  const picture = await buildNode(
    unwrapProject(resizeObject(hung, hung.objects[0].id, resize)),
    'My own photo',
  );
  const wholePhoto = [expect.closeTo(0, 1), expect.closeTo(1, 1)];
  expect([getPhotoUvRange(picture, 0), getPhotoUvRange(picture, 1)]).toEqual([wholePhoto, wholePhoto]);
});

test('a finished ceiling is exported with the image of its photo', async () => {
  const finished = unwrapProject(updateRoom(project, project.rooms[0].id, { ceilingMaterialId: materialId }));
  const { parts } = await buildNode(finished, 'rooms');
  expect(parts.map(({ material }) => material.image)).toContainEqual(JPEG_BYTES);
});
