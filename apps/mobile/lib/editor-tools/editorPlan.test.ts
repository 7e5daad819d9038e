import { readdirSync, readFileSync } from 'node:fs';

import { getDimensionText, getTextBounds } from '@atrio/drawing';
import { doBoundsIntersect, getFloorElements, parseStoredProject } from '@atrio/engine';
import { createEditorContext } from '@test/editor-tools/toolDriver';

import { createEditorPlan } from './editorPlan';
import { placeLabels } from './labelPlacement';
import { objectManipulator } from './objects/objectManipulator';
import { openingManipulator } from './openings/openingManipulator';
import { frameBounds, getBuildingBounds } from './planFraming';
import { getCoveredBounds } from './previewCoverage';
import { roomManipulator } from './rooms/roomManipulator';
import { createSelectTool } from './select/selectTool';
import { wallManipulator } from './walls/wallManipulator';

const TEMPLATE_DIRECTORY = 'apps/mobile/assets/templates';
const PHONE_RECT = { x: 0, y: 0, width: 360, height: 420 };
const ZOOM_FACTORS = [0.5, 1, 2.5];
const MANIPULATORS = {
  wall: wallManipulator,
  opening: openingManipulator,
  room: roomManipulator,
  object: objectManipulator,
};
const selectTool = createSelectTool((kind) => MANIPULATORS[kind]);

/** Returns the texts of the plan that intersect another one, or a label or handle of the selection. */
function findCollidingTexts(project, floorId, zoomFactor, selection = null) {
  const metersPerPoint =
    1 / (zoomFactor * frameBounds(getBuildingBounds(project, floorId), PHONE_RECT).scale);
  const { primitives, context } = createEditorPlan(
    createEditorContext(project, { floorId, selection, metersPerPoint }),
    {
      getRoomName: (room) => room.name,
      manipulator: MANIPULATORS[selection?.kind],
    },
  );
  const { preview } = selectTool.getFeedback(selectTool.initialState, context);
  const texts = primitives
    .map((primitive) => (primitive.type === 'dimension' ? getDimensionText(primitive) : primitive))
    .filter(({ type }) => type === 'text');
  const boxes = [
    ...texts.map(getTextBounds),
    ...getCoveredBounds(preview, placeLabels(preview.labels ?? [], metersPerPoint), metersPerPoint),
  ];
  return texts.filter((_, index) =>
    boxes.some((box) => box !== boxes[index] && doBoundsIntersect(box, boxes[index])),
  );
}

describe.each(readdirSync(TEMPLATE_DIRECTORY).filter((name) => name.endsWith('.json')))(
  'the plans of %s',
  (fileName) => {
    const project = parseStoredProject(readFileSync(`${TEMPLATE_DIRECTORY}/${fileName}`, 'utf8'));

    it('have no colliding texts at any zoom', () => {
      const texts = project.floors.flatMap(({ id }) =>
        ZOOM_FACTORS.flatMap((factor) => findCollidingTexts(project, id, factor)),
      );

      expect(texts).toEqual([]);
    });

    it('have no text under the labels and handles of a selection', () => {
      const texts = project.floors.flatMap(({ id }) =>
        Object.keys(MANIPULATORS).flatMap((kind) =>
          findCollidingTexts(
            project,
            id,
            1,
            getFloorElements(project, id).findLast((element) => element.kind === kind),
          ),
        ),
      );

      expect(texts).toEqual([]);
    });
  },
);
