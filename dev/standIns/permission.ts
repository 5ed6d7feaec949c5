import { canAsk, type LocationAccess } from '@/domain/access';
import type { Permitted } from '@/services/permission';

export type StandInPermission<Status> = Permitted<Status> & {
  /** `answer` is what the driver will say at the next prompt. */
  permission: { status: Status; answer: Status; prompts: number; settingsVisits: number };
};

export function createPermission<Status extends LocationAccess>(
  status: Status,
): StandInPermission<Status> {
  const permission = { status, answer: status, prompts: 0, settingsVisits: 0 };
  return {
    permission,
    permissionStatus: async () => permission.status,
    async requestPermission() {
      if (!canAsk(permission.status)) return;
      permission.prompts += 1;
      permission.status = permission.answer;
    },
    async openSettings() {
      permission.settingsVisits += 1;
    },
  };
}
