import { screen } from '@testing-library/react-native';
import { parkTwoLevelsDown } from '../dev/scenarios/journeys';
import { control, having, parked } from '../test/app';
import { pressAll } from '../test/steps';

describe('the level', () => {
  const noBarometer = { prepare: ({ sensors }) => (sensors.fitted.barometer = false) };

  it('is unknown without a barometer', async () => {
    await parked(noBarometer);

    expect(screen.getByText('Level unknown')).toBeVisible();
  });

  it('can be set by hand', async () => {
    const app = await parked(noBarometer);

    await pressAll(app, /^Level unknown/, 'One level up', 'One level up', 'Save');

    expect(control('Level, 2')).toBeVisible();
  });

  it('can go back to the measured one', async () => {
    const app = await having(parkTwoLevelsDown);
    await pressAll(app, 'Level, −2', 'One level down', 'Save');

    await pressAll(app, 'Level, −3', 'Use measured level (−2)');

    expect(control('Level, −2')).toBeVisible();
  });

  it('is named in Find my car when corrected', async () => {
    const app = await having(parkTwoLevelsDown);
    await pressAll(app, 'Level, −2', 'One level down', 'Save');

    await app.press('Find my car');

    expect(screen.getByLabelText('Your car, Level −3')).toBeVisible();
  });

  it('does not block arrival when corrected', async () => {
    const app = await having((driver) =>
      parkTwoLevelsDown(driver).does({ type: 'setLevel', level: -3 }),
    );

    await app.press('Find my car');

    expect(screen.getByText('You have arrived')).toBeVisible();
  });
});
