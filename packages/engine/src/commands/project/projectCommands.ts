import { isDeepEqual } from '../../foundation/caches/equality';
import { normalizeDegrees, roundCoordinate } from '../../foundation/math/scalar';
import { projectSchema, type Project } from '../../model/schemas/projectSchema';
import { acceptEdit } from '../entities/editResult';
import { rejectInvalidField } from '../entities/validation';
import { defineCommand } from '../synchronization/defineCommand';

const SETTING_FIELDS = {
  name: true,
  unit: true,
  palette: true,
  latitude: true,
  longitude: true,
  utcOffset: true,
  northAngle: true,
  isPartOfBuilding: true,
  drawingSettings: true,
} as const;
const settingsSchema = projectSchema.pick(SETTING_FIELDS);

type ProjectSettings = Pick<Project, keyof typeof SETTING_FIELDS>;

/** Changes fields of the project itself. It trims `name` and converts `northAngle` to the range [0, 360). */
export const updateProject = defineCommand((project: Project, changes: Partial<ProjectSettings>) => {
  const nextProject = { ...project, ...changes };
  if (changes.name !== undefined) nextProject.name = changes.name.trim();
  if (changes.northAngle !== undefined)
    nextProject.northAngle = roundCoordinate(normalizeDegrees(changes.northAngle));
  const { error } = settingsSchema.safeParse(nextProject);
  if (error) return rejectInvalidField(settingsSchema, error);
  return acceptEdit(isDeepEqual(project, nextProject) ? project : nextProject);
});
