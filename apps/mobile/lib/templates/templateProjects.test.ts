import { ProjectNotFoundError } from '../projects/projectLibrary';
import { getTemplateProjectId, loadTemplateProject, localizeTemplateProject } from './templateProjects';

const PREFERENCES = { language: 'es', unitSystem: 'imperial', palette: 'cad' } as const;

function loadGardenHouse() {
  return loadTemplateProject(getTemplateProjectId('garden-house'), PREFERENCES);
}

it('names the project, its floors and its rooms in the given language', () => {
  const { name, floors, rooms } = loadGardenHouse();

  expect(name).toBe('Casa con jardín');
  expect(floors[0].name).toBe('Planta baja');
  expect(rooms.map((room) => room.name)).toContain('Dormitorio principal');
});

it('gives a loaded template the names of another language', () => {
  const expected = loadTemplateProject(getTemplateProjectId('garden-house'), {
    ...PREFERENCES,
    language: 'en',
  });

  expect(localizeTemplateProject(loadGardenHouse(), 'en')).toEqual(expected);
});

it('applies the default units and palette', () => {
  expect(loadGardenHouse()).toMatchObject({ unit: 'imperial', palette: 'cad' });
});

it('throws ProjectNotFoundError for an unknown template', () => {
  expect(() => loadTemplateProject(getTemplateProjectId('missing'), PREFERENCES)).toThrow(
    ProjectNotFoundError,
  );
});
