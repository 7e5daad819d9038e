import type { Project } from '@atrio/engine';
import { useCallback } from 'react';

import { useLanguage, useSettings } from '../hooks';
import { loadTemplateProject } from './templateProjects';
import { applyTemplateSite } from './templateSites';

/** Returns a function that loads a template with the user's language, default units, default palette and site. */
export function useTemplateLoader(): (projectId: string) => Promise<Project> {
  const language = useLanguage();
  const { unitSystem, palette } = useSettings().settings;
  return useCallback(
    async (projectId) => applyTemplateSite(loadTemplateProject(projectId, { language, unitSystem, palette })),
    [language, unitSystem, palette],
  );
}
