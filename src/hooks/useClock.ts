import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from './useServices';

/** Twice a second, so that a late timer never makes a countdown skip one. */
const CHECK_EVERY_MS = 500;

/** A value worked out from the time. The component renders only when that value changes. */
export function useClock<T extends number | string | boolean>(read: (nowMs: number) => T): T {
  const { clock } = useServices();
  const subscribe = useCallback((check: () => void) => clock.every(CHECK_EVERY_MS, check), [clock]);
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}
