import type { Language } from '@atrio/catalog';
import { getActiveDesignKey, getDesigns, type Project } from '@atrio/engine';

import { getDesignName } from '../designs/designName';
import { i18n } from '../i18n/i18n';
import { findEstimatedFloor } from '../floor-scale/scaleReferences';

/** Returns the project's name, followed by that of the displayed design unless it is the only one. */
function getDesignTitle(project: Project, language: Language): string {
  const designs = getDesigns(project);
  const key = getActiveDesignKey(project);
  if (designs.length === 1 && key !== 'existing') return project.name;
  return `${project.name} - ${getDesignName(i18n.getFixedT(language, 'designs'), designs, key)}`;
}

/** Returns the title of a document that leaves the app, marked if the scale of a floor is an estimate. */
export function getExportTitle({ project, language }: { project: Project; language: Language }): string {
  const name = getDesignTitle(project, language);
  return findEstimatedFloor(project)
    ? i18n.getFixedT(language, 'picturePlan')('scale.estimatedName', { name })
    : name;
}
