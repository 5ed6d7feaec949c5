import { EAST } from '../../../../dev/scenarios/Driver';
import { parkTwoLevelsDown } from '../../../../dev/scenarios/journeys';
import { outcomeWhen } from '../../../../test/scenario';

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
