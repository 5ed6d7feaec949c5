import { AppState } from 'react-native';
import { phoneLifecycle } from '../lifecycle';

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('takes %s as being in the foreground: %s', (state, isForeground) => {
  const listener = jest.fn();
  phoneLifecycle.watchForeground(listener);

  AppState.addEventListener.mock.lastCall[1](state);

  expect(listener).toHaveBeenLastCalledWith(isForeground);
});
