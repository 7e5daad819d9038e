import { useMemo, useState } from 'react';

import type { Viewer } from '@/components/viewer/viewerContext';
import { createExportLoaders } from '@/lib/export/exportLoaders';
import type { PictureRenderer, PresentationSource } from '@/lib/export/presentationInput';
import { useLanguage, useProject, useServices } from '@/lib/hooks';
import { useRegionalFormat } from '@/lib/hooks/useRegionalFormat';
import { createViewerRuntime } from '@/lib/viewer/viewerSnapshot';

import { encodePage } from './rendering/pagePictures';
import { recordPresentationPlan } from './rendering/recordPresentationPlan';
import { ViewRenderer } from './rendering/viewRenderer';
import type { ViewSurfaceProps } from './rendering/ViewSurface';

/** Returns what the open project's files are made from. Its 3D views wait for a `ViewSurface` with `surfaceProps`. */
export function useExportSource(): { source: PresentationSource; surfaceProps: ViewSurfaceProps } {
  const project = useProject();
  const language = useLanguage();
  const regionalFormat = useRegionalFormat();
  const services = useServices();
  const [viewer] = useState((): Viewer => {
    const plan = { project, floorId: project.floors[0].id, selection: null };
    const runtime = createViewerRuntime(plan, { mode: 'orbit' });
    return { runtime, store: runtime.store, initialProject: project };
  });

  return useMemo(() => {
    const source = { project, language, regionalFormat, loaders: createExportLoaders(services) };
    const viewRenderer = new ViewRenderer(project, viewer.runtime, services);
    const pictureRenderer: PictureRenderer = {
      renderPlan: async (plan, size, encoding, options) =>
        encodePage(
          await recordPresentationPlan(source, plan, options.signal),
          plan.page,
          size,
          encoding,
          options,
        ),
      renderView: (view, size, options) => viewRenderer.renderView(view, size, options),
    };
    return { source: { ...source, pictureRenderer }, surfaceProps: { viewer, viewRenderer } };
  }, [project, language, regionalFormat, services, viewer]);
}
