import type { Project } from '@atrio/engine';
import {
  type ArModelFormat,
  type ArModelLayout,
  buildArModel,
  encodeArModel,
  type ExportLoaders,
  type TaskOptions,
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

/** Writes the temporary file that the native session loads. */
export async function writeModelFile(
  { project, layout, loaders }: ModelSource,
  format: ArModelFormat,
  fileStorage: FileStorage,
  options: TaskOptions,
): Promise<ModelFile> {
  const model = await buildArModel(project, layout, loaders, options);
  const uri = await fileStorage.writeFile(`model.${format}`, encodeArModel(model, format, options.signal));
  return { uri, omitsFurniture: model.omitsFurniture };
}
