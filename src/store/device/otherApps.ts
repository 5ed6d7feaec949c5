import { attempt, type Attempt } from '../attempt';

export function openUrl(url: string): Attempt {
  return attempt('openFailed', ({ otherApps }) => otherApps.openUrl(url));
}

export function share(message: string): Attempt {
  return attempt('openFailed', ({ otherApps }) => otherApps.share(message));
}
