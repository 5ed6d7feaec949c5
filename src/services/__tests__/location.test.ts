import * as ExpoLocation from 'expo-location';
import { Platform } from 'react-native';
import { phoneGeocoder } from '../geocoder';
import { phoneLocation } from '../location';

jest.mock('expo-location');
jest.useFakeTimers({ now: 1_000_000 });

const COORDS = { latitude: 50, longitude: -4, accuracy: 5, speed: 1.2 };

/** Starts one of the adapter's watches, and gives the library's end of it. */
async function watching(watch, libraryWatch) {
  const watcher = { values: [], starts: 0, remove: jest.fn() };
  libraryWatch.mockImplementation(async (...args) => {
    [watcher.send, watcher.fail] = args.slice(-2);
    watcher.starts += 1;
    return { remove: watcher.remove };
  });
  watcher.stop = watch((value) => watcher.values.push(value));
  return watcher;
}

const watchingFixes = () => watching(phoneLocation.watchFixes, ExpoLocation.watchPositionAsync);

describe('fixes', () => {
  it('are asked for with no distance filter', async () => {
    await watchingFixes();

    expect(ExpoLocation.watchPositionAsync.mock.lastCall[0]).toMatchObject({ distanceInterval: 0 });
  });

  it('keep the age of a cached first one', async () => {
    const fixes = await watchingFixes();

    fixes.send({ coords: COORDS, timestamp: 1000 });

    expect(fixes.values).toEqual([{ lat: 50, lon: -4, accuracyM: 5, speedMps: 1.2, atMs: 1000 }]);
  });

  it('are fresh after the first, even by a satellite clock that runs behind', async () => {
    const fixes = await watchingFixes();
    const timestamp = Date.now() - Platform.select({ ios: 0, android: 90_000 });

    fixes.send({ coords: COORDS, timestamp: timestamp - 1000 });
    fixes.send({ coords: COORDS, timestamp });

    expect(fixes.values[1].atMs).toBe(Date.now());
  });

  it.each([null, -1, 0])('are dropped with an accuracy of %s', async (accuracy) => {
    const fixes = await watchingFixes();

    fixes.send({ coords: { ...COORDS, accuracy }, timestamp: 1000 });

    expect(fixes.values).toEqual([]);
  });

  it('have no speed where iOS says −1', async () => {
    const fixes = await watchingFixes();

    fixes.send({ coords: { ...COORDS, speed: -1 }, timestamp: 1000 });

    expect(fixes.values[0].speedMps).toBeNull();
  });
});

describe('a watch', () => {
  it('starts again after an error', async () => {
    const fixes = await watchingFixes();

    fixes.fail('kCLErrorLocationUnknown');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(fixes.starts).toBe(2);
  });

  it('stays stopped when an error comes late', async () => {
    const fixes = await watchingFixes();

    fixes.stop();
    fixes.fail('kCLErrorDenied');
    await jest.advanceTimersByTimeAsync(10_000);

    expect(fixes.starts).toBe(1);
    expect(fixes.remove).toHaveBeenCalledTimes(1);
  });
});

describe('declination', () => {
  async function from(heading) {
    const watcher = await watching(phoneLocation.watchDeclination, ExpoLocation.watchHeadingAsync);
    watcher.send(heading);
    return watcher.values;
  }

  it('is negative where magnetic north lies to the west', async () => {
    const trueHeading = Platform.select({ ios: 353, android: -7 });

    expect(await from({ magHeading: 5, trueHeading })).toEqual([-12]);
  });

  it('is not reported until true north is known', async () => {
    expect(await from({ magHeading: 90, trueHeading: -1 })).toEqual([]);
  });
});

describe('the permission', () => {
  const GRANTED = { status: 'granted', granted: true };
  const ROUGH = Platform.select({
    ios: { ios: { accuracy: 'reduced' } },
    android: { android: { accuracy: 'coarse' } },
  });

  it.each([
    ['granted', true, GRANTED],
    ['approximate', true, { ...GRANTED, ...ROUGH }],
    ['off', false, GRANTED],
    ['unasked', true, { status: 'undetermined', canAskAgain: true }],
    ['denied', true, { status: 'denied', canAskAgain: true }],
    ['blocked', true, { status: 'denied', canAskAgain: false }],
  ])('reads as %s', async (status, isSwitchedOn, answer) => {
    ExpoLocation.hasServicesEnabledAsync.mockResolvedValue(isSwitchedOn);
    ExpoLocation.getForegroundPermissionsAsync.mockResolvedValue(answer);

    expect(await phoneLocation.permissionStatus()).toBe(status);
  });
});

it.each([
  ['Mill Lane', [{ street: 'Mill Lane', name: '4' }]],
  ['Quay Car Park', [{ street: null, name: 'Quay Car Park', district: 'Barbican' }]],
  ['Barbican', [{ street: '', name: null, district: 'Barbican' }]],
  [null, []],
])('names a place %s', async (street, addresses) => {
  ExpoLocation.reverseGeocodeAsync.mockResolvedValue(addresses);

  expect(await phoneGeocoder.streetAt({ lat: 50, lon: -4 })).toBe(street);
});
