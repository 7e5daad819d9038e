import { createFileName, createTaskScheduler, type Project } from '@atrio/engine';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { ExportLoaders } from './exportLoaders';
import { buildExportGroups, MODEL_PROGRESS, type ModelExportOptions } from './exportModel';
import { formatMaterialLibrary, getTexturePath } from './materialLibrary';
import { ObjWriter } from './objWriter';
import { getPlacedParts } from './placedParts';

interface ZipEntry {
  path: string;
  chunks: Iterable<Uint8Array>;
}

const MATERIAL_LIBRARY_NAME = 'materials.mtl';

/** Yields the bytes of an uncompressed zip archive while it reads the chunks of `entries`. */
function* streamZip(entries: Iterable<ZipEntry>): Generator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const { path, chunks } of entries) {
    // Streaming readers cannot find the end of a `ZipPassThrough` entry.
    const file = new ZipDeflate(path, { level: 0 });
    zip.add(file);
    for (const chunk of chunks) {
      file.push(chunk);
      yield* pendingChunks.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* pendingChunks;
}

/** Yields the chunks of a zip archive with an OBJ file (meters, Y up), its MTL file and its textures. */
export async function* exportObj(
  project: Project,
  loaders: ExportLoaders,
  options: ModelExportOptions,
): AsyncGenerator<Uint8Array> {
  const completeStep = createTaskScheduler(options);
  const groups = await buildExportGroups(project, loaders, options, completeStep);
  const writer = new ObjWriter();
  let progress = MODEL_PROGRESS;

  function* formatModel(): Generator<Uint8Array> {
    yield strToU8(`# Units: meters. Up axis: Y.\nmtllib ${MATERIAL_LIBRARY_NAME}\n`);
    for (const part of getPlacedParts(groups)) {
      yield strToU8(writer.formatPart(part));
      progress = part.progress;
    }
  }

  function* createEntries(): Generator<ZipEntry> {
    yield { path: createFileName(project.name, 'obj'), chunks: formatModel() };
    const materials = writer.getMaterials();
    yield { path: MATERIAL_LIBRARY_NAME, chunks: [strToU8(formatMaterialLibrary(materials))] };
    for (const material of materials) {
      if (material.image) yield { path: getTexturePath(material), chunks: [material.image] };
    }
  }

  for (const chunk of streamZip(createEntries())) {
    yield chunk;
    await completeStep(progress);
  }
}
