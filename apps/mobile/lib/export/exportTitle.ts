import type { Language } from '@atrio/catalog';
import type { Project } from '@atrio/engine';

import { i18n } from '../i18n/i18n';
import { findEstimatedFloor } from '../picture-plan/scaleReferences';

/** Returns the project's name for a document that leaves the app, marked if the scale of a floor is an estimate. */
export function getExportTitle({ project, language }: { project: Project; language: Language }): string {
  const { name } = project;
  return findEstimatedFloor(project)
    ? i18n.getFixedT(language, 'picturePlan')('scale.estimatedName', { name })
    : name;
}
