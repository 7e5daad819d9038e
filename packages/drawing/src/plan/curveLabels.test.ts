import { findWallCurve } from '@atrio/engine';
import { GROUND_FLOOR_ID } from '@test/builders/projects';
import { buildCurvedRoom } from '@test/builders/wallShapes';

import { createFloorPlan } from './createFloorPlan';

test('a curved wall has one label and no dimension for a chord, even at a close zoom', () => {
  const project = buildCurvedRoom();
  const primitives = createFloorPlan(project, GROUND_FLOOR_ID, {
    displayFormat: { unitSystem: 'metric', language: 'en' },
    textSize: 0.05,
    dimensionMode: 'walls',
    getRoomName: () => 'Room',
  });
  const curveLabels = primitives.filter(
    ({ layer, elementId = '' }) => layer === 'dimensions' && findWallCurve(project, elementId),
  );
  expect(curveLabels).toMatchObject([{ text: '6.43 m · R 5.00 m' }]);
});
