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

const widget = createWidget('ParkingWidget', ParkingWidget);
const liveStatus = createLiveActivity('LiveStatus', LiveStatus);

/** iOS does not say when an activity began, so one left by an earlier launch counts as old. */
let renewAtMs = 0;

export const phoneSurfaces: Surfaces = {
  publish(snapshot) {
    const nowMs = Date.now();
    return updateEach([
      () => widget.updateTimeline(widgetTimeline(snapshot, nowMs)),
      () => storeSnapshot(JSON.stringify(snapshot)),
      () => showLiveStatus(snapshot, nowMs).catch(ignoreTurnedOff),
    ]);
  },
};

async function showLiveStatus(snapshot: Snapshot, nowMs: number): Promise<void> {
  const showing = liveStatus.getInstances();
  if (!snapshot.parked) return endAll(showing);

  const props = liveStatusProps(snapshot, nowMs);
  const staleDate = comingExpiry(snapshot, nowMs);
  await Promise.all(showing.map((activity) => activity.update(props, staleDate)));

  const isFresh = showing.length > 0 && nowMs < renewAtMs;
  // Only an app in the foreground may start one.
  if (isFresh || AppState.currentState === 'background') return;
  liveStatus.start(props, snapshot.actionLink, staleDate);
  renewAtMs = nowMs + RENEW_AFTER_MS;
  await endAll(showing);
}

async function endAll(activities: LiveActivity<LiveStatusProps>[]): Promise<void> {
  await Promise.all(activities.map((activity) => activity.end('immediate')));
}

function ignoreTurnedOff(error: { code?: string }): void {
  if (error.code !== TURNED_OFF_CODE) throw error;
}
