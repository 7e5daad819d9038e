import { interpolateValue, type Project, type TaskOptions } from '@atrio/engine';
import {
  type ArModelFormat,
  type ArModelLayout,
  buildArModel,
  encodeArModel,
  type ExportLoaders,
} from '@atrio/scene';

import type { FileStorage } from '../services/fileStorage';

export interface ModelSource {
  project: Project;
  layout: ArModelLayout;
  loaders: ExportLoaders;
}

export interface ModelFile {
  uri: string;
  omitsFurniture: boolean;
}

/** The fraction of the time that building takes. Encoding takes the rest. */
const BUILD_PROGRESS: Record<ArModelFormat, number> = { glb: 0.35, meshes: 0.95 };

/** Writes the temporary file that the native session loads. */
export async function writeModelFile(
  { project, layout, loaders }: ModelSource,
  format: ArModelFormat,
  fileStorage: FileStorage,
  { signal, onProgress }: TaskOptions,
): Promise<ModelFile> {
  const createStageOptions = (start: number, end: number): TaskOptions => ({
    signal,
    onProgress: (progress) => onProgress?.(interpolateValue(start, end, progress)),
  });
  const model = await buildArModel(project, layout, loaders, createStageOptions(0, BUILD_PROGRESS[format]));
  const chunks = encodeArModel(model, format, createStageOptions(BUILD_PROGRESS[format], 1));
  const uri = await fileStorage.writeFile(`model.${format}`, chunks);
  return { uri, omitsFurniture: model.omitsFurniture };
}
