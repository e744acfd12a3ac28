import { AppState, type AppStateStatus } from 'react-native';

/** Returns a function that stops the watching. */
export function watchAppState(onChange: (state: AppStateStatus) => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}
