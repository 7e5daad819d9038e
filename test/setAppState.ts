import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}
