import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSceneGesture } from './sceneGesture';

function renderGesture({ isOnSelection = false } = {}) {
  let isDragging = false;
  const rig = { panView: jest.fn(), rotateView: jest.fn(), setRotationVelocity: jest.fn() };
  const selection = {
    isDragging: () => isDragging,
    cancelDrag: () => (isDragging = false),
    continueDrag: jest.fn(),
    finishDrag: jest.fn(),
  };
  const runtime = {
    selection,
    controlCamera: (changeCamera) => changeCamera(rig),
    startObjectDrag: () => (isDragging = isOnSelection),
    stopInertia: () => {},
  };
  render(
    <GestureDetector
      gesture={createSceneGesture(runtime, { size: { width: 390, height: 844 }, onTap: null })}
    >
      <View />
    </GestureDetector>,
    { wrapper: GestureHandlerRootView },
  );
  return { rig, selection };
}

function dragFingers(fingerCounts: number[]) {
  const events = fingerCounts.map((numberOfPointers, index) => ({
    translationX: 10 * index,
    numberOfPointers,
  }));
  fireGestureHandler(getByGestureTestId('scene-drag'), events);
}

it('pans with two fingers', () => {
  const { rig } = renderGesture();
  dragFingers([2, 2, 2, 2]);

  expect(rig.panView).toHaveBeenCalled();
  expect(rig.rotateView).not.toHaveBeenCalled();
});

it('does not spin at the end of a pan', () => {
  const { rig } = renderGesture();
  dragFingers([2, 2, 2, 2]);

  expect(rig.setRotationVelocity).not.toHaveBeenCalled();
});

it('rotates with one finger after a pan', () => {
  const { rig } = renderGesture();
  dragFingers([2, 2, 2, 2]);
  dragFingers([1, 1, 1, 1]);

  expect(rig.rotateView).toHaveBeenCalled();
});

it('drags the selected object in place of the view', () => {
  const { rig, selection } = renderGesture({ isOnSelection: true });
  dragFingers([1, 1, 1, 1]);

  expect(selection.finishDrag).toHaveBeenCalledTimes(1);
  expect(rig.rotateView).not.toHaveBeenCalled();
});

it('applies no drag that a second finger has interrupted', () => {
  const { selection } = renderGesture({ isOnSelection: true });
  dragFingers([1, 1, 1, 2, 1, 1]);

  expect(selection.finishDrag).not.toHaveBeenCalled();
});
