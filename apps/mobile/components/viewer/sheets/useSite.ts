import { formatNumber, resolveSite, updateProject, type Site, type SiteFields } from '@atrio/engine';
import { useMemo } from 'react';

import { useApplyCommand, useLanguage } from '@/lib/hooks';

import { useViewerState } from '../viewerContext';

interface SiteControls {
  site: Site;
  /** The coordinates in the app's language, for interpolation into a message. */
  coordinateTexts: { latitude: string; longitude: string };
  changeSite: (changes: Partial<SiteFields>) => void;
}

export function useSite(): SiteControls {
  const language = useLanguage();
  const applyCommand = useApplyCommand();
  const fields = useViewerState((state) => state.site);
  const site = useMemo(() => resolveSite(fields), [fields]);

  function formatCoordinate(degrees: number): string {
    return formatNumber(degrees, language, { fractionDigits: 2, minFractionDigits: 0 });
  }

  function changeSite(changes: Partial<SiteFields>): void {
    applyCommand((project) => updateProject(project, changes));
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
