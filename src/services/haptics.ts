import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

export type Haptics = {
  /** A light click, as of a dial. */
  tick(): Promise<void>;
  /** Strong enough to feel through a pocket. */
  tap(): Promise<void>;
};

const ANDROID_TAP_MS = 90;

export const phoneHaptics: Haptics = {
  tick: () => selectionAsync(),
  async tap() {
    // The library's heaviest impact uses about a quarter of an Android motor's strength.
    if (Platform.OS === 'android') Vibration.vibrate(ANDROID_TAP_MS);
    else await impactAsync(ImpactFeedbackStyle.Heavy);
  },
};
