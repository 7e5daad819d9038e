import { assignProjectId, projectSchema, syncRooms, type Project } from '@atrio/engine';

import { i18n } from '../i18n/i18n';
import { ProjectNotFoundError } from '../projects/projectLibrary';

/** Distinguishes an open template from the user's projects, whose ids are UUIDs. */
const PROJECT_ID_PREFIX = 'template-';

export const GARDEN_HOUSE_TEMPLATE_ID = 'garden-house';

export function getTemplateProjectId(templateId: string): string {
  return PROJECT_ID_PREFIX + templateId;
}

export function isTemplateProjectId(projectId: string): boolean {
  return projectId.startsWith(PROJECT_ID_PREFIX);
}

/** Returns the read-only template `projectId`, named in the app's language. Its file is evaluated on first use. */
export function loadTemplateProject(projectId: string): Project {
  if (projectId !== getTemplateProjectId(GARDEN_HOUSE_TEMPLATE_ID)) throw new ProjectNotFoundError(projectId);
  const template = syncRooms(projectSchema.parse(require('@/assets/templates/garden-house.json')));
  return {
    ...assignProjectId(template, projectId),
    name: i18n.t('templates:gardenHouse.name'),
    sourceTemplateId: GARDEN_HOUSE_TEMPLATE_ID,
  };
}
