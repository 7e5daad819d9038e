import { addTestNote } from '@test/builders/annotations';
import { buildRectangleProject } from '@test/builders/projects';
import { createEditorContext, ToolDriver } from '@test/editor-tools/toolDriver';

import { createEditorPlan } from './editorPlan';
import { placeLabels } from './labelPlacement';
import { measureTool } from './measure/measureTool';
import { findCoveredTexts, getCoveredBounds } from './previewCoverage';

const project = buildRectangleProject();
const { primitives, context } = createEditorPlan(createEditorContext(project), { getRoomName: () => 'Room' });

function getHiddenTexts(preview) {
  const { metersPerPoint } = context;
  const coveredBounds = getCoveredBounds(
    preview,
    placeLabels(preview.labels ?? [], metersPerPoint),
    metersPerPoint,
  );
  return findCoveredTexts(primitives, coveredBounds).map(({ text }) => text);
}

function getMeasurementPreview(y) {
  return new ToolDriver(measureTool, project).dragPointer([0, y], [4, y]).feedback.preview;
}

describe('findCoveredTexts', () => {
  it('hides the name and the area of a room when a measurement covers only the name', () => {
    expect(getHiddenTexts(getMeasurementPreview(1.5))).toEqual(['Room', '10.64 m²']);
  });

  it('hides the dimension under a measurement', () => {
    expect(getHiddenTexts(getMeasurementPreview(3))).toEqual(['4.00 m']);
  });

  it('hides nothing under a measurement on the free floor', () => {
    expect(getHiddenTexts(getMeasurementPreview(2))).toEqual([]);
  });

  it('keeps the text of a covered note', () => {
    const annotatedProject = addTestNote(project, 'Boiler', { position: [1, 2.5] });
    const plan = createEditorPlan(createEditorContext(annotatedProject), { getRoomName: () => 'Room' });
    expect(findCoveredTexts(plan.primitives, [{ minX: 0.9, minY: 2.4, maxX: 1.1, maxY: 2.6 }])).toEqual([]);
  });

  it('hides the label under a corner of an outline', () => {
    expect(getHiddenTexts({ vertices: [[2, 1.5]] })).toEqual(['Room', '10.64 m²']);
  });
});
