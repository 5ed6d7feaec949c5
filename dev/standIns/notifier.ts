import type { PermissionStatus } from '@/domain/access';
import type { Clock } from '@/services/clock';
import type { Notifier } from '@/services/notifier';
import { createMailbox } from './emitter';
import { createPermission, type StandInPermission } from './permission';

export type Notification = { id: string; fireAtMs: number; title: string; body: string };

export type StandInNotifier = Notifier &
  StandInPermission<PermissionStatus> & {
    /** Both earliest first. One moves from pending to delivered as the clock passes its time. */
    pending(): Notification[];
    delivered(): Notification[];
    tap(): void;
  };

export function createNotifier(clock: Clock): StandInNotifier {
  const permitted = createPermission<PermissionStatus>('granted');
  const notifications = new Map<string, Notification>();
  const taps = createMailbox<void>();
  const inOrder = (): Notification[] =>
    [...notifications.values()].sort((a, b) => a.fireAtMs - b.fireAtMs);

  return {
    ...permitted,
    async schedule(id, fireAtMs, title, body) {
      if (permitted.permission.status !== 'granted' || fireAtMs <= clock.now()) return null;
      notifications.set(id, { id, fireAtMs, title, body });
      return id;
    },
    cancel: async (ids) => ids.forEach((id) => notifications.delete(id)),
    ids: async () => [...notifications.keys()],
    watchTaps: taps.watch,
    pending: () => inOrder().filter(({ fireAtMs }) => fireAtMs > clock.now()),
    delivered: () => inOrder().filter(({ fireAtMs }) => fireAtMs <= clock.now()),
    tap: () => taps.send(),
  };
}
