import { fireEvent, screen } from '@testing-library/react-native';
import { EAST, WEST } from '../dev/scenarios/Driver';
import { after, control, parked } from '../test/app';
import { pressAll } from '../test/steps';

async function inPocketAt(metres) {
  const app = await parked();
  await app.play((driver) => driver.walks(EAST, metres).stands(1));
  await pressAll(app, 'Find my car', 'Pocket mode');
  return app;
}

async function tapsWhileStanding(app, seconds) {
  const { haptics } = app.phone.output;
  haptics.length = 0;
  await app.play((driver) => driver.stands(seconds));
  return haptics.map((tap) => tap.atMs);
}

it.each([
  [120, 3000],
  [52.5, 1650],
])('taps at %d m every %d ms', async (metres, intervalMs) => {
  const app = await inPocketAt(metres);

  const [first, second] = await tapsWhileStanding(app, 7);

  expect(second - first).toBeCloseTo(intervalMs, 0);
});

it('says not to lock the phone', async () => {
  await inPocketAt(60);

  expect(screen.getByText(/Don’t lock your phone/)).toBeVisible();
});

it('ignores a stray touch', async () => {
  const app = await inPocketAt(60);

  await app.press('Press and hold to leave');

  expect(await tapsWhileStanding(app, 4)).not.toEqual([]);
});

it('stops at a long press', async () => {
  const app = await inPocketAt(60);

  await after(() => fireEvent(control('Press and hold to leave'), 'longPress'));

  expect(await tapsWhileStanding(app, 4)).toEqual([]);
});

it('stops on arrival', async () => {
  const app = await inPocketAt(30);

  await app.play((driver) => driver.walks(WEST, 24));

  expect(await tapsWhileStanding(app, 4)).toEqual([]);
});

it('stops in the background', async () => {
  const app = await inPocketAt(60);

  await after(() => app.phone.foreground.set(false));

  expect(await tapsWhileStanding(app, 4)).toEqual([]);
});

it('cannot start with haptics turned off', async () => {
  const app = await parked();
  await app.play((driver) => driver.walks(EAST, 30));

  await pressAll(app, 'Settings', 'Haptics', 'Park', 'Find my car');

  expect(control('Pocket mode')).toBeDisabled();
  expect(screen.getByText('Turn on Haptics in Settings first')).toBeVisible();
});
