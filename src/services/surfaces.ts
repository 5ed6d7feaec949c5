import type { Snapshot } from '@/domain/snapshot';

/** The widgets, the live status, the control button and the voice answer. */
export type Surfaces = {
  /** Tries every surface, then rejects if any of them failed. Make one call at a time. */
  publish(snapshot: Snapshot): Promise<void>;
};
