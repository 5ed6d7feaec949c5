import { screen } from '@testing-library/react-native';
import { EAST, NORTH } from '../dev/scenarios/Driver';
import { control, openApp, parked } from '../test/app';
import { pressAll, startMeter } from '../test/steps';

const inAmerica = {
  prepare: (phone) => (phone.locale = { tag: 'en-US', uses24HourClock: false, units: 'ft' }),
};

describe('onboarding', () => {
  const prompted = ({ location, sensors, camera, notifier }) =>
    [location, sensors, camera, notifier].map((service) => service.permission);

  const firstLaunch = (answer) =>
    openApp({
      onboarded: false,
      prepare: (phone) =>
        prompted(phone).forEach((one) => Object.assign(one, { status: 'unasked', answer })),
    });

  it('shows no prompt until both cards are read', async () => {
    const app = await firstLaunch('granted');

    await app.press('Next');

    expect(prompted(app.phone).map((one) => one.prompts)).toEqual([0, 0, 0, 0]);
  });

  it('then shows each prompt once', async () => {
    const app = await firstLaunch('granted');

    await pressAll(app, 'Next', 'Continue');

    expect(prompted(app.phone).map((one) => one.prompts)).toEqual([1, 1, 1, 1]);
  });

  it('leads into the app when everything is refused', async () => {
    const app = await firstLaunch('blocked');

    await pressAll(app, 'Next', 'Continue');

    expect(screen.getByText('Just parked?')).toBeVisible();
  });

  it('is shown only once', async () => {
    const app = await firstLaunch('granted');
    await pressAll(app, 'Next', 'Continue');

    await app.relaunch();

    expect(control('Save spot')).toBeEnabled();
  });
});

describe('permissions', () => {
  it('link to the system settings', async () => {
    const app = await openApp();

    await pressAll(app, 'Settings', 'Camera, Allowed');

    expect(app.phone.camera.permission.settingsVisits).toBe(1);
  });

  it('refresh on return from there', async () => {
    const app = await openApp();
    await app.press('Settings');

    await app.leaveAndReturn(() => (app.phone.camera.permission.status = 'blocked'));

    expect(control('Camera, Off')).toBeVisible();
  });

  it('are never asked for by a return alone', async () => {
    const app = await openApp({
      prepare: ({ location }) => (location.permission.status = 'denied'),
    });

    await app.leaveAndReturn();

    expect(app.phone.location.permission.prompts).toBe(0);
  });
});

describe('units', () => {
  it("start from the phone's region", async () => {
    const app = await openApp(inAmerica);

    await app.play((driver) => driver.stands(1));

    expect(screen.getByText('±16 ft')).toBeVisible();
  });

  it('apply to guidance', async () => {
    const app = await parked();
    await app.play((driver) => driver.walks(EAST, 60).stands(1));

    await pressAll(app, 'Settings', 'Units, Metres', 'Feet', 'Park', 'Find my car');

    expect(screen.getByText('197 ft')).toBeVisible();
  });

  it('apply outside the app', async () => {
    const app = await parked(inAmerica);

    await app.play((driver) => driver.walks(EAST, 60).stands(1));

    expect(app.phone.output.snapshots.at(-1).away).toMatch(/^200 ft away/);
  });
});

it("writes times in the phone's clock format", async () => {
  const app = await parked(inAmerica);

  await startMeter(app, 60);

  expect(screen.getByText(/^Until 3:00\sPM$/)).toBeVisible();
});

it('keeps a setting across a relaunch', async () => {
  const app = await openApp();
  await pressAll(app, 'Settings', 'Haptics');

  await app.relaunch();

  await app.press('Settings');
  expect(control('Haptics')).not.toBeChecked();
});

describe('height', () => {
  it('sets the length of a step', async () => {
    const app = await parked();
    await pressAll(app, 'Settings', /^Your height/);
    await app.type('Centimetres', '1,50 m');
    await pressAll(app, 'Save', 'Park');

    await app.play((driver) =>
      driver
        .losesSignal()
        .stands(6)
        .walks(NORTH, 100 * 0.75)
        .stands(3),
    );

    expect(screen.getByText(/about 62 m away/)).toBeVisible();
  });

  it('is typed in feet where those are the units', async () => {
    const app = await openApp(inAmerica);
    await pressAll(app, 'Settings', /^Your height/);

    await app.type('Feet', '5');
    await app.type('Inches', '11');
    await app.press('Save');

    expect(control('Your height, 5 ft 11 in')).toBeVisible();
  });

  it('refuses an impossible value by giving the range', async () => {
    const app = await openApp();
    await pressAll(app, 'Settings', /^Your height/);

    await app.type('Centimetres', '17');
    await app.press('Save');

    expect(screen.getByText('Type a height from 91 cm to 249 cm.')).toBeVisible();
  });
});
