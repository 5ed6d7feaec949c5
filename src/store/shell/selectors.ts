import type { State } from '../state';

export function selectIsReady(state: State): boolean {
  return state.shell.launch === 'ready';
}

export function selectIsInUse(state: State): boolean {
  return selectIsReady(state) && state.device.foreground;
}
