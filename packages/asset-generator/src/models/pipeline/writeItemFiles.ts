import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CatalogItem } from '@atrio/catalog';
import sharp from 'sharp';

import { openRenderPage } from '../../rendering/renderPage';
import type { BuiltItem } from './buildItem';
import { encodeGlb } from './encodeGlb';
import { getModelPath, getThumbnailPath } from './itemPaths';
import type { ThumbnailRequest } from './thumbnailPage';

const WEBP_OPTIONS = { quality: 80, alphaQuality: 80, smartSubsample: true };

/** If the model changed, deletes its outdated thumbnail and writes it. */
async function writeModel({ item, parts }: BuiltItem, outputDirectory: string): Promise<void> {
  const modelPath = getModelPath(outputDirectory, item.id);
  const bytes = await encodeGlb(parts);
  if (existsSync(modelPath) && (await readFile(modelPath)).equals(bytes)) return;
  await rm(getThumbnailPath(outputDirectory, item.id), { force: true });
  await mkdir(path.dirname(modelPath), { recursive: true });
  await writeFile(modelPath, bytes);
}

async function writeThumbnails(items: CatalogItem[], outputDirectory: string): Promise<void> {
  const page = await openRenderPage<ThumbnailRequest>(
    path.join(__dirname, 'thumbnailPage.ts'),
    outputDirectory,
  );
  try {
    for (const item of items) {
      const thumbnailPath = getThumbnailPath(outputDirectory, item.id);
      const image = await page.renderImage({ item, modelUrl: getModelPath('.', item.id) });
      await mkdir(path.dirname(thumbnailPath), { recursive: true });
      await sharp(image).webp(WEBP_OPTIONS).toFile(thumbnailPath);
    }
  } finally {
    await page.close();
  }
}

/** Writes each item's model and thumbnail under `outputDirectory`. An unchanged model keeps its thumbnail. */
export async function writeItemFiles(builtItems: BuiltItem[], outputDirectory: string): Promise<void> {
  for (const builtItem of builtItems) await writeModel(builtItem, outputDirectory);
  const outdatedItems = builtItems
    .map(({ item }) => item)
    .filter((item) => !existsSync(getThumbnailPath(outputDirectory, item.id)));
  if (outdatedItems.length > 0) await writeThumbnails(outdatedItems, outputDirectory);
}
