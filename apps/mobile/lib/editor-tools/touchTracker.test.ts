import {
  cancelTouches,
  IDLE_TOUCH_STATE,
  moveTouches,
  pressTouches,
  releaseTouches,
  scrollAtEdge,
} from './touchTracker';
import { toPlanPoint } from './viewport';

const VIEWPORT = { originX: 0, originY: 400, scale: 50 };
const FIRST_TOUCH = { id: 0, x: 100, y: 300 };
const SECOND_TOUCH = { id: 1, x: 200, y: 300 };

const pressed = pressTouches(IDLE_TOUCH_STATE, [FIRST_TOUCH], VIEWPORT);
const pinched = pressTouches(pressed.state, [SECOND_TOUCH], VIEWPORT);

describe('touchTracker', () => {
  it('reports a tap at the touch-down point for a move within the tap distance', () => {
    const { state } = moveTouches(pressed.state, [{ ...FIRST_TOUCH, x: 105 }], VIEWPORT, false);

    expect(releaseTouches(state, [FIRST_TOUCH], VIEWPORT).toolEvent).toMatchObject({
      isTap: true,
      point: [2, 2],
    });
  });

  it('starts a drag at the touch-down point', () => {
    const { toolEvent } = moveTouches(pressed.state, [{ ...FIRST_TOUCH, x: 200 }], VIEWPORT, false);

    expect(toolEvent).toEqual({ type: 'pointerMove', point: [4, 2], downPoint: [2, 2] });
  });

  it('pans with one finger when the tool allows it', () => {
    const { viewport } = moveTouches(pressed.state, [{ ...FIRST_TOUCH, x: 130 }], VIEWPORT, true);

    expect(viewport).toEqual({ ...VIEWPORT, originX: 30 });
  });

  it('cancels the tool when a second touch starts', () => {
    expect(pinched.toolEvent).toEqual({ type: 'cancel' });
  });

  it('keeps the plan under both fingers during a pinch', () => {
    const { viewport } = moveTouches(pinched.state, [{ ...SECOND_TOUCH, x: 300 }], VIEWPORT, false);

    expect([toPlanPoint([100, 300], viewport), toPlanPoint([300, 300], viewport)]).toEqual([
      [2, 2],
      [4, 2],
    ]);
  });

  it('sends the tool nothing from the finger that remains after a pinch', () => {
    const { state } = releaseTouches(pinched.state, [SECOND_TOUCH], VIEWPORT);
    const moved = moveTouches(state, [{ ...FIRST_TOUCH, x: 150 }], VIEWPORT, false);

    expect([moved.toolEvent, releaseTouches(moved.state, [FIRST_TOUCH], VIEWPORT).toolEvent]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('cancels the tool when the system cancels the touch', () => {
    expect(cancelTouches(pressed.state).toolEvent).toEqual({ type: 'cancel' });
  });
});

describe('scrollAtEdge', () => {
  const RECT = { x: 0, y: 0, width: 400, height: 400 };
  const DURATION_MS = 500;

  function dragAndHold(start, end) {
    const { state } = pressTouches(IDLE_TOUCH_STATE, [{ id: 0, ...start }], VIEWPORT);
    const moved = moveTouches(state, [{ id: 0, ...end }], VIEWPORT, false);
    return scrollAtEdge(moved.state, VIEWPORT, RECT, DURATION_MS);
  }

  it('extends a drag from its original plan point', () => {
    const { toolEvent } = dragAndHold({ x: 100, y: 300 }, { x: 400, y: 300 });

    expect(toolEvent).toEqual({ type: 'pointerMove', point: [11, 2], downPoint: [2, 2] });
  });

  it('does not scroll away from the edges', () => {
    expect(dragAndHold({ x: 100, y: 300 }, { x: 360, y: 300 }).viewport).toBeUndefined();
  });

  it('does not scroll for a drag along an edge', () => {
    expect(dragAndHold({ x: 15, y: 300 }, { x: 10, y: 100 }).viewport).toBeUndefined();
  });
});
