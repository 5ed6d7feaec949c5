import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { after, control, MINUTE_S, parked } from '../test/app';
import { doubleTap, minutesToReminders, pressAll, startMeter, typeLength } from '../test/steps';

async function onTheSheet(options) {
  const app = await parked(options);
  await app.press('Wind meter');
  return app;
}

const boxes = () =>
  ['Hours', 'Minutes', 'Ends at'].map((label) => screen.getByLabelText(label).props.value);

/** Drags a finger through these angles, clockwise from twelve o'clock. */
function dragDial(...anglesDeg) {
  const [first, ...rest] = anglesDeg.map((degrees) => ({
    x: 140 + 120 * Math.sin((degrees * Math.PI) / 180),
    y: 140 - 120 * Math.cos((degrees * Math.PI) / 180),
  }));
  const events = [{ ...first, state: State.BEGAN }, { ...first, state: State.ACTIVE }, ...rest];
  return after(() => fireGestureHandler(getByGestureTestId('dial'), events));
}

describe('the dial', () => {
  it("winds on past twelve o'clock without a jump", async () => {
    await onTheSheet();

    await dragDial(90, 180, 270, 350, 45);

    expect(boxes()).toEqual(['4', '30', '18:30']);
  });

  it('ticks once for each step', async () => {
    const app = await onTheSheet();

    await dragDial(90, 92, 97, 99, 105);

    expect(app.phone.output.haptics.map(({ kind }) => kind)).toEqual(['tick', 'tick']);
  });

  it('is silent with haptics turned off', async () => {
    const app = await parked();
    await pressAll(app, 'Settings', 'Haptics', 'Park', 'Wind meter');

    await dragDial(90, 180);

    expect(app.phone.output.haptics).toEqual([]);
  });

  it('can be adjusted by a screen reader', async () => {
    await onTheSheet();
    const increment = { nativeEvent: { actionName: 'increment' } };

    await after(() => fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', increment));

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '1 h 5 min, Runs out at 15:05',
    });
  });
});

describe('the inputs', () => {
  it('follow a preset', async () => {
    const app = await onTheSheet();

    await app.press('3 h');

    expect(boxes()).toEqual(['3', '00', '17:00']);
  });

  it('follow a typed end time', async () => {
    const app = await onTheSheet();

    await app.type('Ends at', '1600');

    expect(boxes()).toEqual(['2', '00', '1600']);
    expect(screen.getByLabelText('2 h')).toBeChecked();
  });

  it('read 90 minutes as an hour and a half', async () => {
    const app = await parked();

    await typeLength(app, 90);

    expect(screen.getByText('1 h 30 min')).toBeVisible();
  });

  it('show the reminder times before Start', async () => {
    await onTheSheet();

    expect(screen.getByText('Reminders at 14:45, 14:55 and 15:00.')).toBeVisible();
  });

  it.each([
    ['0', 'Set at least 1 minute.'],
    ['ten', 'Use whole numbers for the hours and minutes.'],
    ['1441', 'The longest timer is 24 hours.'],
  ])('refuse %s minutes by naming the problem', async (typed, problem) => {
    const app = await parked();

    await typeLength(app, typed);

    expect(screen.getByText(problem)).toBeVisible();
    expect(control('Start')).toBeDisabled();
  });

  it('disable the leads that do not fit', async () => {
    const app = await onTheSheet();

    await app.press('30 min');

    expect(control('15 min before')).toBeEnabled();
    expect(control('30 min before')).toBeDisabled();
  });
});

describe('Ends at', () => {
  it('rolls past midnight to the first second of that minute', async () => {
    const app = await onTheSheet({ startAt: '2027-01-07T23:40:40Z' });

    await app.type('Ends at', '00:25');
    await app.press('Start');

    expect(await app.rows('meter_timers')).toMatchObject([
      { expiresAt: '2027-01-08T00:25:00.000Z' },
    ]);
  });

  it('does not slip to tomorrow when its time passes before Start', async () => {
    const app = await onTheSheet();
    await app.type('Ends at', '14:01');

    await app.wait(MINUTE_S);

    expect(screen.getByText('That time has just passed.')).toBeVisible();
  });

  it('is filled in a form that it can read back, in any language', async () => {
    await onTheSheet({
      prepare: (phone) => (phone.locale = { tag: 'ja-JP', uses24HourClock: false, units: 'm' }),
    });

    expect(screen.getByLabelText('Ends at')).toHaveDisplayValue(/^3:00\sPM$/);
  });

  it('will not extend to before the current expiry', async () => {
    const app = await parked();
    await startMeter(app, 60);
    await app.press('Wind meter');

    await app.type('Ends at', '14:30');

    expect(control('Extend')).toBeDisabled();
  });
});

describe('Extend', () => {
  it('adds to the time left only once on a double tap', async () => {
    const app = await parked();
    await startMeter(app, 60);
    await pressAll(app, 'Wind meter', '30 min');

    await doubleTap('Extend');

    expect(minutesToReminders(app)).toEqual([75, 85, 90]);
  });

  it('counts from now once the timer has run out', async () => {
    const app = await parked();
    await startMeter(app, 30);
    await app.leaveAndReturn(() => app.wait(70 * MINUTE_S));

    await pressAll(app, 'Wind meter', '30 min', 'Extend');

    expect(screen.getByText('30:00')).toBeVisible();
  });

  it('says when it is capped at 24 hours', async () => {
    const app = await parked();
    await startMeter(app, 23 * 60);

    await pressAll(app, 'Wind meter', '4 h');

    expect(screen.getByText('Capped at 24 h from now.')).toBeVisible();
  });

  it('leaves at most 24 hours', async () => {
    const app = await parked();
    await startMeter(app, 23 * 60);

    await pressAll(app, 'Wind meter', '4 h', 'Extend');

    expect(screen.getByText('24:00:00')).toBeVisible();
  });
});
