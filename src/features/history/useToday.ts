import { startOfDayMs } from '@/domain/time';
import { useClock } from '@/hooks/useClock';

/** Changes at midnight, when "Today" must become "Yesterday". */
export function useToday(): number {
  return useClock(startOfDayMs);
}
