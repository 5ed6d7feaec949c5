import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import { EAST, NORTH, SOUTH, WEST } from '../dev/scenarios/Driver';
import { after, control, openApp, parked } from '../test/app';
import { addDetails, takePhoto } from '../test/steps';

async function findingFrom(walkAway, options) {
  const app = await parked(options);
  await app.play((driver) => walkAway(driver).stands(1));
  await app.press('Find my car');
  return app;
}

const east = (metres) => (driver) => driver.walks(EAST, metres);
const roundTheBlock = (driver) => driver.walks(NORTH, 90).walks(EAST, 45).walks(SOUTH, 90);

async function arrowDeg() {
  await after(() => jest.advanceTimersByTime(500));
  return parseFloat(getAnimatedStyle(screen.getByTestId('arrow')).transform[0].rotate);
}

it('shows the distance left with its steps to the nearest ten', async () => {
  await findingFrom(east(93));

  expect(screen.getByText('93 m')).toBeVisible();
  expect(screen.getByText('≈120')).toBeVisible();
});

it('says which way to go from where the phone points', async () => {
  const app = await findingFrom(east(60));

  await app.play((driver) => driver.faces(NORTH).stands(1));

  expect(screen.getByText('To your left')).toBeVisible();
});

it('turns the arrow with the phone', async () => {
  const app = await findingFrom((driver) => driver.walks(EAST, 60).faces(WEST));

  await app.play((driver) => driver.faces(NORTH).stands(1));

  expect(await arrowDeg()).toBeCloseTo(-90, 0);
});

it('turns the arrow the short way round', async () => {
  const app = await findingFrom((driver) => driver.walks(EAST, 60).faces(100));

  await app.play((driver) => driver.faces(80).stands(1));

  expect(await arrowDeg()).toBeCloseTo(190, 0);
});

it('gives the straight line as the distance away on Park', async () => {
  const app = await findingFrom(roundTheBlock);

  await app.press('Back');

  expect(screen.getByText(/ · 45 m away/)).toBeVisible();
});

it('offers a much shorter straight line as a shortcut', async () => {
  await findingFrom(roundTheBlock);

  expect(screen.getByText('Only 45 m in a straight line')).toBeVisible();
});

it('guides along the shortcut once it is taken', async () => {
  const app = await findingFrom(roundTheBlock);

  await app.press('Take the shortcut');

  expect(screen.getByText('45 m')).toBeVisible();
  expect(screen.getByText('To your right')).toBeVisible();
});

it('shows what to look for when the car is nearby', async () => {
  const app = await parked();
  await addDetails(app, { note: 'Near lifts', bay: 'B14' });
  await takePhoto(app);
  await app.play((driver) => driver.walks(EAST, 18).stands(1));

  await app.press('Find my car');

  for (const text of ['Your car is nearby', 'Bay B14', 'Near lifts']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(control('View photo')).toBeVisible();
});

it('keeps the question open when a fix jumps out of arrival', async () => {
  const app = await findingFrom(east(9));
  await app.press('End parking');

  await app.play((driver) => driver.walks(EAST, 6));

  expect(screen.getByText('End parking?')).toBeVisible();
});

it("opens walking directions in the platform's maps app", async () => {
  const app = await findingFrom(east(30));

  await app.press('Open in Maps');

  expect(app.phone.output.openedUrls).toEqual([
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=50.370000,-4.140000&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=50.370000,-4.140000&travelmode=walking',
    }),
  ]);
});

it('says so when no maps app opens', async () => {
  const app = await findingFrom(east(30));
  app.phone.otherApps.openUrl = () => Promise.reject(new Error('No handler'));

  await app.press('Open in Maps');

  expect(screen.getByText('That could not be opened on this phone.')).toBeVisible();
});

it('offers no maps link for a spot with no position', async () => {
  const app = await openApp();
  await app.press('Save spot');

  await app.press('Find my car');

  expect(screen.queryByText('Open in Maps')).toBeNull();
});

it('keeps the screen awake only while it is open', async () => {
  const app = await findingFrom(east(30));
  expect(app.phone.output.isKeptAwake).toBe(true);

  await app.press('Back');

  expect(app.phone.output.isKeptAwake).toBe(false);
});

it('keeps the distance on a phone with no compass', async () => {
  await findingFrom(east(60), { prepare: ({ sensors }) => (sensors.fitted.compass = false) });

  for (const text of ['This phone has no compass', '60 m', 'Head west']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.queryByTestId('arrow')).toBeNull();
});

describe('a screen reader', () => {
  it('hears the way every fifteen seconds', async () => {
    const app = await findingFrom((driver) => driver.walks(EAST, 60).faces(WEST));
    app.phone.output.announcements.length = 0;

    await app.play((driver) => driver.stands(30));

    expect(app.phone.output.announcements).toEqual(Array(2).fill('60 m. Straight ahead.'));
  });

  it('hears the arrival once', async () => {
    const app = await findingFrom(east(18));
    app.phone.output.announcements.length = 0;

    await app.play((driver) => driver.walks(WEST, 15).stands(30));

    expect(app.phone.output.announcements).toEqual(['You have arrived']);
  });
});
