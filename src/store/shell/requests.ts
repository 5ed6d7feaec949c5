import { ageMs, UNDO_WINDOW_MS } from '@/domain/spot';
import { readAccess } from '../device/access';
import { selectCanLocate } from '../device/selectors';
import { exactAlarmsAsked } from '../meter/slice';
import { saveSpot } from '../parking/save';
import { replaceAsked } from '../parking/slice';
import type { Thunk } from '../thunk';
import { destinationChanged, noticeChanged, requestChanged } from './slice';

/** Does what a link, widget, control, voice command or reminder asked for. */
export function answerRequest(): Thunk {
  return (dispatch, getState) => {
    const action = getState().shell.request;
    dispatch(requestChanged(null));
    dispatch(replaceAsked(false));
    dispatch(exactAlarmsAsked(false));
    // Onboarding is already on screen, and a save kept until after it would pin the wrong place.
    if (!getState().settings.onboarded) return;
    if (action === 'find') dispatch(answerFind());
    if (action === 'save') void dispatch(answerSave());
  };
}

function answerFind(): Thunk {
  return (dispatch, getState) => {
    const isParked = getState().parking.spot !== null;
    dispatch(destinationChanged(isParked ? 'Find' : 'Park'));
    if (!isParked) dispatch(noticeChanged('nothingToFind'));
  };
}

function answerSave(): Thunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    dispatch(destinationChanged('Park'));
    await dispatch(readAccess('location'));
    if (!selectCanLocate(getState())) return;

    const { spot } = getState().parking;
    if (!spot) await dispatch(saveSpot());
    // A spot younger than that came from this same request, delivered twice.
    else if (ageMs(spot, clock.now()) >= UNDO_WINDOW_MS) dispatch(replaceAsked(true));
  };
}
