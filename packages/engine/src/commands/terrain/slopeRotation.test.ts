import { buildRectangleOutline } from '@test/builders/outlines';
import { buildEmptyProject, unwrapProject } from '@test/builders/projects';

import { rotateElement } from '../elements/elementCommands';
import { addTerrainFeature } from './terrainCommands';

describe('rotating a slope', () => {
  it('rotates its default direction, which is south', () => {
    const project = unwrapProject(
      addTerrainFeature(buildEmptyProject(), { kind: 'slope', polygon: buildRectangleOutline(0, 0, 10, 6) }),
    );
    const result = rotateElement(project, { kind: 'terrainFeature', id: project.terrainFeatures[0].id }, 180);
    expect(unwrapProject(result).terrainFeatures[0].direction).toBeCloseTo(90);
  });
});
