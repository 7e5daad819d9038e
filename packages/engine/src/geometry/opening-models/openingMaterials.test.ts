import { buildDoor, buildRectangleProject, GROUND_FLOOR_ID } from '@test/builders/projects';

import { getOpeningSolids } from './openingSolids';

test.each(['frameMaterialId', 'leafMaterialId'])('%s colors one door and not its twin', (field) => {
  const openings = [
    buildDoor({ id: 'plain', offset: 0.5 }),
    buildDoor({ id: 'painted', offset: 2, [field]: 'paint-navy' }),
  ];
  const paintedIds = getOpeningSolids({ ...buildRectangleProject(), openings }, GROUND_FLOOR_ID)
    .filter(({ faces }) => faces.some(({ materialId }) => materialId === 'paint-navy'))
    .map(({ elementId }) => elementId);
  expect([...new Set(paintedIds)]).toEqual(['painted']);
});
