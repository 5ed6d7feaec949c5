import type { AccessKind } from '@/domain/access';
import type { IconName } from './ui/Icon';

export const ACCESS_ICONS: Record<AccessKind, IconName> = {
  location: 'location-outline',
  motion: 'walk-outline',
  camera: 'camera-outline',
  notifications: 'notifications-outline',
  exactAlarms: 'alarm-outline',
};
