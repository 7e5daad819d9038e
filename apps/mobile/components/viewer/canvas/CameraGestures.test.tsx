import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createStore } from 'zustand';

import '@/lib/i18n/i18n';

import { ViewerContext } from '../viewerContext';
import { CameraGestures } from './CameraGestures';

function renderGestures() {
  const rig = { panView: jest.fn(), rotateView: jest.fn(), setRotationVelocity: jest.fn() };
  const runtime = { controlCamera: (changeCamera) => changeCamera(rig), stopInertia: () => {} };
  render(
    <ViewerContext value={{ runtime, store: createStore(() => ({ mode: 'orbit' })) }}>
      <CameraGestures isTapEnabled />
    </ViewerContext>,
    { wrapper: GestureHandlerRootView },
  );
  return rig;
}

function dragFingers(numberOfPointers: number) {
  const events = [0, 10, 20, 30].map((translationX) => ({ translationX, numberOfPointers }));
  fireGestureHandler(getByGestureTestId('camera-drag'), events);
}

it('pans with two fingers', () => {
  const rig = renderGestures();
  dragFingers(2);

  expect(rig.panView).toHaveBeenCalled();
  expect(rig.rotateView).not.toHaveBeenCalled();
});

it('does not spin at the end of a pan', () => {
  const rig = renderGestures();
  dragFingers(2);

  expect(rig.setRotationVelocity).not.toHaveBeenCalled();
});

it('rotates with one finger after a pan', () => {
  const rig = renderGestures();
  dragFingers(2);
  dragFingers(1);

  expect(rig.rotateView).toHaveBeenCalled();
});
