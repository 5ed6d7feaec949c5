import type { Hardware, LocationAccess, PermissionStatus } from '@/domain/access';
import type { Fix } from '@/domain/position/fix';
import type { Motion } from '@/domain/position/heading';
import type { Location } from '@/services/location';
import type { Sensors } from '@/services/sensors';
import { createEmitter, createSetting, type Emitter, type Setting } from './emitter';
import { createPermission, type StandInPermission } from './permission';

export type StandInLocation = Location &
  StandInPermission<LocationAccess> & { fixes: Emitter<Fix>; declination: Setting<number> };

export type StandInSensors = Sensors &
  StandInPermission<PermissionStatus> & {
    fitted: Hardware;
    motion: Emitter<Motion>;
    steps: Emitter<number>;
    pressure: Emitter<number>;
  };

export function createLocation(): StandInLocation {
  const fixes = createEmitter<Fix>();
  const declination = createSetting(0);
  return {
    ...createPermission<LocationAccess>('granted'),
    fixes,
    declination,
    watchFixes: fixes.watch,
    watchDeclination: declination.watch,
  };
}

export function createSensors(): StandInSensors {
  const fitted = { pedometer: true, compass: true, barometer: true };
  const motion = createEmitter<Motion>();
  const steps = createEmitter<number>();
  const pressure = createEmitter<number>();
  return {
    ...createPermission<PermissionStatus>('granted'),
    fitted,
    motion,
    steps,
    pressure,
    hardware: async () => ({ ...fitted }),
    watchMotion: (listener) => motion.watch((reading) => fitted.compass && listener(reading)),
    watchSteps: steps.watch,
    watchPressure: pressure.watch,
  };
}
