import type { CrashReport, UsageEvent } from '@/domain/analytics';

export type AnalyticsSink = {
  sendUsage(event: UsageEvent): void;
  sendCrash(report: CrashReport): void;
};

/** No vendor is chosen, so nothing is posted. Connecting one changes the privacy text too. */
export const silentSink: AnalyticsSink = {
  sendUsage: () => undefined,
  sendCrash: () => undefined,
};
