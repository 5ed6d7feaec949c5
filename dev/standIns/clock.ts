import { least } from '@/domain/numbers';
import type { Clock } from '@/services/clock';
import type { Stop } from '@/services/watch';

export type StandInClock = Clock & {
  /** Moves time on, and runs each timer on the way at its own moment. */
  advanceTo(timeMs: number): void;
  nextTimerAtMs(): number;
};

type Timer = { dueMs: number; intervalMs: number | null; task(): void };

export function createClock(startMs: number): StandInClock {
  const timers = new Set<Timer>();
  let nowMs = startMs;

  const next = (): Timer | null => least([...timers], (timer) => timer.dueMs);

  function add(timer: Timer): Stop {
    timers.add(timer);
    return () => timers.delete(timer);
  }

  return {
    now: () => nowMs,
    after: (delayMs, task) => add({ dueMs: nowMs + Math.max(0, delayMs), intervalMs: null, task }),
    every: (intervalMs, task) => add({ dueMs: nowMs + intervalMs, intervalMs, task }),
    nextTimerAtMs: () => next()?.dueMs ?? Infinity,
    advanceTo(timeMs) {
      for (let timer = next(); timer && timer.dueMs <= timeMs; timer = next()) {
        nowMs = timer.dueMs;
        if (timer.intervalMs === null) timers.delete(timer);
        else timer.dueMs += timer.intervalMs;
        timer.task();
      }
      nowMs = timeMs;
    },
  };
}
