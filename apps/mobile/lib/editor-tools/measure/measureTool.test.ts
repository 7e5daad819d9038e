import { buildRectangleProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { measureTool } from './measureTool';

const DIAGONAL_LABELS = [{ text: '5.00 m · 36.9°' }];

function createDriver() {
  return new ToolDriver(measureTool, buildRectangleProject());
}

describe('measureTool', () => {
  it('shows the distance and angle between the snapped ends of a drag', () => {
    expect(createDriver().dragPointer([0.1, 0.1], [3.9, 3.1]).feedback.preview.labels).toMatchObject(
      DIAGONAL_LABELS,
    );
  });

  it('measures between two taps', () => {
    expect(createDriver().tapPoint([0, 0]).tapPoint([4, 3]).feedback.preview.labels).toMatchObject(
      DIAGONAL_LABELS,
    );
  });

  it('shows nothing after a cancel during the first press', () => {
    expect(createDriver().pressPointer([0, 0]).cancelGesture().feedback.preview).toEqual({});
  });

  it('keeps the previous measurement after a cancel during a drag', () => {
    const driver = createDriver()
      .dragPointer([0, 0], [4, 3])
      .pressPointer([1, 1])
      .movePointer([2, 1])
      .cancelGesture();

    expect(driver.feedback.preview.labels).toMatchObject(DIAGONAL_LABELS);
  });

  it('keeps the first point after a cancel during the second press', () => {
    const driver = createDriver().tapPoint([0, 0]).pressPointer([2, 2]).cancelGesture().tapPoint([4, 3]);

    expect(driver.feedback.preview.labels).toMatchObject(DIAGONAL_LABELS);
  });
});
