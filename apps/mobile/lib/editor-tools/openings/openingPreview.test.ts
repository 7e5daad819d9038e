import { buildDoor, buildRectangleProject } from '@test/builders/projects';
import { createEditorContext } from '@test/editor-tools/toolDriver';

import { placeLabels } from '../labelPlacement';
import { createCornerLabels } from './openingPreview';

it('keeps labels that are longer than their gaps beside the jambs', () => {
  const door = buildDoor({ wallId: 'wall-0', offset: 0.2, width: 0.9 });
  const project = { ...buildRectangleProject({ width: 1.4 }), openings: [door] };
  const context = createEditorContext(project, { metersPerPoint: 0.05 });
  const labels = createCornerLabels(door, project.walls[0], context);

  expect(placeLabels(labels, context.metersPerPoint)).toMatchObject([
    { bounds: { maxX: expect.closeTo(0.2) } },
    { bounds: { minX: expect.closeTo(1.1) } },
  ]);
});
