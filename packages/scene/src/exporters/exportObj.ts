import { createFileName, createTaskScheduler, type Project } from '@atrio/engine';
import { strToU8, Zip } from 'fflate';

import type { ExportLoaders } from './exportLoaders';
import { buildExportGroups, MODEL_PROGRESS, type ModelExportOptions } from './exportModel';
import { getTexturePath, ObjWriter } from './objWriter';
import { getPlacedParts } from './placedParts';
import { StoredBlockEntry } from './storedBlockEntry';

const MATERIAL_LIBRARY_NAME = 'materials.mtl';
/** Must fit one block of a `StoredBlockEntry`. */
const BYTES_PER_STEP = 50_000;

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

  let progress = MODEL_PROGRESS;

  function* formatModel(): Generator<Uint8Array> {
    yield strToU8(`# Units: meters. Up axis: Y.\nmtllib ${MATERIAL_LIBRARY_NAME}\n`);
    for (const part of getPlacedParts(groups)) {
      yield strToU8(writer.formatPart(part));
      progress = part.progress;
    }
  }

  async function* writeEntry(path: string, chunks: Iterable<Uint8Array>): AsyncGenerator<Uint8Array> {
    // Without a JIT compiler, compression takes longer than the rest of the export.
    const entry = new StoredBlockEntry(path);
    zip.add(entry);
    for (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += BYTES_PER_STEP) {
        await completeStep(progress);
        entry.push(chunk.subarray(offset, offset + BYTES_PER_STEP));
        yield* pendingChunks.splice(0);
      }
      await completeStep(progress);
    }
    entry.push(new Uint8Array(), true);
  }

  yield* writeEntry(createFileName(project.name, 'obj'), formatModel());
  yield* writeEntry(MATERIAL_LIBRARY_NAME, [strToU8(writer.formatMaterialLibrary())]);
  for (const material of writer.getMaterials()) {
    if (material.image) yield* writeEntry(getTexturePath(material), [material.image]);
  }
  zip.end();
  yield* pendingChunks;
}
