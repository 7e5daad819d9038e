import type { Language } from '@atrio/catalog';
import {
  assignProjectId,
  projectSchema,
  type PaletteName,
  type Project,
  type UnitSystem,
} from '@atrio/engine';
import { z } from 'zod';

import { bundledTemplates, type BundledTemplate } from '@/assets/templates';

import { ProjectNotFoundError } from '../projects/projectLibrary';

/** Distinguishes an open template from the user's projects, whose ids are UUIDs. */
const PROJECT_ID_PREFIX = 'template-';

const templateFileSchema = projectSchema.extend({
  localizedNames: z.array(z.object({ id: z.string(), en: z.string(), es: z.string() })),
});

interface TemplatePreferences {
  language: Language;
  unitSystem: UnitSystem;
  palette: PaletteName;
}

export function getTemplateProjectId(templateId: string): string {
  return PROJECT_ID_PREFIX + templateId;
}

export function isTemplateProjectId(projectId: string): boolean {
  return projectId.startsWith(PROJECT_ID_PREFIX);
}

export function findTemplate(templateId: string): BundledTemplate | undefined {
  return bundledTemplates.find(({ summary }) => summary.id === templateId);
}

/** Returns the read-only template `projectId`. Throws `ProjectNotFoundError` if the app has no such template. */
export function loadTemplateProject(
  projectId: string,
  { language, unitSystem, palette }: TemplatePreferences,
): Project {
  const template = findTemplate(projectId.slice(PROJECT_ID_PREFIX.length));
  if (!template) throw new ProjectNotFoundError(projectId);
  const { localizedNames, ...project } = templateFileSchema.parse(template.loadDocument());
  const namesById = new Map(localizedNames.map((names) => [names.id, names[language]]));
  const localizedProject: Project = {
    ...project,
    name: template.summary.name[language],
    unit: unitSystem,
    palette,
    sourceTemplateId: template.summary.id,
    floors: project.floors.map((floor) => ({ ...floor, name: namesById.get(floor.id) ?? floor.name })),
    rooms: project.rooms.map((room) => ({ ...room, name: namesById.get(room.id) ?? room.name })),
  };
  return assignProjectId(localizedProject, projectId);
}
