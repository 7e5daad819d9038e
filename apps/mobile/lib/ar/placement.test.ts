import { expectCloseValues } from '@test/exports/modelFiles';

import { getSimulatedCamera } from '../../../../dev/services/ar/simulatedCamera';
import { createPlacement, getPlacementPhase, reducePlacement } from './placement';

const LAYOUT = { entranceX: 0, frontZ: 4 };
const PLACE = { type: 'place' };
const START_MOVE = { type: 'startMove' };

/** By default the reticle is on the ground 2 m ahead. */
function buildFrameAction({ trackingState = 'normal', planeHeight = 0, ...phonePose } = {}) {
  const camera = getSimulatedCamera({ x: 0, z: 0, height: 2, yaw: 0, pitch: -45, ...phonePose });
  return { type: 'receiveFrame', frame: { trackingState, planeHeight, camera } };
}

const applyActions = (placement, ...actions) =>
  actions.reduce((state, action) => reducePlacement(state, action, LAYOUT), placement);

const AIMING = applyActions(createPlacement(), buildFrameAction());
const PLACED = applyActions(AIMING, PLACE);

describe('before the model is placed', () => {
  it('scans until a plane is found', () => {
    const placement = applyActions(createPlacement(), buildFrameAction({ planeHeight: null }));
    expect(getPlacementPhase(placement)).toBe('scanning');
  });

  it('aims once a plane is found', () => {
    expect(getPlacementPhase(AIMING)).toBe('aiming');
  });

  it('extends the ground beyond the detected plane', () => {
    const { target } = applyActions(AIMING, buildFrameAction({ planeHeight: null, z: -20 }));
    expect(target).toEqual(expectCloseValues(0, 0, -22));
  });

  it.each([
    ['while scanning', createPlacement()],
    ['above the horizon', applyActions(AIMING, buildFrameAction({ pitch: 10, planeHeight: null }))],
    ['while tracking is lost', applyActions(AIMING, buildFrameAction({ trackingState: 'lost' }))],
  ])('ignores a tap %s', (_name, placement) => {
    expect(applyActions(placement, PLACE)).toBe(placement);
  });

  it.each([START_MOVE, { type: 'rotate', degrees: 5 }, { type: 'drag', deltaX: 1, deltaY: 1 }])(
    'ignores $type',
    (action) => {
      expect(applyActions(AIMING, action)).toBe(AIMING);
    },
  );
});

describe('a placed model', () => {
  it('is anchored at the reticle at full size', () => {
    expect(PLACED.pose).toMatchObject({ anchor: expectCloseValues(0, 0, -2), scale: 1 });
  });

  it('stays in position on another tap', () => {
    expect(applyActions(PLACED, buildFrameAction({ x: 3 }), PLACE).pose).toBe(PLACED.pose);
  });

  it('stays in position while tracking is lost and regained', () => {
    const frames = [buildFrameAction({ trackingState: 'lost' }), buildFrameAction({ x: 3 })];
    expect(applyActions(PLACED, ...frames).pose).toBe(PLACED.pose);
  });

  it('reports a device that initializes again as lost tracking', () => {
    expect(applyActions(PLACED, buildFrameAction({ trackingState: 'initializing' })).trackingState).toBe(
      'lost',
    );
  });

  it('returns to aiming on a reset', () => {
    expect(applyActions(PLACED, { type: 'rotate', degrees: 30 }, { type: 'reset' })).toEqual(AIMING);
  });

  it('scans for a new plane when the scale changes', () => {
    expect(getPlacementPhase(applyActions(PLACED, { type: 'selectScale', scaleMode: 'tabletop' }))).toBe(
      'scanning',
    );
  });

  it('stays when the current scale is selected', () => {
    expect(applyActions(PLACED, { type: 'selectScale', scaleMode: 'fullSize' })).toBe(PLACED);
  });
});

describe('a moving model', () => {
  const moving = applyActions(
    PLACED,
    { type: 'rotate', degrees: 30 },
    START_MOVE,
    buildFrameAction({ x: 3 }),
  );

  it('follows the reticle on its old anchor', () => {
    expect(moving.pose).toMatchObject({ anchor: PLACED.pose.anchor, offset: expectCloseValues(3, 0, -4) });
  });

  it('gets a new anchor when it is placed', () => {
    expect(applyActions(moving, PLACE).pose).toMatchObject({
      anchor: expectCloseValues(3, 0, -2),
      offset: expectCloseValues(0, 0, -4),
    });
  });

  it('returns to its previous pose when the move is canceled', () => {
    const expected = applyActions(PLACED, { type: 'rotate', degrees: 30 });
    expect(applyActions(moving, { type: 'cancelMove' }, buildFrameAction())).toEqual(expected);
  });

  it('keeps its rotation', () => {
    expect(applyActions(moving, buildFrameAction({ yaw: 80 }), PLACE).pose.rotation).toBeCloseTo(30);
  });
});
