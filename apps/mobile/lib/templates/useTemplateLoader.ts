import type { Project } from '@atrio/engine';
import { useCallback } from 'react';

import { useLanguage, useSettings } from '../hooks';
import { loadTemplateProject } from './templateProjects';

/** Returns a function that loads a template in the current language, default units and default palette. */
export function useTemplateLoader(): (projectId: string) => Promise<Project> {
  const language = useLanguage();
  const { unitSystem, palette } = useSettings().settings;
  return useCallback(
    async (projectId) => loadTemplateProject(projectId, { language, unitSystem, palette }),
    [language, unitSystem, palette],
  );
}
