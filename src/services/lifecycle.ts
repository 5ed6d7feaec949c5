import { AppState } from 'react-native';
import type { Watch } from './watch';

/** Reports the current state at once, then each change. */
export type Lifecycle = { watchForeground: Watch<boolean> };

export const phoneLifecycle: Lifecycle = {
  watchForeground(listener) {
    // iOS says "inactive" under a prompt or Control Centre, while the sensors keep running.
    const report = (state: string): void => listener(state !== 'background');
    report(AppState.currentState);
    const subscription = AppState.addEventListener('change', report);
    return () => subscription.remove();
  },
};
