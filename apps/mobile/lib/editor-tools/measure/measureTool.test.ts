import { buildRectangleProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { measureTool } from './measureTool';

const DIAGONAL_LABELS = [{ text: '5.00 m · 36.9°' }];
/** The room measures 4 × 3 m between its faces. */
const FAR_CORNER = [4.2, 3.2];

function createDriver(mode = 'measure') {
  const project = buildRectangleProject({ width: FAR_CORNER[0], depth: FAR_CORNER[1] });
  return new ToolDriver(measureTool, project, { options: { mode, noteText: 'New note' } });
}

describe('measuring', () => {
  it('shows the distance and angle between the snapped ends of a drag', () => {
    expect(createDriver().dragPointer([0.2, 0.2], [4, 3]).feedback.preview.labels).toMatchObject(
      DIAGONAL_LABELS,
    );
  });

  it(`reads 15' 6" across a room of that width`, () => {
    const width = 15.5 * 0.3048 + 0.2;
    const driver = new ToolDriver(measureTool, { ...buildRectangleProject({ width }), unit: 'imperial' });

    expect(driver.dragPointer([0, 1.5], [width, 1.6]).feedback.preview.labels[0].text).toBe(`15' 6" · 0°`);
  });

  it('measures between two taps', () => {
    expect(createDriver().tapPoint([0, 0]).tapPoint(FAR_CORNER).feedback.preview.labels).toMatchObject(
      DIAGONAL_LABELS,
    );
  });

  it('does not edit the project', () => {
    expect(createDriver().dragPointer([0, 0], FAR_CORNER).editCount).toBe(0);
  });

  it('shows nothing after a cancel during the first press', () => {
    expect(createDriver().pressPointer([0, 0]).cancelGesture().feedback.preview).toEqual({});
  });

  it('keeps the previous measurement after a cancel during a drag', () => {
    const driver = createDriver()
      .dragPointer([0, 0], FAR_CORNER)
      .pressPointer([1, 1])
      .movePointer([2, 1])
      .cancelGesture();

    expect(driver.feedback.preview.labels).toMatchObject(DIAGONAL_LABELS);
  });

  it('keeps the first point after a cancel during the second press', () => {
    const driver = createDriver().tapPoint([0, 0]).pressPointer([2, 2]).cancelGesture().tapPoint(FAR_CORNER);

    expect(driver.feedback.preview.labels).toMatchObject(DIAGONAL_LABELS);
  });
});

describe('keeping a dimension', () => {
  it('adds it between the snapped ends', () => {
    expect(createDriver('dimension').dragPointer([0, 1], [4.2, 1.1]).project.dimensions).toMatchObject([
      { start: [0.1, 1], end: [4.1, 1] },
    ]);
  });

  it('ignores a drag whose ends snap to one corner', () => {
    expect(createDriver('dimension').dragPointer([0.2, 0.15], [0.15, 0.2])).toMatchObject({
      editCount: 0,
      lastError: null,
    });
  });
});

describe('adding a note', () => {
  it('selects a note without an arrow after a tap', () => {
    const { project, selection } = createDriver('note').tapPoint([1, 2]);

    expect(project.notes).toMatchObject([
      { id: selection.id, text: 'New note', position: [1, 2], arrowTip: null },
    ]);
  });

  it('points its arrow at the start of a drag', () => {
    expect(createDriver('note').dragPointer([1, 2], [3, 1]).project.notes).toMatchObject([
      { position: [3, 1], arrowTip: [1, 2] },
    ]);
  });
});
