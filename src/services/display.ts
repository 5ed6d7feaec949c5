import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';
import type { Stop } from './watch';

export type Display = {
  keepAwake(): Stop;
  /** Spoken only while a screen reader is on. */
  announce(words: string): void;
};

const TAG = 'baycrumb';

/** Android rejects while the app has no activity, when there is no screen to keep on anyway. */
function ignore(): void {}

export const phoneDisplay: Display = {
  keepAwake() {
    activateKeepAwakeAsync(TAG).catch(ignore);
    return () => void deactivateKeepAwake(TAG).catch(ignore);
  },
  announce: (words) => AccessibilityInfo.announceForAccessibility(words),
};
