import type { Project, SiteFields } from '@atrio/engine';

/** The sites that the user set on read-only templates, by project id. They last until the app closes. */
const sitesByProjectId = new Map<string, Partial<SiteFields>>();

export function updateTemplateSite(projectId: string, changes: Partial<SiteFields>): void {
  sitesByProjectId.set(projectId, { ...sitesByProjectId.get(projectId), ...changes });
}

/** Returns `template` at the site that the user set on it, so that a copy includes the site. */
export function applyTemplateSite(template: Project): Project {
  return { ...template, ...sitesByProjectId.get(template.id) };
}
