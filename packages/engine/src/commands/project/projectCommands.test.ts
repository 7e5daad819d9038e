import { buildEmptyProject, unwrapProject } from '@test/builders/projects';

import { updateProject } from './projectCommands';

const project = buildEmptyProject();

describe('updateProject', () => {
  it('trims the name', () => {
    expect(unwrapProject(updateProject(project, { name: '  Casa  ' })).name).toBe('Casa');
  });

  it.each(['   ', 'a'.repeat(61)])('rejects the name "%s"', (name) => {
    expect(updateProject(project, { name })).toMatchObject({ error: { code: 'invalidName' } });
  });

  it('reports the valid range of a rejected latitude', () => {
    expect(updateProject(project, { latitude: 91 })).toMatchObject({
      error: { field: 'latitude', min: -90, max: 90 },
    });
  });

  it('stores a negative north angle as its positive equivalent', () => {
    expect(unwrapProject(updateProject(project, { northAngle: -30 })).northAngle).toBe(330);
  });

  it('returns the same project for an unchanged value', () => {
    expect(unwrapProject(updateProject(project, { unit: 'metric' }))).toBe(project);
  });
});
