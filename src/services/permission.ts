import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '@/domain/access';

/** What every service that needs the driver's consent has in common. */
export type Permitted<Status = PermissionStatus> = {
  permissionStatus(): Promise<Status>;
  /** Shows the system's prompt, and resolves once it is answered. */
  requestPermission(): Promise<unknown>;
  openSettings(): Promise<void>;
};

export function statusOf({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  if (status === 'undetermined') return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}
