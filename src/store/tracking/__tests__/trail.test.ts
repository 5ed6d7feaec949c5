import { EAST, NORTH } from '../../../../dev/scenarios/Driver';
import { at, fixAt, metresOf, outcomeOf, outcomeWhen } from '../../../../test/scenario';

const afterSaving = (...events) => outcomeOf(fixAt(0), at(0, 'save'), ...events);
const park = (driver) => driver.stands(1).does({ type: 'save' });

describe('a point', () => {
  it.each([
    ['after 3 m at walking speed', fixAt(1, { eastM: 3.1, speedMps: 0.5 })],
    ['after 2 s at walking speed', fixAt(2, { eastM: 1, speedMps: 0.5 })],
    ['after a shift beyond the accuracy', fixAt(1, { eastM: 5.1 })],
  ])('is taken %s', async (_, fix) => {
    expect((await afterSaving(fix)).trailPoints).toBe(2);
  });

  it('is taken while steps show that the person is moving', async () => {
    const { trailPoints } = await afterSaving(at(2, 'steps', { count: 3 }), fixAt(2, { eastM: 2 }));

    expect(trailPoints).toBe(2);
  });

  it.each([
    ['before either 3 m or 2 s', fixAt(1, { eastM: 2, speedMps: 2 })],
    ['from the wander of a phone lying still', fixAt(4, { eastM: 4.9, speedMps: 0.4 })],
    ['from a poor fix', fixAt(4, { eastM: 90, accuracyM: 31 })],
    ['above 7 m/s', fixAt(4, { eastM: 90, speedMps: 7.1 })],
  ])('is not taken %s', async (_, fix) => {
    expect((await afterSaving(fix)).trailPoints).toBe(1);
  });

  it('is not taken while Find my car is open', async () => {
    expect((await afterSaving(at(1, 'find'), fixAt(4, { eastM: 20 }))).trailPoints).toBe(1);
  });
});

it.each([
  ['the background', [at(1, 'background'), at(2, 'foreground')]],
  ['a relaunch', [at(1, 'relaunch')]],
  ['Find my car', [at(1, 'find'), at(2, 'leaveFind')]],
  ['a bus ride', [fixAt(1, { eastM: 10, speedMps: 10 })]],
])('has one gap after %s', async (_, events) => {
  const report = await afterSaving(...events, fixAt(3, { eastM: 20 }), fixAt(4, { eastM: 30 }));

  expect(report).toMatchObject({ trailPoints: 3, gaps: 1 });
});

it('is recorded for the next spot when parking ended in Find my car', async () => {
  const report = await afterSaving(
    at(1, 'find'),
    at(2, 'end'),
    at(3, 'save'),
    fixAt(4, { eastM: 20 }),
  );

  expect(report).toMatchObject({ trailPoints: 2, guidance: null });
});

it('has no gap for a speed that is only worked out between fixes', async () => {
  expect(await afterSaving(fixAt(1, { eastM: 25 }))).toMatchObject({ trailPoints: 2, gaps: 0 });
});

describe('without satellites', () => {
  it('follows late batches of steps round a corner', async () => {
    const { walker } = await outcomeWhen((driver) =>
      park(driver).losesSignal().walks(NORTH, 21).walks(EAST, 12).stands(3),
    );

    expect(metresOf(walker)).toEqual([12, 21]);
  });

  it('walks by true north, not magnetic', async () => {
    const { walker } = await outcomeWhen((driver) =>
      park(driver).does({ type: 'declination', deg: 30 }).losesSignal().walks(NORTH, 60).stands(3),
    );

    expect(metresOf(walker)).toEqual([30, 52]);
  });

  it('follows steps rather than poor fixes', async () => {
    const { walker } = await outcomeWhen((driver) => {
      Object.assign(park(driver), { accuracyM: 65, scatterM: 50 });
      return driver.walks(NORTH, 15).stands(3);
    });

    expect(metresOf(walker)).toEqual([0, 15]);
  });

  it('does not count the steps that fixes already covered', async () => {
    const { walker } = await outcomeWhen((driver) =>
      park(driver).walks(NORTH, 31.5).losesSignal().walks(NORTH, 13.5).stands(3),
    );

    expect(metresOf(walker)).toEqual([0, 45]);
  });

  it('loses the walker after more than a minute in the background', async () => {
    const report = await afterSaving(at(1, 'background'), at(62, 'foreground'), at(62, 'find'));

    expect(report).toMatchObject({ walker: { lat: null, lon: null }, guidance: null });
  });
});
