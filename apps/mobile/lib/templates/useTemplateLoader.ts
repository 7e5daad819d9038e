import type { Project } from '@atrio/engine';
import { useCallback, useState } from 'react';

import { useLanguage, useSettings } from '../hooks';
import { loadTemplateProject } from './templateProjects';

/** Returns a stable function that loads a template in the language and default units that applied on mount. */
export function useTemplateLoader(): (projectId: string) => Promise<Project> {
  const language = useLanguage();
  const { unitSystem, palette } = useSettings().settings;
  // Settings can change while a project is open, which must not load it again.
  const [preferences] = useState({ language, unitSystem, palette });
  return useCallback(async (projectId) => loadTemplateProject(projectId, preferences), [preferences]);
}
