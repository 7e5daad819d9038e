import { formatNumber, resolveSite, updateProject, type Site, type SiteFields } from '@atrio/engine';
import { useMemo } from 'react';

import { useLanguage, useProjectStoreApi } from '@/lib/hooks';
import { applyTemplateSite, updateTemplateSite } from '@/lib/templates/templateSites';

import { useViewerState } from '../viewerContext';

interface SiteControls {
  site: Site;
  /** The coordinates in the app's language, for interpolation into a message. */
  coordinateTexts: { latitude: string; longitude: string };
  /** Saves the changes with the project. On a template they create no copy, but a later copy includes them. */
  changeSite: (changes: Partial<SiteFields>) => void;
}

export function useSite(): SiteControls {
  const language = useLanguage();
  const projectStore = useProjectStoreApi();
  const fields = useViewerState((state) => state.site);
  const site = useMemo(() => resolveSite(fields), [fields]);

  function formatCoordinate(degrees: number): string {
    return formatNumber(degrees, language, { fractionDigits: 2, minFractionDigits: 0 });
  }

  function changeSite(changes: Partial<SiteFields>): void {
    const { project, isTemplate, applyCommand, updateTemplate } = projectStore.getState();
    if (isTemplate) {
      updateTemplateSite(project.id, changes);
      updateTemplate(applyTemplateSite);
    } else {
      applyCommand((current) => updateProject(current, changes));
    }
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
