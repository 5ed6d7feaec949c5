import { PROMPTED_KINDS } from '@/domain/access';
import type { Settings } from '@/domain/settings';
import { putSettings } from '@/services/database/settings';
import { withDatabase, type Attempt } from '../attempt';
import { askFor } from '../device/access';
import { settingsChanged } from './slice';

export function changeSettings(change: Partial<Settings>): Attempt {
  return withDatabase('changeFailed', async (sql, { dispatch, getState }) => {
    const settings = { ...getState().settings, ...change };
    await putSettings(sql, settings);
    dispatch(settingsChanged(settings));
  });
}

/** Shows the system's prompts one after another, and goes on whatever the answers are. */
export function finishOnboarding(): Attempt {
  return async (dispatch) => {
    for (const kind of PROMPTED_KINDS) await dispatch(askFor(kind));
    return dispatch(changeSettings({ onboarded: true }));
  };
}
