/** `denied` can still be asked for again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = 'granted' | 'unasked' | 'denied' | 'blocked';

export type LocationAccess = PermissionStatus | 'approximate' | 'off';

export type Access = {
  location: LocationAccess;
  motion: PermissionStatus;
  camera: PermissionStatus;
  notifications: PermissionStatus;
  exactAlarms: PermissionStatus;
};

export type AccessKind = keyof Access;

/** The ones that the system has a prompt for, in the order they are asked. */
export const PROMPTED_KINDS: AccessKind[] = ['location', 'motion', 'camera', 'notifications'];

/** The sensors that this phone was built with. */
export type Hardware = { pedometer: boolean; compass: boolean; barometer: boolean };

export function canLocate(location: LocationAccess): boolean {
  return location === 'granted' || location === 'approximate';
}

export function canAsk(status: LocationAccess): boolean {
  return status === 'unasked' || status === 'denied';
}
