import { useCallback, useEffect, useRef, useState } from 'react';

import type { ExportOptions } from '@/lib/export/exportOptions';
import { exportBrochure, exportPlanImage } from '@/lib/export/exportPresentation';
import {
  type ExportedFile,
  type ExportJob,
  exportProject,
  type ExportServices,
  type ExportStage,
} from '@/lib/export/exportProject';
import type { PresentationSource } from '@/lib/export/presentationInput';
import { useServices } from '@/lib/hooks';

type ExportState =
  | { status: 'idle' }
  | { status: 'running'; stage: ExportStage; progress: number }
  | { status: 'succeeded'; file: ExportedFile }
  | { status: 'failed'; error: unknown };

interface ExportController {
  state: ExportState;
  startExport: () => Promise<void>;
  shareFile: (file: ExportedFile) => Promise<void>;
  /** Cancels a running export, or dismisses the result of the last one. */
  resetExport: () => void;
}

function exportFile(services: ExportServices, job: ExportJob & PresentationSource): Promise<ExportedFile> {
  const { format } = job.options;
  if (format === 'png') return exportPlanImage(services, job);
  if (format === 'brochure') return exportBrochure(services, job);
  return exportProject(services, { ...job, options: { ...job.options, format } });
}

/**
 * Runs one export at a time and opens the share sheet for its file. Unmounting, or a change of `source` or `options`,
 * cancels the export and discards its result, so a shared file always matches the screen.
 */
export function useExport(source: PresentationSource, options: ExportOptions): ExportController {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  const resetExport = useCallback(() => {
    controllerRef.current?.abort();
    setState({ status: 'idle' });
  }, []);
  const optionsKey = JSON.stringify(options);
  useEffect(() => resetExport, [resetExport, source, optionsKey]);

  function reportFailure(error: unknown): void {
    console.warn(`The export with format ${options.format} failed`, error);
    setState({ status: 'failed', error });
  }

  async function shareFile({ uri, mimeType }: ExportedFile): Promise<void> {
    await services.shareSheet.shareFile(uri, mimeType).catch(reportFailure);
  }

  async function startExport(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (stage: ExportStage, progress: number): void => {
      if (!signal.aborted) setState({ status: 'running', stage, progress });
    };
    try {
      const file = await exportFile(services, { ...source, options, onProgress, signal });
      setState({ status: 'succeeded', file });
      await shareFile(file);
    } catch (error) {
      if (!signal.aborted) reportFailure(error);
    }
  }

  return { state, startExport, shareFile, resetExport };
}
