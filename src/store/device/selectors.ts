import { canLocate } from '@/domain/access';
import type { State } from '../state';

export function selectCanLocate({ device }: State): boolean {
  return canLocate(device.access.location);
}

/** Following steps takes both a count and a direction. */
export function selectHasStepSensors({ device: { hardware } }: State): boolean {
  return hardware.pedometer && hardware.compass;
}
