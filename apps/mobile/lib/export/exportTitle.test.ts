import { getDesignProject } from '@atrio/engine';
import { buildExistingFlat, buildFlatWithTwoDesigns } from '@test/builders/renovations';

import { getExportTitle } from './exportTitle';

it.each([
  ['the only design', 'Flat', buildExistingFlat()],
  ['the second of two designs', 'Flat - Design B', buildFlatWithTwoDesigns()],
  ['the existing state', 'Flat - Today', getDesignProject(buildExistingFlat(), 'existing')],
])('titles a document of %s %j', (_, expected, project) => {
  expect(getExportTitle({ project: { ...project, name: 'Flat' }, language: 'en' })).toBe(expected);
});
