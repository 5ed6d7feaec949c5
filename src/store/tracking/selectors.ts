import { selectCanLocate, selectHasStepSensors } from '../device/selectors';
import type { State } from '../state';

/** Sensors run only while the app is in use. */
export function selectIsSensing({ device, settings }: State): boolean {
  return device.foreground && settings.onboarded;
}

export function selectMayUseLocation(state: State): boolean {
  return selectIsSensing(state) && selectCanLocate(state);
}

export function selectMayUseMotion(state: State): boolean {
  return selectIsSensing(state) && state.device.access.motion === 'granted';
}

export function selectCanCountSteps(state: State): boolean {
  return state.device.access.motion === 'granted' && selectHasStepSensors(state);
}

/** There are no satellites, and steps cannot take over. */
export function selectIsPaused(state: State): boolean {
  const hasLostSignal = state.tracking.signal === 'weak' || state.tracking.signal === 'none';
  return selectMayUseLocation(state) && hasLostSignal && !selectCanCountSteps(state);
}
