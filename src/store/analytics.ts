import { crashReportOf, type UsageEvents } from '@/domain/analytics';
import type { AnalyticsSink } from '@/services/analyticsSink';

export type Analytics = {
  track<Name extends keyof UsageEvents>(name: Name, props: UsageEvents[Name]): void;
  recordError(error: unknown): void;
};

export function createAnalytics(sink: AnalyticsSink, isOptedOut: () => boolean): Analytics {
  return {
    track(name, props) {
      if (!isOptedOut()) sink.sendUsage({ name, props });
    },
    recordError(error) {
      if (!isOptedOut()) sink.sendCrash(crashReportOf(error));
    },
  };
}
