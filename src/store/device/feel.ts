import type { Haptics } from '@/services/haptics';
import { attempt, type Attempt } from '../attempt';

/** A haptic, unless the driver has turned them off. */
export function feel(kind: keyof Haptics): Attempt {
  return attempt(null, async ({ getState, haptics }) => {
    if (getState().settings.haptics) await haptics[kind]();
  });
}
