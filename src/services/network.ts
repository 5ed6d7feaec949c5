import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Watch } from './watch';

/** Reports the current state, then each change. */
export type Network = { watchOnline: Watch<boolean> };

export const phoneNetwork: Network = {
  watchOnline(listener) {
    // Left alone, the library tests the connection by calling a Google server every minute.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener((state) => listener(state.isConnected !== false));
  },
};
