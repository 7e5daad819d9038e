import { computeFraming, computeResizedFraming } from './autoFraming';
import { frameBounds, isOnCanvas } from './planFraming';
import { getRectCenter, toPlanPoint } from './viewport';

const BUILDING = { minX: 0, minY: 0, maxX: 10, maxY: 8 };
const WEST_WALL = { ...BUILDING, maxX: 0.2 };
const SELECTION = { kind: 'wall', id: 'west-wall' };

const createRect = (height) => ({ x: 0, y: 0, width: 390, height });

const OVERVIEW = frameBounds(BUILDING, createRect(640));
const WITH_SHEET = { subject: SELECTION, canvasRect: createRect(640), visibleRect: createRect(320) };
const WITH_KEYBOARD = { subject: SELECTION, canvasRect: createRect(240), visibleRect: createRect(180) };
const WITHOUT_SHEET = { subject: null, canvasRect: createRect(640), visibleRect: createRect(540) };

function applyLayouts(initialViewport, layouts) {
  const input = { bounds: WEST_WALL, buildingBounds: BUILDING, margin: 0, isFocused: false };
  return layouts.reduce(
    (previous, layout) =>
      computeFraming(previous, {
        ...input,
        ...layout,
        viewport: previous?.framedViewport ?? initialViewport,
      }),
    null,
  ).framedViewport;
}

describe('computeFraming', () => {
  it('keeps the whole selection visible when a keyboard shortens the canvas', () => {
    const viewport = applyLayouts(OVERVIEW, [WITH_SHEET, WITH_KEYBOARD]);

    expect(isOnCanvas(WEST_WALL, WITH_KEYBOARD.visibleRect, viewport)).toBe(true);
  });

  it("returns to the user's view after the keyboard and the sheet close", () => {
    expect(applyLayouts(OVERVIEW, [WITH_SHEET, WITH_KEYBOARD, WITH_SHEET, WITHOUT_SHEET])).toEqual(OVERVIEW);
  });

  it('keeps the zoom of a user who sees only a part of the selection', () => {
    const closeViewport = { originX: 100, originY: 900, scale: 200 };

    expect(applyLayouts(closeViewport, [WITH_SHEET, WITH_KEYBOARD]).scale).toBe(closeViewport.scale);
  });
});

describe('computeResizedFraming', () => {
  const PORTRAIT_RECT = createRect(640);
  const LANDSCAPE_RECT = { x: 0, y: 0, width: 720, height: 300 };

  function resizeCanvas(viewport, previousRect, canvasRect, changes = {}) {
    const input = { bounds: BUILDING, buildingBounds: BUILDING, margin: 0, isFocused: false, subject: null };
    return computeResizedFraming(null, previousRect, {
      ...input,
      viewport,
      canvasRect,
      visibleRect: canvasRect,
      ...changes,
    }).framedViewport;
  }

  it('keeps a framed building framed', () => {
    const viewport = resizeCanvas(OVERVIEW, PORTRAIT_RECT, LANDSCAPE_RECT);

    expect(viewport.scale).toBeCloseTo(frameBounds(BUILDING, LANDSCAPE_RECT).scale);
    expect(isOnCanvas(BUILDING, LANDSCAPE_RECT, viewport)).toBe(true);
  });

  it('keeps the center and zoom of a close view', () => {
    const closeViewport = { originX: -205, originY: 920, scale: 200 };
    const viewport = resizeCanvas(closeViewport, PORTRAIT_RECT, LANDSCAPE_RECT);

    expect(viewport.scale).toBe(200);
    expect(toPlanPoint(getRectCenter(LANDSCAPE_RECT), viewport)).toEqual([2, 3]);
  });

  it('keeps the selection visible beside a side panel', () => {
    const eastWall = { ...BUILDING, minX: 9.8 };
    const visibleRect = { ...LANDSCAPE_RECT, width: 320 };
    const viewport = resizeCanvas(OVERVIEW, PORTRAIT_RECT, LANDSCAPE_RECT, {
      subject: SELECTION,
      bounds: eastWall,
      visibleRect,
    });

    expect(isOnCanvas(eastWall, visibleRect, viewport)).toBe(true);
  });
});
