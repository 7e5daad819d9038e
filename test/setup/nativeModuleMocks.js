jest.mock('@gorhom/bottom-sheet', () => {
  const { createElement, Fragment } = require('react');
  return {
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
    // The library's mock omits the handle, which holds the header of the app's sheets.
    default: ({ handleComponent, children }) =>
      createElement(Fragment, null, createElement(handleComponent), children),
  };
});

jest.mock('react-native-reanimated/mock', () => {
  const { useState } = require('react');
  const libraryMock = jest.requireActual('react-native-reanimated/mock');
  const frameCallback = { setActive: () => {} };
  return {
    ...libraryMock,
    useFrameCallback: () => frameCallback,
    useReducedMotion: () => false,
    // The library's mock resets a shared value on every render.
    useSharedValue: (initialValue) => useState(() => libraryMock.useSharedValue(initialValue))[0],
  };
});

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const { AppState, Dimensions } = require('react-native');

AppState.currentState = 'active';

// React Native's mock has the window of a tablet.
beforeEach(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });
});

// React Three Fiber needs a GL context. Metro evaluates it on first use, but Jest with every screen that imports it.
jest.mock('@react-three/fiber/native', () => ({ Canvas: () => null }));
