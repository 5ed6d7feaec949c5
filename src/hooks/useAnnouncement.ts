import { useEffect } from 'react';
import { useServices } from './useServices';

/** Has a screen reader say the words when they appear or change. */
export function useAnnouncement(words: string | null): void {
  const { display } = useServices();
  useEffect(() => {
    if (words) display.announce(words);
  }, [display, words]);
}
