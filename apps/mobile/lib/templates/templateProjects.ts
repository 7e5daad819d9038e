import type { Language } from '@atrio/catalog';
import {
  assignProjectId,
  restoreDocument,
  type PaletteName,
  type Project,
  type UnitSystem,
} from '@atrio/engine';
import { z } from 'zod';

import { bundledTemplates, type BundledTemplate } from '@/assets/templates';

import { ProjectNotFoundError } from '../projects/projectLibrary';

/** Distinguishes an open template from the user's projects, whose ids are UUIDs. */
const PROJECT_ID_PREFIX = 'template-';

const templateNamesSchema = z.object({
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

function getTemplate(projectId: string): BundledTemplate {
  const template = findTemplate(projectId.slice(PROJECT_ID_PREFIX.length));
  if (!template) throw new ProjectNotFoundError(projectId);
  return template;
}

/** Returns the read-only template `project` with its own name and those of its floors and rooms in `language`. */
export function localizeTemplateProject(project: Project, language: Language): Project {
  const { summary, loadDocument } = getTemplate(project.id);
  const { localizedNames } = templateNamesSchema.parse(loadDocument());
  const namesById = new Map(localizedNames.map((names) => [names.id, names[language]]));
  return {
    ...project,
    name: summary.name[language],
    floors: project.floors.map((floor) => ({ ...floor, name: namesById.get(floor.id) ?? floor.name })),
    rooms: project.rooms.map((room) => ({ ...room, name: namesById.get(room.id) ?? room.name })),
  };
}

/** Returns the read-only template `projectId`. Throws `ProjectNotFoundError` if the app has no such template. */
export function loadTemplateProject(
  projectId: string,
  { language, unitSystem, palette }: TemplatePreferences,
): Project {
  const { summary, loadDocument } = getTemplate(projectId);
  const project = {
    ...restoreDocument(loadDocument()),
    unit: unitSystem,
    palette,
    sourceTemplateId: summary.id,
  };
  return localizeTemplateProject(assignProjectId(project, projectId), language);
}
