import { screen } from '@testing-library/react-native';
import { after, MINUTE_S, parked } from '../test/app';
import { breakSql } from '../test/fakes';
import { endParking, minutesToReminders, pressAll, replaceSpot, startMeter } from '../test/steps';

async function withAnHour(prepare) {
  const app = await parked({ prepare });
  await startMeter(app, 60);
  return app;
}

const cancelTimer = (app) => pressAll(app, 'Wind meter', 'Cancel timer', 'Yes, cancel it');

it('sets only the final reminder for five minutes', async () => {
  const app = await parked();

  await startMeter(app, 5);

  expect(minutesToReminders(app)).toEqual([5]);
});

it('fits a default lead that is too long', async () => {
  const app = await parked();
  await pressAll(app, 'Settings', /^Default reminder/, '1 h before', 'Park');

  await startMeter(app, 30);

  expect(minutesToReminders(app)).toEqual([15, 25, 30]);
});

it('says in each reminder how long is left', async () => {
  const app = await withAnHour();

  expect(app.phone.notifier.pending()).toMatchObject([
    { title: '15 min left on the meter', body: 'It runs out at 15:00. Tap to find your car.' },
    { title: '5 min left on the meter' },
    { title: 'The meter has run out' },
  ]);
});

it.each([
  ['the timer is cancelled', cancelTimer],
  ['parking ends', endParking],
  ['the spot is replaced', replaceSpot],
])('clears delivered reminders too when %s', async (_, finish) => {
  const app = await parked();
  await startMeter(app, 6);
  await app.wait(2 * MINUTE_S);
  expect(app.phone.notifier.delivered()).toHaveLength(1);

  await finish(app);

  expect(await app.phone.notifier.ids()).toEqual([]);
});

it('leaves the final reminder showing when the app is open at expiry', async () => {
  const app = await parked();
  await startMeter(app, 1);

  await app.wait(MINUTE_S + 5);

  expect(app.phone.notifier.delivered()).toHaveLength(1);
});

it("leaves the app's other notifications alone", async () => {
  const app = await withAnHour(({ notifier }) =>
    notifier.schedule('live-status', Infinity, '', ''),
  );

  await cancelTimer(app);

  expect(await app.phone.notifier.ids()).toEqual(['live-status']);
});

it('brings the future reminders back when a replacement is undone', async () => {
  const app = await withAnHour();
  await app.leaveAndReturn(() => app.wait(50 * MINUTE_S));
  await replaceSpot(app);

  await app.press('Undo');

  expect(screen.getByText('10:00')).toBeVisible();
  expect(minutesToReminders(app)).toEqual([5, 10]);
});

it('schedules nothing for a timer that could not be stored', async () => {
  const app = await withAnHour((phone) => breakSql(phone, /INSERT INTO meter_timers/));

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(minutesToReminders(app)).toEqual([]);
});

describe('after a launch or a return', () => {
  it('are not doubled', async () => {
    const app = await withAnHour();

    await app.leaveAndReturn();
    await app.relaunch();

    expect(minutesToReminders(app)).toEqual([45, 55, 60]);
  });

  it('are right when Extend was killed between cancelling and scheduling', async () => {
    const app = await withAnHour();
    const { schedule } = app.phone.notifier;
    app.phone.notifier.schedule = () => new Promise(() => {});
    await pressAll(app, 'Wind meter', '30 min', 'Extend');
    expect(minutesToReminders(app)).toEqual([]);

    await app.relaunch(() => (app.phone.notifier.schedule = schedule));

    expect(minutesToReminders(app)).toEqual([75, 85, 90]);
  });
});

describe('a tap on a reminder', () => {
  it('opens Find my car', async () => {
    const app = await withAnHour();

    await after(app.phone.notifier.tap);

    expect(screen.getByRole('heading', { name: 'Find my car' })).toBeVisible();
  });

  it('opens Find my car from a cold start', async () => {
    const app = await withAnHour();

    await app.relaunch(app.phone.notifier.tap);

    expect(screen.getByRole('heading', { name: 'Find my car' })).toBeVisible();
  });
});

describe('with notifications denied', () => {
  const denied = ({ notifier }) => (notifier.permission.status = 'blocked');

  it('still counts down, under a warning', async () => {
    await withAnHour(denied);

    expect(screen.getByText('1:00:00')).toBeVisible();
    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it('links to settings', async () => {
    const app = await withAnHour(denied);

    await app.press('Open settings');

    expect(app.phone.notifier.permission.settingsVisits).toBe(1);
  });

  it('schedules once they are allowed', async () => {
    const app = await withAnHour(denied);

    await app.leaveAndReturn(() => (app.phone.notifier.permission.status = 'granted'));

    expect(minutesToReminders(app)).toEqual([45, 55, 60]);
  });
});

describe('when one reminder fails', () => {
  function failingFirst({ notifier }) {
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Too many alarms'));
  }

  it('still sets the others', async () => {
    const app = await withAnHour(failingFirst);

    expect(minutesToReminders(app)).toEqual([55, 60]);
  });

  it('tells the driver', async () => {
    await withAnHour(failingFirst);

    expect(screen.getByText('A reminder could not be set')).toBeVisible();
  });

  it('can be tried again', async () => {
    const app = await withAnHour(failingFirst);

    await app.press('Try again');

    expect(minutesToReminders(app)).toEqual([45, 55, 60]);
  });
});

describe('without exact alarms', () => {
  const inexact = ({ exactAlarms }) => (exactAlarms.permission.status = 'blocked');

  it('asks for them when the first timer starts', async () => {
    const app = await withAnHour(inexact);

    await app.press('Allow in settings');

    expect(app.phone.exactAlarms.permission.settingsVisits).toBe(1);
  });

  it('only warns on later timers', async () => {
    const app = await withAnHour(inexact);

    await pressAll(app, 'Not now', 'Wind meter', 'Extend');

    expect(screen.queryByText('Get reminders on time?')).toBeNull();
    expect(screen.getByText('Reminders may be late')).toBeVisible();
  });

  it('schedules every reminder again on returning from the grant', async () => {
    const app = await withAnHour(inexact);
    await after(() => app.phone.foreground.set(false));
    app.phone.exactAlarms.permission.status = 'granted';
    const schedule = jest.spyOn(app.phone.notifier, 'schedule');

    await after(() => app.phone.foreground.set(true));

    expect(new Set(schedule.mock.calls.map(([id]) => id)).size).toBe(3);
  });
});
