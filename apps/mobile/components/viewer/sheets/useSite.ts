import { formatNumber, resolveSite, updateProject, type Site, type SiteFields } from '@atrio/engine';
import { useMemo } from 'react';

import { useLanguage, useProjectStoreApi } from '@/lib/hooks';

import { useViewer, useViewerState } from '../viewerContext';

interface SiteControls {
  site: Site;
  /** The coordinates in the app's language, for interpolation into a message. */
  coordinateTexts: { latitude: string; longitude: string };
  /** Saves the changes with the project. On a template they last until the viewer closes and create no copy. */
  changeSite: (changes: Partial<SiteFields>) => void;
}

export function useSite(): SiteControls {
  const language = useLanguage();
  const projectStore = useProjectStoreApi();
  const { store } = useViewer();
  const fields = useViewerState((state) => state.site);
  const site = useMemo(() => resolveSite(fields), [fields]);

  function formatCoordinate(degrees: number): string {
    return formatNumber(degrees, language, { fractionDigits: 2, minFractionDigits: 0 });
  }

  function changeSite(changes: Partial<SiteFields>): void {
    const nextFields = { ...store.getState().site, ...changes };
    const { isTemplate, applyCommand } = projectStore.getState();
    if (!isTemplate) applyCommand((project) => updateProject(project, nextFields));
    store.setState({ site: nextFields });
  }

  return {
    site,
    changeSite,
    coordinateTexts: {
      latitude: formatCoordinate(site.latitude),
      longitude: formatCoordinate(site.longitude),
    },
  };
}
