import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});
AppState.currentState = 'active';

/** Sends the app to the background, or brings it back. */
export function moveApp(state: AppStateStatus) {
  AppState.currentState = state;
  listeners.forEach(listener => listener(state));
}
