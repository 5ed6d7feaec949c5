import { setImmediate } from 'node:timers/promises';
import { SECOND_MS } from '@/domain/time';
import { changeSettings } from '@/store/settings/change';
import type { StandInClock } from '../standIns/clock';
import type { StandInPhone } from '../standIns/phone';
import type { ScenarioEvent } from './format';
import { Stage } from './Stage';

/** No stand-in does real I/O, so everything under way has finished after one turn of the loop. */
export async function settle(): Promise<void> {
  await setImmediate();
}

/** Moves the clock on, letting what each timer starts finish before the next one fires. */
export async function passTimeUntil(clock: StandInClock, timeMs: number): Promise<void> {
  while (clock.nextTimerAtMs() <= timeMs) {
    clock.advanceTo(clock.nextTimerAtMs());
    await settle();
  }
  clock.advanceTo(timeMs);
}

/** Plays one event at its time, counted from `startMs`, and lets it settle. */
export async function playAt(stage: Stage, event: ScenarioEvent, startMs: number): Promise<void> {
  await passTimeUntil(stage.phone.clock, startMs + Math.round(event.t * SECOND_MS));
  await stage.play(event);
  await settle();
}

/** The app with no screens, launched and past onboarding. */
export async function openHeadless(phone: StandInPhone): Promise<Stage> {
  const stage = new Stage(phone, { hasScreens: false });
  await settle();
  await stage.runtime.store.dispatch(changeSettings({ onboarded: true }));
  await settle();
  return stage;
}
