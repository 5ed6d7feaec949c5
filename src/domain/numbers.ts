export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function roundTo(value: number, step: number): number {
  // Adding zero turns −0 into 0.
  return Math.round(value / step) * step + 0;
}

/** The item with the lowest measure, the first one on a tie. */
export function least<T>(items: readonly T[], measure: (item: T) => number): T | null {
  let best: T | null = null;
  let lowest = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value >= lowest) continue;
    best = item;
    lowest = value;
  }
  return best;
}
