import { addVectors, getBounds, getObjectOutline, getObjectSize } from '@atrio/engine';
import { buildPlacedObject } from '@test/builders/objects';
import { buildRectangleProject } from '@test/builders/projects';
import { ToolDriver } from '@test/editor-tools/toolDriver';

import { createSelectTool } from '../select/selectTool';
import { objectManipulator } from './objectManipulator';

const sofa = buildPlacedObject('sofa-three-seat', { x: 4, y: 3 });
const project = { ...buildRectangleProject({ width: 8, depth: 9 }), objects: [sofa] };
const selectTool = createSelectTool((kind) => (kind === 'object' ? objectManipulator : undefined));
const HANDLE_INDICES = { rotation: 0, corner: 1, left: 2, right: 3, front: 4 };

const selectSofa = (overrides = {}) => new ToolDriver(selectTool, project, overrides).tapPoint([4, 3]);
const getSofa = (driver) => driver.project.objects[0];

function startHandleDrag(handleName, offset) {
  const driver = selectSofa();
  const { position } = driver.feedback.preview.handles[HANDLE_INDICES[handleName]];
  return driver.pressPointer(position).movePointer(addVectors(position, offset));
}

it('moves an object in grid steps as one edit', () => {
  const driver = selectSofa()
    .pressPointer([4, 3])
    .movePointer([4.5, 3])
    .movePointer([5.03, 3.98])
    .releasePointer();
  expect(getSofa(driver)).toMatchObject({ x: 5, y: 4, rotation: 0 });
  expect(driver.editCount).toBe(1);
});

it('turns the back of a dragged sofa to a wall', () => {
  const moved = getSofa(selectSofa().dragPointer([4, 3], [7.3, 3]));
  expect(moved.rotation).toBe(270);
  expect(getBounds(getObjectOutline(moved)).maxX).toBeCloseTo(7.9);
});

it('rests the side of a bed against a wall that it was turned away from', () => {
  const bed = buildPlacedObject('bed-single', { x: 1.2, y: 4 });
  const [moved] = new ToolDriver(selectTool, { ...project, objects: [bed] }).dragPointer([1.2, 4], [0.7, 4])
    .project.objects;
  expect(moved.rotation).toBe(0);
  expect(getBounds(getObjectOutline(moved)).minX).toBeCloseTo(0.1);
});

it('reports the wall as the snap target during the drag', () => {
  expect(selectSofa().pressPointer([4, 3]).movePointer([7.3, 3]).feedback.preview.snap.key).toBe('wall-1');
});

it('rotates an object towards its rotation handle', () => {
  expect(getSofa(startHandleDrag('rotation', [-2, -1.1]).releasePointer()).rotation).toBe(90);
});

it('scales an object in proportion with its corner handle', () => {
  const { width, depth } = getObjectSize(sofa);
  expect(getSofa(startHandleDrag('corner', [width, -depth]).releasePointer()).scale).toBeCloseTo(2);
});

it('keeps the opposite edge in place when an edge handle stretches an object', () => {
  const stretched = getSofa(startHandleDrag('right', [0.5, 0.3]).releasePointer());
  const { minX, maxX, minY } = getBounds(getObjectOutline(sofa));
  expect(getBounds(getObjectOutline(stretched))).toMatchObject({
    minX: expect.closeTo(minX),
    maxX: expect.closeTo(maxX + 0.5),
    minY: expect.closeTo(minY),
  });
});

it('stops at one grid step when a handle crosses the opposite edge', () => {
  expect(getObjectSize(getSofa(startHandleDrag('front', [0, 3]).releasePointer())).depth).toBeCloseTo(0.1);
});

it('hides the edge handles of an object that is small on screen', () => {
  expect(selectSofa({ metersPerPoint: 0.04 }).feedback.preview.handles).toHaveLength(2);
});

it('changes nothing when a move is canceled', () => {
  expect(selectSofa().pressPointer([4, 3]).movePointer([7.3, 3]).cancelGesture().project).toBe(project);
});

it.each(Object.keys(HANDLE_INDICES))(
  'changes nothing when a drag of the %s handle is canceled',
  (handleName) => {
    expect(startHandleDrag(handleName, [1, -1]).cancelGesture().releasePointer().project).toBe(project);
  },
);

it('selects the room for a tap on the floor just beside an object', () => {
  expect(new ToolDriver(selectTool, project).tapPoint([4, 2.3]).selection.kind).toBe('room');
});
