import { buildOpenPlan } from '@test/builders/openPlans';
import { buildRectangleProject } from '@test/builders/projects';

import { createFloorLightMap } from './floorLightMap';

it('lights an open plan like the same room without its divider', () => {
  const [dividedMap, wholeMap] = [buildOpenPlan(), buildRectangleProject({ width: 8, depth: 6 })].map(
    (project) => createFloorLightMap(project, project.floors[0], []).texture.image.data,
  );
  expect(dividedMap).toEqual(wholeMap);
});
