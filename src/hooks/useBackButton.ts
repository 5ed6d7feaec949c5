import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button for as long as there is a handler. */
export function useBackButton(handler: (() => void) | null): void {
  const goBack = useEffectEvent(() => handler?.());
  const isWanted = handler !== null && Platform.OS === 'android';
  useEffect(() => {
    if (!isWanted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isWanted]);
}
