import { AppState, type AppStateStatus } from 'react-native';

/** Sets `AppState.currentState`, and returns a function that changes it and emits the event. */
export function mockAppState(initialState: AppStateStatus): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}
