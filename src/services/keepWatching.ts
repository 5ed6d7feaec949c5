import type { Stop } from './watch';

type Subscription = { remove(): void };

const RESTART_AFTER_MS = 2000;

/** Runs an expo-location watch until stopped. iOS ends one on any error, so it is restarted. */
export function keepWatching(start: (onError: () => void) => Promise<Subscription>): Stop {
  let current: Promise<Subscription | void> | null = null;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function begin(): void {
    current = start(restart).catch(restart);
  }

  function restart(): void {
    if (!current) return;
    stop();
    restartTimer = setTimeout(begin, RESTART_AFTER_MS);
  }

  function stop(): void {
    clearTimeout(restartTimer);
    void current?.then((subscription) => subscription?.remove());
    current = null;
  }

  begin();
  return stop;
}
