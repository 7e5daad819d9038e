import { createSheets, exportDxf, NoSheetsError, renderSheetSvg } from '@atrio/drawing';
import { CancellationError, createFileName, runInSlices, serializeProjectBundle } from '@atrio/engine';
import { exportGlb, exportObj, exportStl, type StlExportOptions } from '@atrio/scene';

import { getFloorName } from '../i18n/elementNames';
import { i18n } from '../i18n/i18n';
import { loadProjectBundle } from '../projects/projectBundles';
import type { FileChunks } from '../services/fileStorage';
import type { Services } from '../services/services';
import { showToast } from '../stores/toastStore';
import type { ExportFormat, ExportOptions, ProjectFormat } from './exportOptions';
import { getExportTitle } from './exportTitle';
import { printSheetSvgs } from './printSheetSvgs';
import { type ExportSource, loadSheetInput } from './sheetInput';

export type ExportStage =
  | { type: 'preparing' | 'writing' }
  | { type: 'drawing' | 'rendering'; sheetNumber: number; sheetCount: number };

export interface ExportJob<Format extends ExportFormat = ExportFormat> extends ExportSource {
  options: ExportOptions<Format>;
  /** `progress` runs from 0 to 1. */
  onProgress?: (stage: ExportStage, progress: number) => void;
  signal?: AbortSignal;
}

export interface ExportServices extends Pick<Services, 'pdfPrinter'> {
  fileStorage: Pick<Services['fileStorage'], 'writeFile' | 'deleteFile'>;
  projectRepository: Pick<Services['projectRepository'], 'loadImage'>;
}

export interface ExportedFile {
  name: string;
  uri: string;
  mimeType: string;
}

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  brochure: { extension: 'pdf', mimeType: 'application/pdf' },
  png: { extension: 'png', mimeType: 'image/png' },
  dxf: { extension: 'dxf', mimeType: 'application/dxf' },
  glb: { extension: 'glb', mimeType: 'model/gltf-binary' },
  obj: { extension: 'zip', mimeType: 'application/zip' },
  stl: { extension: 'stl', mimeType: 'model/stl' },
  json: { extension: 'json', mimeType: 'application/json' },
};
const MODEL_EXPORTERS = { glb: exportGlb, obj: exportObj, stl: exportStl };

async function printSheets(
  { pdfPrinter }: ExportServices,
  fileName: string,
  job: ExportJob,
): Promise<string> {
  const { project, options, onProgress, signal } = job;
  onProgress?.({ type: 'preparing' }, 0);
  const input = await loadSheetInput(job, options, signal);
  const sheets = await runInSlices(createSheets(input), { signal });
  if (sheets.length === 0) throw new NoSheetsError(input.sheetKinds);
  // The layout and the printing each count as one sheet.
  const stepCount = sheets.length + 2;
  const sheetSvgs: string[] = [];
  for (const sheet of sheets) {
    const stage = { type: 'drawing', sheetNumber: sheetSvgs.length + 1, sheetCount: sheets.length } as const;
    const reportProgress = (progress: number): void =>
      onProgress?.(stage, (stage.sheetNumber + progress) / stepCount);
    reportProgress(0);
    sheetSvgs.push(await runInSlices(renderSheetSvg(sheet), { onProgress: reportProgress, signal }));
  }

  onProgress?.({ type: 'writing' }, 1 - 1 / stepCount);
  return printSheetSvgs(pdfPrinter, sheetSvgs, {
    title: project.name,
    fileName,
    page: sheets[0].page,
  });
}

async function createFileChunks(
  { projectRepository }: ExportServices,
  format: Exclude<ProjectFormat, 'pdf'>,
  job: ExportJob,
): Promise<FileChunks> {
  const { project, language, loaders, options, signal } = job;
  const onProgress = (progress: number): void => job.onProgress?.({ type: 'writing' }, progress);
  onProgress(0);
  if (format === 'json') {
    const { omissions, ...bundle } = await loadProjectBundle(projectRepository, project);
    if (omissions.length > 0)
      showToast({ message: i18n.t('projects:omissions.picture'), tone: 'danger', isPinned: true });
    return [serializeProjectBundle(bundle)];
  }
  if (format === 'dxf') return exportDxf(await loadSheetInput(job, options, signal), { onProgress, signal });
  const modelOptions: StlExportOptions = {
    ...options,
    scaleDenominator: options.printScale,
    language,
    getFloorName: (floor) => getFloorName(i18n.getFixedT(language, 'editor'), floor),
    onProgress,
    signal,
  };
  return MODEL_EXPORTERS[format](project, loaders, modelOptions);
}

/** Names a temporary file after `title`, and has `writeFile` write it. After a failure or an abort, no file remains. */
export async function createExportedFile(
  { fileStorage }: ExportServices,
  { options, signal }: ExportJob,
  title: string,
  writeFile: (fileName: string) => Promise<string>,
): Promise<ExportedFile> {
  const { extension, mimeType } = FILE_TYPES[options.format];
  const name = createFileName(title, extension);
  const uri = await writeFile(name);
  if (signal?.aborted) {
    await fileStorage.deleteFile(uri);
    throw new CancellationError();
  }
  return { name, uri, mimeType };
}

export function exportProject(
  services: ExportServices,
  job: ExportJob<ProjectFormat>,
): Promise<ExportedFile> {
  const { format } = job.options;
  // A project file stores `hasEstimatedScale` itself.
  const title = format === 'json' ? job.project.name : getExportTitle(job);
  return createExportedFile(services, job, title, async (fileName) =>
    format === 'pdf'
      ? printSheets(services, fileName, job)
      : services.fileStorage.writeFile(fileName, await createFileChunks(services, format, job)),
  );
}
