import type { Stop } from './watch';

export type Clock = {
  now(): number;
  after(delayMs: number, task: () => void): Stop;
  every(intervalMs: number, task: () => void): Stop;
};

export const phoneClock: Clock = {
  now: () => Date.now(),
  after(delayMs, task) {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  },
  every(intervalMs, task) {
    const timer = setInterval(task, intervalMs);
    return () => clearInterval(timer);
  },
};
