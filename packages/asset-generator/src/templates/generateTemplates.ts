import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { TEMPLATE_CATEGORIES } from '@atrio/catalog';
import { parseProjectFile, type Project } from '@atrio/engine';
import sharp from 'sharp';

import { ASSET_DIRECTORY } from '../assetDirectory';
import { openProjectRenderer } from '../rendering/projectRenderer';
import type { ProjectView } from '../rendering/projectView';
import type { RenderPage } from '../rendering/renderPage';
import { createCoverView } from './coverView';
import type { Template } from './kit';
import { createTemplateFile } from './templateFile';
import { formatTemplateIndex, summarizeTemplate } from './templateIndex';
import { TEMPLATES_BY_CATEGORY } from './templateList';

const OUTPUT_DIRECTORY = path.join(ASSET_DIRECTORY, 'templates');
const COVER_QUALITY = 80;

function getOutputPath(template: Template, extension: 'json' | 'jpg'): string {
  return path.join(OUTPUT_DIRECTORY, `${template.id}.${extension}`);
}

function readProject(template: Template): Project {
  return parseProjectFile(readFileSync(getOutputPath(template, 'json'), 'utf8'))[0];
}

/** Returns a hash of the project, the camera and the models in `view`. */
function hashView(view: ProjectView): string {
  const hash = createHash('sha256').update(JSON.stringify(view));
  for (const catalogId of new Set(view.project.objects.map((object) => object.catalogId))) {
    hash.update(readFileSync(path.join(ASSET_DIRECTORY, 'models', `${catalogId}.glb`)));
  }
  return hash.digest('hex');
}

/** Renders the cover, unless the existing one has the hash of the same view in its EXIF data. */
async function updateCover(template: Template, renderer: RenderPage<ProjectView>): Promise<void> {
  const coverPath = getOutputPath(template, 'jpg');
  const view = createCoverView(readProject(template), template.cover);
  const viewHash = hashView(view);
  if (existsSync(coverPath) && readFileSync(coverPath).includes(viewHash)) return;
  await sharp(await renderer.renderImage(view))
    .withExif({ IFD0: { ImageDescription: viewHash } })
    .jpeg({ quality: COVER_QUALITY, mozjpeg: true })
    .toFile(coverPath);
}

/** Writes the project file and cover of each template, or of those whose id or category is in `filters`. */
export async function generateTemplates(filters: string[] = []): Promise<void> {
  const entries = TEMPLATE_CATEGORIES.flatMap((category) =>
    TEMPLATES_BY_CATEGORY[category].map((template) => ({ template, category })),
  );
  const matchingEntries = filters.flatMap((filter) => {
    const matches = entries.filter(({ template, category }) => filter === template.id || filter === category);
    if (matches.length === 0) throw new Error(`filter must be a template id or category; received ${filter}`);
    return matches;
  });

  const renderer = await openProjectRenderer();
  try {
    for (const { template } of filters.length > 0 ? matchingEntries : entries) {
      writeFileSync(getOutputPath(template, 'json'), createTemplateFile(template));
      await updateCover(template, renderer);
    }
  } finally {
    await renderer.close();
  }

  const summaries = entries
    .filter(({ template }) => existsSync(getOutputPath(template, 'jpg')))
    .map(({ template, category }) => summarizeTemplate(template, category, readProject(template)));
  writeFileSync(path.join(OUTPUT_DIRECTORY, 'index.ts'), formatTemplateIndex(summaries));
}
