import { createFileName, type Project } from '@atrio/engine';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { createTaskScheduler } from '../tasks/taskScheduler';
import type { ExportLoaders } from './exportLoaders';
import { buildExportGroups, type ModelExportOptions } from './exportModel';
import { getTexturePath, ObjWriter } from './objWriter';
import { getPlacedParts } from './placedParts';

const MATERIAL_LIBRARY_NAME = 'materials.mtl';

function addEntry(zip: Zip, path: string): ZipDeflate {
  // Without a JIT compiler, compression takes several times as long as the rest of the export.
  const entry = new ZipDeflate(path, { level: 0 });
  zip.add(entry);
  return entry;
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
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  const modelEntry = addEntry(zip, createFileName(project.name, 'obj'));
  modelEntry.push(strToU8(`# Units: meters. Up axis: Y.\nmtllib ${MATERIAL_LIBRARY_NAME}\n`));
  for (const part of getPlacedParts(groups)) {
    const text = writer.formatPart(part);
    await completeStep(part.progress);
    modelEntry.push(strToU8(text));
    yield* pendingChunks.splice(0);
    await completeStep(part.progress);
  }
  modelEntry.push(new Uint8Array(), true);

  addEntry(zip, MATERIAL_LIBRARY_NAME).push(strToU8(writer.formatMaterialLibrary()), true);
  for (const material of writer.getMaterials()) {
    if (material.image) addEntry(zip, getTexturePath(material)).push(material.image, true);
    yield* pendingChunks.splice(0);
    await completeStep(1);
  }
  zip.end();
  yield* pendingChunks;
}
