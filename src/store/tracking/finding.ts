import type { Thunk } from '../thunk';
import { findingChanged, shortcutChosen } from './slice';

/** The way back is not recorded, so the trail has a gap from here. */
export function startFinding(): Thunk {
  return (dispatch, _, { analytics, tracker }) => {
    dispatch(findingChanged(true));
    tracker.openGap();
    tracker.publish();
    analytics.track('find_opened', {});
  };
}

export function stopFinding(): Thunk {
  return (dispatch, _, { tracker }) => {
    dispatch(findingChanged(false));
    tracker.publish();
  };
}

export function goStraight(isStraight: boolean): Thunk {
  return (dispatch, _, { tracker }) => {
    dispatch(shortcutChosen(isStraight));
    tracker.publish();
  };
}
