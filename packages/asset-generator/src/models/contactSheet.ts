// Usage: npx tsx packages/asset-generator/src/models/contactSheet.ts [--plan] FILTER...
// A filter is a category, a section id, a kind or an item id. --plan draws the plan symbols.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { ItemOutline } from '@atrio/catalog';
import sharp, { type OverlayOptions } from 'sharp';
import { Vector3 } from 'three';

import { modelSections } from './families';
import { buildItem, type BuiltItem } from './pipeline/buildItem';
import { createPlanSymbol } from './pipeline/createPlanSymbol';
import { findFloatingParts } from './pipeline/floatingParts';
import { getThumbnailPath } from './pipeline/itemPaths';
import { filterItemSources, listItemSources } from './pipeline/itemSources';
import { countTriangles } from './pipeline/partGeometry';
import { writeMissingThumbnails, writeModel } from './pipeline/writeItemFiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../../output/contact-sheets');
const COLUMN_COUNT = 8;
const ITEMS_PER_SHEET = 40;
const IMAGE_SIZE = 190;
const LABEL_HEIGHT = 30;
const CELL_HEIGHT = IMAGE_SIZE + LABEL_HEIGHT;

function drawLabel({ item, parts }: BuiltItem): Buffer {
  const size = Object.values(item.footprint)
    .map((length) => length.toFixed(2))
    .join(' × ');
  return Buffer.from(`
    <svg width="${IMAGE_SIZE}" height="${LABEL_HEIGHT}" font-family="sans-serif" text-anchor="middle">
      <text x="50%" y="11" font-size="12">${item.id}</text>
      <text x="50%" y="25" font-size="11" fill="#64748B">${size} · ${countTriangles(parts)}</text>
    </svg>`);
}

function drawPlanSymbol({ item, parts }: BuiltItem): Buffer {
  const { regions, detailLines } = createPlanSymbol({ item, parts });
  const scale = (0.85 * IMAGE_SIZE) / Math.max(item.footprint.w, item.footprint.d);
  const formatPath = (line: ItemOutline): string =>
    `M${line.map(([x, y]) => [IMAGE_SIZE / 2 + x * scale, IMAGE_SIZE / 2 - y * scale]).join(' ')}`;
  const rings = regions.flatMap(({ polygon, holes }) => [polygon, ...holes]);
  return Buffer.from(`
    <svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}" stroke="#334155" stroke-linejoin="round">
      <path d="${rings.map((ring) => `${formatPath(ring)}Z`).join('')}" fill="white" stroke-width="1.5"/>
      <path d="${detailLines.map(formatPath).join('')}" fill="none"/>
    </svg>`);
}

function readThumbnail({ item }: BuiltItem): Promise<Buffer> {
  return sharp(getThumbnailPath(OUTPUT_DIRECTORY, item.id)).resize(IMAGE_SIZE).png().toBuffer();
}

async function writeSheet(
  builtItems: BuiltItem[],
  showsPlanSymbols: boolean,
  sheetPath: string,
): Promise<void> {
  const overlays: OverlayOptions[] = [];
  for (const [index, builtItem] of builtItems.entries()) {
    const left = (index % COLUMN_COUNT) * IMAGE_SIZE;
    const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
    const image = showsPlanSymbols ? drawPlanSymbol(builtItem) : await readThumbnail(builtItem);
    overlays.push({ input: image, left, top }, { input: drawLabel(builtItem), left, top: top + IMAGE_SIZE });
  }
  const height = Math.ceil(builtItems.length / COLUMN_COUNT) * CELL_HEIGHT;
  await sharp({ create: { width: COLUMN_COUNT * IMAGE_SIZE, height, channels: 3, background: '#F1F5F9' } })
    .composite(overlays)
    .toFile(sheetPath);
}

function reportFloatingParts(builtItem: BuiltItem): void {
  const floatingParts = findFloatingParts(builtItem);
  if (floatingParts.length === 0) return;
  const center = floatingParts[0]
    .getCenter(new Vector3())
    .toArray()
    .map((coordinate) => coordinate.toFixed(2));
  console.warn(
    `${builtItem.item.id}: ${floatingParts.length} floating parts, the first at ${center.join(', ')}`,
  );
}

async function writeContactSheets(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    options: { plan: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const sources = filterItemSources(listItemSources(modelSections), filters);
  const builtItems = sources.map(buildItem);
  builtItems.forEach(reportFloatingParts);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  if (!values.plan) {
    for (const builtItem of builtItems) await writeModel(builtItem, OUTPUT_DIRECTORY);
    await writeMissingThumbnails(sources, OUTPUT_DIRECTORY);
  }
  for (let start = 0; start < builtItems.length; start += ITEMS_PER_SHEET) {
    const fileName = `${filters[0]}${values.plan ? '-plan' : ''}-${start / ITEMS_PER_SHEET + 1}.png`;
    const sheetPath = path.join(OUTPUT_DIRECTORY, fileName);
    await writeSheet(builtItems.slice(start, start + ITEMS_PER_SHEET), values.plan, sheetPath);
    console.log(sheetPath);
  }
}

void writeContactSheets();
