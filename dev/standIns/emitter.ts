import type { Watch } from '@/services/watch';

export type Emitter<T> = { watch: Watch<T>; emit(value: T): void; isWatched(): boolean };

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    watch(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    isWatched: () => listeners.size > 0,
  };
}

export type Setting<T> = { value: T; watch: Watch<T>; set(value: T): void };

/** A value that each new listener is told at once. */
export function createSetting<T>(initial: T): Setting<T> {
  const changes = createEmitter<T>();
  const setting: Setting<T> = {
    value: initial,
    watch(listener) {
      listener(setting.value);
      return changes.watch(listener);
    },
    set(value) {
      setting.value = value;
      changes.emit(value);
    },
  };
  return setting;
}

/** Keeps what arrives while the app is closed, as the system does for the tap that starts it. */
export function createMailbox<T>(): { watch: Watch<T>; send(value: T): void } {
  const deliveries = createEmitter<T>();
  const waiting: T[] = [];
  return {
    watch(listener) {
      waiting.splice(0).forEach((value) => listener(value));
      return deliveries.watch(listener);
    },
    send: (value) => (deliveries.isWatched() ? deliveries.emit(value) : void waiting.push(value)),
  };
}
