import { actionOfLink, type RequestedAction } from '@/domain/links';
import { MINUTE_MS } from '@/domain/time';
import { addPendingLinkListener, takePendingLink } from '../../modules/baycrumb-native';
import type { Watch } from './watch';

/** What the driver asks for from outside the app. Each request is delivered once. */
export type Requests = { watch: Watch<RequestedAction> };

/** Long enough for a slow launch. Any later, a save would pin wherever the driver has walked to. */
const STALE_AFTER_MS = MINUTE_MS;

// React Native's Linking repeats the launch link on every call and misses links that arrive during
// start-up, so native code holds each link until it is taken here.
export const phoneRequests: Requests = {
  watch(listener) {
    const deliver = (): void => {
      const link = takePendingLink();
      if (!link || Date.now() - link.atMs > STALE_AFTER_MS) return;
      const action = actionOfLink(link.url);
      if (action) listener(action);
    };
    const subscription = addPendingLinkListener(deliver);
    deliver();
    return () => subscription.remove();
  },
};
