import { createLiveActivity, createWidget, type LiveActivity } from 'expo-widgets';
import { AppState } from 'react-native';
import type { Snapshot } from '@/domain/snapshot';
import { MINUTE_MS } from '@/domain/time';
import LiveStatus from '@/widgets/LiveStatus';
import ParkingWidget from '@/widgets/ParkingWidget';
import {
  comingExpiry,
  liveStatusProps,
  widgetTimeline,
  type LiveStatusProps,
} from '@/widgets/props';
import { storeSnapshot } from '../../modules/baycrumb-native';
import { updateEach, type Surfaces } from './surfaces';

/** iOS ends an activity 8 hours after its start, so an open app swaps an old one for a new one. */
const RENEW_AFTER_MS = 5 * MINUTE_MS;

/** What expo-widgets throws when the driver has turned Live Activities off. */
const TURNED_OFF_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

/** What it throws for an activity that has already left the screen. */
const GONE_CODE = 'ERR_LIVE_ACTIVITY_NOT_FOUND';

const widget = createWidget('ParkingWidget', ParkingWidget);
const liveStatus = createLiveActivity('LiveStatus', LiveStatus);

/** iOS does not say when an activity began, so one left by an earlier launch counts as old. */
let renewAtMs = 0;
let lastStarted: LiveActivity<LiveStatusProps> | null = null;

export const phoneSurfaces: Surfaces = {
  publish(snapshot) {
    const nowMs = Date.now();
    return updateEach([
      () => widget.updateTimeline(widgetTimeline(snapshot, nowMs)),
      () => storeSnapshot(JSON.stringify(snapshot)),
      () => showLiveStatus(snapshot, nowMs).catch(ignoring(TURNED_OFF_CODE)),
    ]);
  },
};

async function showLiveStatus(snapshot: Snapshot, nowMs: number): Promise<void> {
  const running = liveStatus.getInstances();
  // One that iOS has ended is no longer listed, yet stays on the lock screen for up to 4 hours.
  const showing = running.length === 0 && lastStarted ? [lastStarted] : running;
  if (!snapshot.parked) return endAll(showing);

  const props = liveStatusProps(snapshot, nowMs);
  const staleDate = comingExpiry(snapshot, nowMs);
  await Promise.all(running.map((activity) => activity.update(props, staleDate)));

  const isFresh = running.length > 0 && nowMs < renewAtMs;
  // Only an app in the foreground may start one.
  if (isFresh || AppState.currentState === 'background') return;
  lastStarted = liveStatus.start(props, snapshot.actionLink, staleDate);
  renewAtMs = nowMs + RENEW_AFTER_MS;
  await endAll(showing);
}

async function endAll(activities: LiveActivity<LiveStatusProps>[]): Promise<void> {
  await Promise.all(
    activities.map((activity) => activity.end('immediate').catch(ignoring(GONE_CODE))),
  );
}

function ignoring(code: string): (error: { code?: string }) => void {
  return (error) => {
    if (error.code !== code) throw error;
  };
}
