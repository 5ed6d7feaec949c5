import { useEffect, useEffectEvent } from 'react';
import type { Guidance } from '@/domain/trail/guidance';
import { useServices } from '@/hooks/useServices';

const REPEAT_EVERY_MS = 15_000;

/** Has a screen reader say the latest guidance at each new stage, and now and then in between. */
export function useSpokenGuidance(words: string, stage: Guidance['stage']): void {
  const { clock, display } = useServices();
  const speak = useEffectEvent(() => display.announce(words));
  useEffect(() => {
    speak();
    if (stage !== 'arrived') return clock.every(REPEAT_EVERY_MS, () => speak());
  }, [clock, stage]);
}
