import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { startFinding, stopFinding } from '@/store/tracking/finding';

/** Pauses recording for as long as the screen is open, and keeps it awake while it is in front. */
export function useFinding(): void {
  const dispatch = useAppDispatch();
  const { display } = useServices();

  useEffect(() => {
    dispatch(startFinding());
    return () => dispatch(stopFinding());
  }, [dispatch]);

  useFocusEffect(useCallback(() => display.keepAwake(), [display]));
}
