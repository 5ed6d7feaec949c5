import type { Stop } from '@/services/watch';
import type { State } from './state';
import type { StoreAccess, Toolkit } from './thunk';

/**
 * Work that follows the state, as an effect does in React. It runs while `when` holds, and is
 * stopped and run again whenever one of the values in `again` changes.
 */
export type Routine = {
  when(state: State): boolean;
  again?(state: State): unknown[];
  run(tools: Toolkit & StoreAccess): Stop | void;
};

type Subscribable = StoreAccess & { subscribe(listener: () => void): Stop };

export function startRoutine(routine: Routine, store: Subscribable, toolkit: Toolkit): Stop {
  const tools = { ...toolkit, dispatch: store.dispatch, getState: store.getState };
  let seen: unknown[] = [];
  let stop: Stop | void;
  let isSwitching = false;

  function check(): void {
    // A routine may dispatch as it starts or stops. That is looked at once it has finished.
    if (isSwitching) return;
    const isWanted = routine.when(store.getState());
    const values = [isWanted, ...(routine.again?.(store.getState()) ?? [])];
    if (values.every((value, index) => Object.is(value, seen[index]))) return;
    seen = values;
    isSwitching = true;
    stop?.();
    stop = isWanted ? routine.run(tools) : undefined;
    isSwitching = false;
    check();
  }

  const unsubscribe = store.subscribe(check);
  check();
  return () => {
    unsubscribe();
    stop?.();
    stop = undefined;
  };
}
