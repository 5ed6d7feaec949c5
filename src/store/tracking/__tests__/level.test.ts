import { EAST, SOUTH, WEST } from '../../../../dev/scenarios/Driver';
import { driveDownAndWalkOut, parkTwoLevelsDown } from '../../../../dev/scenarios/journeys';
import { pressureOn } from '../../../../dev/scenarios/readings';
import { at, fixAt, outcomeOf, outcomeWhen } from '../../../../test/scenario';

const SAVE = { type: 'save' };

it('does not count the hills on the drive', async () => {
  const { spot } = await outcomeWhen((driver) =>
    parkTwoLevelsDown(driver.drives(EAST, 200, { levels: 9 })),
  );

  expect(spot.level).toBe(-2);
});

it("drops a barometer's first two seconds", async () => {
  const { spot } = await outcomeWhen((driver) =>
    driver.does({ type: 'pressure', hpa: 1009 }).stands(1).losesSignal().stands(9).does(SAVE),
  );

  expect(spot.level).toBe(0);
});

it("keeps the car's level as the walker's changes", async () => {
  const report = await outcomeWhen((driver) => parkTwoLevelsDown(driver).takesLift(3).stands(1));

  expect(report).toMatchObject({ spot: { level: -2 }, walker: { level: 1 } });
});

it('does not give the car the level from before the app was put away', async () => {
  const { spot } = await outcomeWhen((driver) => {
    driver.stands(4).does({ type: 'background' }).losesSignal().drives(EAST, 80, { levels: -2 });
    return driver.does({ type: 'foreground' }).does(SAVE).stands(4);
  });

  expect(spot.level).toBe(-2);
});

it.each([
  [120, -2],
  [121, null],
])("after %d s in the background gives the walker's level as %s", async (seconds, level) => {
  const { walker } = await outcomeWhen((driver) =>
    parkTwoLevelsDown(driver).putsPhoneAway(seconds).stands(4),
  );

  expect(walker.level).toBe(level);
});

it("keeps the walker's level across a quick relaunch", async () => {
  const { walker } = await outcomeWhen((driver) =>
    parkTwoLevelsDown(driver).does({ type: 'relaunch' }).takesLift(1).stands(1),
  );

  expect(walker.level).toBe(-1);
});

it('does not announce arrival above the car while the barometer warms up', async () => {
  const { guidance } = await outcomeWhen((driver) => {
    driveDownAndWalkOut(driver).does({ type: 'background' }).walks(SOUTH, 30).walks(EAST, 69);
    return driver.stands(120).does({ type: 'foreground' }).stands(1).does({ type: 'find' });
  });

  expect(guidance).toMatchObject({ arrived: false, distanceM: expect.closeTo(59, -1) });
});

it("works the car's level out when the first good fix comes before the barometer is warm", async () => {
  const { spot } = await outcomeWhen((driver) => {
    driver.losesSignal().stands(4).does(SAVE).takesLift(3).putsPhoneAway(4);
    return driver.getsSignal().stands(4);
  });

  expect(spot.level).toBe(-3);
});

it('takes the reading nearest to a good fix as the street, even one just after it', async () => {
  const pressure = (t, level) => at(t, 'pressure', { hpa: pressureOn(level) });

  const { spot } = await outcomeOf(
    pressure(0, 0),
    pressure(5, 0),
    fixAt(10),
    pressure(10, 1),
    at(10, 'save'),
  );

  expect(spot.level).toBe(0);
});

it('leads back by a lift that opens straight on to the street', async () => {
  const { guidance } = await outcomeWhen((driver) => {
    driver.losesSignal().stands(4).does(SAVE).walks(EAST, 30).takesLift(3).stands(6);
    return driver.getsSignal().stands(2).does({ type: 'find' }).walks(WEST, 30).stands(1);
  });

  expect(guidance.distanceM).toBeCloseTo(60, -1);
});

it("does not work the car's level out from a street pressure read hours later", async () => {
  const { spot } = await outcomeWhen((driver) => {
    driver.losesSignal().stands(4).does(SAVE).takesLift(3).putsPhoneAway(4);
    driver.getsSignal().stands(1).putsPhoneAway(7200);
    driver.level = 5;
    return driver.stands(4);
  });

  expect(spot.level).toBeNull();
});
