export type Stop = () => void;

/** Calls the listener with each new value until stopped. */
export type Watch<T> = (listener: (value: T) => void) => Stop;

export function stopAll(stops: Stop[]): Stop {
  return () => stops.forEach((stop) => stop());
}
