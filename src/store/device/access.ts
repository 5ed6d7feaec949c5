import { canAsk, type AccessKind } from '@/domain/access';
import { attempt, type Attempt } from '../attempt';
import type { Thunk } from '../thunk';
import { accessRead, hardwareRead } from './slice';

const SERVICE_FOR = {
  location: 'location',
  motion: 'sensors',
  camera: 'camera',
  notifications: 'notifier',
  exactAlarms: 'exactAlarms',
} as const;

/** Only reads. Asking on a return would loop, as Android's prompt itself causes one. */
export function readAccess(kind: AccessKind): Attempt {
  return attempt(null, async (tools) =>
    tools.dispatch(accessRead({ [kind]: await tools[SERVICE_FOR[kind]].permissionStatus() })),
  );
}

export function readAllAccess(): Thunk<Promise<unknown>> {
  const kinds = Object.keys(SERVICE_FOR) as AccessKind[];
  return (dispatch) => Promise.all(kinds.map((kind) => dispatch(readAccess(kind))));
}

export function readHardware(): Attempt {
  return attempt(null, async ({ dispatch, sensors }) =>
    dispatch(hardwareRead(await sensors.hardware())),
  );
}

export function askFor(kind: AccessKind): Attempt {
  return attempt(null, async (tools) => {
    await tools[SERVICE_FOR[kind]].requestPermission();
    await tools.dispatch(readAccess(kind));
  });
}

export function openSettingsFor(kind: AccessKind): Attempt {
  return attempt('openFailed', (tools) => tools[SERVICE_FOR[kind]].openSettings());
}

/** The system's prompt while it can still be shown, and its settings after that. */
export function seekAccess(kind: AccessKind): Attempt {
  return (dispatch, getState) =>
    dispatch(canAsk(getState().device.access[kind]) ? askFor(kind) : openSettingsFor(kind));
}
