import { stopAll } from '@/services/watch';
import type { Routine } from '../routine';
import { answerRequest } from './requests';
import { selectIsInUse } from './selectors';
import { requestChanged } from './slice';

export const shellRoutines: Routine[] = [
  {
    when: () => true,
    run: ({ dispatch, notifier, requests }) =>
      stopAll([
        requests.watch((action) => dispatch(requestChanged(action))),
        notifier.watchTaps(() => dispatch(requestChanged('find'))),
      ]),
  },
  {
    // A link can arrive just before the app is back, while the position known is still an old one.
    when: (state) => selectIsInUse(state) && state.shell.request !== null,
    run: ({ dispatch }) => dispatch(answerRequest()),
  },
];
