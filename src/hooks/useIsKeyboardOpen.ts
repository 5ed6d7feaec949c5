import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import type { Stop } from '@/services/watch';

const EVENTS = ['keyboardDidShow', 'keyboardDidHide'] as const;

function watchKeyboard(check: () => void): Stop {
  const subscriptions = EVENTS.map((event) => Keyboard.addListener(event, check));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useIsKeyboardOpen(): boolean {
  return useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
}
