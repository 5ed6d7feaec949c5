import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '@/App';
import { changeSettings } from '@/store/settings/change';
import { Driver } from '../dev/scenarios/Driver';
import { passTimeUntil, playAt, settle } from '../dev/scenarios/headless';
import { Stage } from '../dev/scenarios/Stage';
import { createViews } from '../dev/standIns/views';
import { createTestPhone } from './fakes';

// The app's time is the stand-in clock's. This holds back the libraries' own animation timers.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });

export const MINUTE_S = 60;
export const HOUR_S = 3600;

const CONTROL = /^(button|tab|radio|switch)$/;

export const control = (name) => screen.getByRole(CONTROL, { name });

/** Does something, then lets the app and its screens catch up. */
export async function after(action) {
  await act(async () => {
    await action();
    await settle();
  });
  await act(settle);
}

/** The whole app on a stand-in phone. `prepare` can change the phone before the first launch. */
export async function openApp({ prepare, onboarded = true, startAt, StreetMap = null } = {}) {
  const phone = await createTestPhone(startAt);
  const views = { ...createViews(phone.photos), StreetMap };
  await prepare?.(phone, views);
  const stage = new Stage(phone, { hasScreens: true });
  const driver = new Driver();
  await settle();
  if (onboarded) await stage.runtime.store.dispatch(changeSettings({ onboarded: true }));

  const app = {
    phone,
    driver,
    renders: 0,
    press: (label) =>
      after(() => fireEvent.press(screen.queryByLabelText(label) ?? control(label))),
    type: (label, text) => after(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    openLink: (url) => after(() => phone.openLink(url)),
    rows: (table) => phone.databaseFile.sql.getAllAsync(`SELECT * FROM ${table}`, []),

    /** Time passes with no sensor saying anything. */
    wait: (seconds) => after(() => passTimeUntil(phone.clock, phone.clock.now() + seconds * 1000)),

    /** Plays what the driver's phone reports while they follow the script. */
    play(script) {
      const startMs = phone.clock.now() - Math.round(driver.seconds * 1000);
      script(driver);
      return after(async () => {
        for (const event of driver.takeEvents()) await playAt(stage, event, startMs);
      });
    },

    async leaveAndReturn(meanwhile) {
      await after(() => phone.foreground.set(false));
      await meanwhile?.();
      await after(() => phone.foreground.set(true));
    },

    async relaunch(whileClosed) {
      screen.unmount();
      stage.runtime.stop();
      await settle();
      await whileClosed?.();
      stage.relaunch();
      await show();
    },
  };

  async function show() {
    render(
      <Profiler id="app" onRender={() => app.renders++}>
        <App runtime={stage.runtime} views={views} />
      </Profiler>,
    );
    await after(settle);
  }

  await show();
  return app;
}

/** The app with a spot just saved on a good fix, its undo window still open. */
export async function justParked(options) {
  const app = await openApp(options);
  await app.play((driver) => driver.stands(4));
  await app.press('Save spot');
  return app;
}

/** The same ten seconds after launch, when the save is final and has its street. */
export async function parked(options) {
  const app = await justParked(options);
  await app.play((driver) => driver.stands(6));
  return app;
}

/** The app at the end of a simulated journey. */
export async function having(journey) {
  const app = await openApp();
  await app.play(journey);
  return app;
}
