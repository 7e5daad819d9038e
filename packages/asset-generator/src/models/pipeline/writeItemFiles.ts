import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { openRenderPage } from '../../rendering/renderPage';
import type { BuiltItem } from './buildItem';
import { encodeGlb } from './encodeGlb';
import { getModelPath, getThumbnailPath } from './itemPaths';
import type { ItemSource } from './itemSources';
import type { ThumbnailRequest } from './thumbnailPage';
import { buildThumbnailSubject, getThumbnailOptions } from './thumbnailSubject';

const WEBP_OPTIONS = { quality: 80, alphaQuality: 80, smartSubsample: true };

/** If the model changed, deletes its outdated thumbnail and writes it. */
export async function writeModel({ item, parts }: BuiltItem, outputDirectory: string): Promise<void> {
  const modelPath = getModelPath(outputDirectory, item.id);
  const bytes = await encodeGlb(parts);
  if (existsSync(modelPath) && (await readFile(modelPath)).equals(bytes)) return;
  await rm(getThumbnailPath(outputDirectory, item.id), { force: true });
  await mkdir(path.dirname(modelPath), { recursive: true });
  await writeFile(modelPath, bytes);
}

async function createThumbnailRequest(source: ItemSource): Promise<ThumbnailRequest> {
  const { item, parts } = buildThumbnailSubject(source);
  const { azimuth, altitude } = getThumbnailOptions(source);
  const modelData = Buffer.from(await encodeGlb(parts)).toString('base64');
  return { item, angles: { azimuth, altitude }, modelUrl: `data:model/gltf-binary;base64,${modelData}` };
}

export async function writeMissingThumbnails(sources: ItemSource[], outputDirectory: string): Promise<void> {
  const getOutputPath = ({ definition }: ItemSource): string =>
    getThumbnailPath(outputDirectory, definition.id);
  const pendingSources = sources.filter((source) => !existsSync(getOutputPath(source)));
  if (pendingSources.length === 0) return;

  const page = await openRenderPage<ThumbnailRequest>(
    path.join(__dirname, 'thumbnailPage.ts'),
    outputDirectory,
  );
  try {
    for (const source of pendingSources) {
      const thumbnailPath = getOutputPath(source);
      const image = await page.renderImage(await createThumbnailRequest(source));
      await mkdir(path.dirname(thumbnailPath), { recursive: true });
      await sharp(image).webp(WEBP_OPTIONS).toFile(thumbnailPath);
    }
  } finally {
    await page.close();
  }
}
