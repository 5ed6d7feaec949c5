import { EAST, NORTH } from '../../../../dev/scenarios/Driver';
import { at, fixAt, metresOf, outcomeOf, outcomeWhen } from '../../../../test/scenario';

const SAVE = { type: 'save' };

describe('at Save', () => {
  it('is a good fix that is up to five seconds old', async () => {
    const { spot } = await outcomeOf(fixAt(0, { accuracyM: 30 }), at(5, 'save'));

    expect(spot.source).toBe('gps');
  });

  it('is an estimate when the fix is older', async () => {
    const { spot } = await outcomeOf(fixAt(0), at(5.1, 'save'));

    expect(spot.source).toBe('estimated');
  });

  it('counts the steps taken since the last good fix', async () => {
    const { spot } = await outcomeWhen((driver) =>
      driver.stands(1).losesSignal().walks(EAST, 30).stands(3).does(SAVE),
    );

    expect(metresOf(spot)).toEqual([30, 0]);
  });

  it.each([
    [120, 500],
    [130, 0],
  ])(
    'prefers a poor fix of ±%d m to a minute-old good one only if it claims better',
    async (accuracyM, eastM) => {
      const { spot } = await outcomeOf(
        fixAt(0),
        fixAt(60, { eastM: 500, accuracyM }),
        at(60, 'save'),
      );

      expect(metresOf(spot)).toEqual([eastM, 0]);
    },
  );

  it('keeps a position from before a minute in the background', async () => {
    const { spot } = await outcomeOf(
      fixAt(0),
      at(1, 'background'),
      at(61, 'foreground'),
      at(61, 'save'),
    );

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it("is the walker's position just after a relaunch", async () => {
    const { spot } = await outcomeWhen((driver) => {
      driver.stands(1).does(SAVE).losesSignal().walks(EAST, 30).stands(3);
      return driver.does({ type: 'relaunch' }).does(SAVE);
    });

    expect(metresOf(spot)).toEqual([30, 0]);
  });

  it('is nowhere after longer in the background', async () => {
    const { spot } = await outcomeOf(
      fixAt(0),
      at(1, 'background'),
      at(62, 'foreground'),
      at(62, 'save'),
    );

    expect(spot).toMatchObject({ lat: null, lon: null, source: 'estimated' });
  });
});

describe('saved with no position', () => {
  const poorFix = (t, eastM, accuracyM = 900) => fixAt(t, { eastM, accuracyM });

  it('is placed by any fix in the next 30 s', async () => {
    const { spot } = await outcomeOf(at(0, 'save'), poorFix(30, 100));

    expect(metresOf(spot)).toEqual([100, 0]);
  });

  it('takes the best of those fixes', async () => {
    const { spot } = await outcomeOf(
      at(0, 'save'),
      poorFix(5, 100),
      poorFix(6, 200, 60),
      poorFix(7, 300),
    );

    expect(metresOf(spot)).toEqual([200, 0]);
  });

  it('is not placed by a later poor fix', async () => {
    const { spot } = await outcomeOf(at(0, 'save'), poorFix(31, 100));

    expect(spot.lat).toBeNull();
  });

  it('is still anchored by a good fix after a poor one', async () => {
    const { spot } = await outcomeOf(at(0, 'save'), poorFix(5, 100), fixAt(600, { eastM: 20 }));

    expect(metresOf(spot)).toEqual([20, 0]);
  });
});

describe('anchoring', () => {
  /** Saves with no position, and walks 30 m north with something happening half-way. */
  const walkOut = (halfWay) =>
    outcomeWhen((driver) => {
      halfWay(driver.losesSignal().does(SAVE).walks(NORTH, 15).stands(3));
      return driver.stands(1).walks(NORTH, 15).stands(3).getsSignal().stands(1);
    });

  it('happens only once', async () => {
    const { spot } = await outcomeOf(
      at(0, 'save'),
      fixAt(1, { accuracyM: 25 }),
      fixAt(2, { eastM: 20 }),
    );

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it('never moves a pin saved on a good fix', async () => {
    const { spot } = await outcomeOf(
      fixAt(0, { accuracyM: 30 }),
      at(0, 'save'),
      fixAt(1, { eastM: 20 }),
    );

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it('never moves a pin by a shift less sure than the pin itself', async () => {
    const { spot } = await outcomeOf(
      fixAt(0),
      at(6, 'save'),
      fixAt(9, { eastM: 20, accuracyM: 18 }),
    );

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it('allows for the steps that the pedometer has yet to report', async () => {
    const { spot } = await outcomeWhen((driver) =>
      driver.losesSignal().does(SAVE).walks(NORTH, 32).getsSignal().walks(NORTH, 9),
    );

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it('survives standing still for minutes with the app open', async () => {
    const { spot } = await walkOut((driver) => driver.stands(180));

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it('survives a quick relaunch', async () => {
    const { spot } = await walkOut((driver) => driver.stands(90).does({ type: 'relaunch' }));

    expect(metresOf(spot)).toEqual([0, 0]);
  });

  it('does not happen across more than a minute unwatched in all', async () => {
    const { spot } = await walkOut((driver) =>
      driver.putsPhoneAway(40).does({ type: 'relaunch' }).putsPhoneAway(40),
    );

    expect(spot.lat).toBeNull();
  });
});
