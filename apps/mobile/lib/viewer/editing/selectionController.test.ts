import { getObjectSize, rejectCommand } from '@atrio/engine';
import { projectPoint } from '@atrio/scene';
import { buildBedroom, findObject } from '@test/builders/bedroom';
import { GROUND_FLOOR_ID, unwrapProject } from '@test/builders/projects';
import { createRuntime, jumpToViewpoint, VIEW_SIZE } from '@test/builders/viewerRuntime';

const bedroom = buildBedroom();
const bed = findObject(bedroom, 'bed-double');
const picture = findObject(bedroom, 'picture-botanical');
const PICTURE_HEIGHT = picture.z + getObjectSize(picture).height / 2;
const DRAG_SETTINGS = {
  displayFormat: { unitSystem: 'metric', language: 'en' },
  viewHeight: VIEW_SIZE.height,
};
const FACING_PICTURE = { mode: 'walk', position: [3.5, 4, 1.6], heading: 240, pitch: -15 };

/** Selects `object` and puts a finger on `downPoint`, in `viewpoint` or else in the floor's view. */
async function startDrag(object, downPoint, viewpoint?) {
  const viewer = await createRuntime({ project: bedroom });
  const { runtime, store, scene } = viewer;
  store.setState({ floorId: GROUND_FLOOR_ID, selection: { kind: 'object', id: object.id } });
  jumpToViewpoint(runtime, viewpoint);
  runtime.startObjectDrag(projectPoint(scene.camera, downPoint), DRAG_SETTINGS);
  return {
    ...viewer,
    selection: runtime.selection,
    moveFinger(point) {
      const hasSnapped = runtime.selection.continueDrag(projectPoint(scene.camera, point));
      runtime.drawFrame(VIEW_SIZE);
      return hasSnapped;
    },
    /** Returns the object after the command. */
    liftFinger() {
      let result;
      runtime.selection.finishDrag((command) => (result = command(bedroom)));
      return findObject(unwrapProject(result), object.catalogId);
    },
  };
}

function startBedDrag(viewpoint?) {
  // The camera's ray meets this foot of the bed's box before any other point of it.
  const { width, depth } = getObjectSize(bed);
  return startDrag(bed, viewpoint ? [bed.x + width / 2, bed.y, 0] : [bed.x, bed.y - depth / 2, 0], viewpoint);
}

function getPlacementData({ contents }) {
  return contents.parts.flatMap(({ geometry }) => [...(geometry.placementMap?.image.data ?? [])]);
}

function getLengths({ markStore }) {
  return markStore.getState().marks.map(({ length }) => length);
}

const { width: BED_WIDTH, depth: BED_DEPTH } = getObjectSize(bed);
const BED_FOOT_Y = bed.y - BED_DEPTH / 2;

describe('a drag on the floor', () => {
  it('follows the finger', async () => {
    const drag = await startBedDrag();
    drag.moveFinger([3.5, BED_FOOT_Y, 0]);

    expect(drag.liftFinger()).toMatchObject({ x: 3.5, y: bed.y, z: 0 });
  });

  it('snaps to a wall', async () => {
    const drag = await startBedDrag();
    drag.moveFinger([2, 4.75 - BED_DEPTH, 0]);

    expect(drag.liftFinger().y).toBeCloseTo(4.9 - BED_DEPTH / 2);
  });

  it('reports a snap once while the object slides along the wall', async () => {
    const drag = await startBedDrag();

    expect([2, 3].map((x) => drag.moveFinger([x, 4.75 - BED_DEPTH, 0]))).toEqual([true, false]);
  });

  it("stays in the walker's room", async () => {
    const drag = await startBedDrag({ mode: 'walk', position: [5.5, 2.5, 1.6], heading: 180, pitch: -15 });
    drag.moveFinger([-6, bed.y, 0]);

    expect(drag.liftFinger().x).toBeCloseTo(0.1 + BED_DEPTH / 2);
  });

  it('measures the gaps to the four walls at the dragged position', async () => {
    const drag = await startBedDrag();
    drag.moveFinger([3.5, BED_FOOT_Y, 0]);
    const expected = [2.4 - BED_WIDTH / 2, 2.4 - BED_DEPTH / 2, 3.4 - BED_WIDTH / 2, 2.4 - BED_DEPTH / 2];

    expect(getLengths(drag.selection)).toEqual(expected.map((length) => expect.closeTo(length)));
  });

  it('does not start beside the selected object', async () => {
    expect((await startDrag(bed, [5, 1, 0])).selection.isDragging()).toBe(false);
  });

  it('moves the model before the finger lifts', async () => {
    const drag = await startBedDrag();
    const originalData = getPlacementData(drag.scene);
    drag.moveFinger([3.5, BED_FOOT_Y, 0]);

    expect(getPlacementData(drag.scene)).not.toEqual(originalData);
  });

  it.each([
    { event: 'is canceled', endDrag: (selection) => selection.cancelDrag() },
    {
      event: 'is rejected',
      endDrag: (selection) => selection.finishDrag(() => rejectCommand('elementNotFound')),
    },
  ])('puts the model back when it $event', async ({ endDrag }) => {
    const drag = await startBedDrag();
    const originalData = getPlacementData(drag.scene);
    drag.moveFinger([3.5, BED_FOOT_Y, 0]);
    endDrag(drag.selection);

    expect(getPlacementData(drag.scene)).toEqual(originalData);
  });

  it('requests no frame while the finger rests', async () => {
    const drag = await startBedDrag();
    drag.moveFinger([3.5, BED_FOOT_Y, 0]);
    drag.surface.requestFrame.mockClear();
    drag.moveFinger([3.501, BED_FOOT_Y, 0]);

    expect(drag.surface.requestFrame).not.toHaveBeenCalled();
  });
});

describe('a drag on a wall', () => {
  const startPictureDrag = () => startDrag(picture, [2, 0.1, PICTURE_HEIGHT], FACING_PICTURE);

  it('keeps the height during a nearly level movement', async () => {
    const drag = await startPictureDrag();
    drag.moveFinger([1.2, 0.1, PICTURE_HEIGHT + 0.05]);

    expect(drag.liftFinger()).toMatchObject({ x: 1.2, y: expect.closeTo(picture.y), z: picture.z });
  });

  it('raises the object', async () => {
    const drag = await startPictureDrag();
    drag.moveFinger([2, 0.1, PICTURE_HEIGHT + 0.4]);

    expect(drag.liftFinger().z).toBeCloseTo(picture.z + 0.4, 1);
  });

  it('stops at the floor', async () => {
    const drag = await startPictureDrag();
    drag.moveFinger([2, 0.1, -1]);

    expect(drag.liftFinger().z).toBe(0);
  });

  it('continues around a corner', async () => {
    const drag = await startPictureDrag();
    drag.moveFinger([0.1, 1, PICTURE_HEIGHT]);

    expect(drag.liftFinger()).toMatchObject({
      x: expect.closeTo(picture.y),
      y: expect.closeTo(1, 1),
      rotation: 90,
    });
  });
});
