import type { Snapshot } from '@/domain/snapshot';

/** The widgets, the live status, the control button and the voice answer. */
export type Surfaces = {
  /** Tries every surface, then rejects if any of them failed. Make one call at a time. */
  publish(snapshot: Snapshot): Promise<void>;
};

/** Lets every update finish whatever the others do, then throws the first failure. */
export async function updateEach(updates: (() => void | Promise<void>)[]): Promise<void> {
  const results = await Promise.allSettled(updates.map(async (update) => update()));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
