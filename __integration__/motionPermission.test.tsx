import { screen } from '@testing-library/react-native';
import { NORTH } from '../dev/scenarios/Driver';
import { parked } from '../test/app';

describe('without motion permission', () => {
  const noMotion = { prepare: ({ sensors }) => (sensors.permission.status = 'denied') };

  it('says why recording has paused once the satellites are gone', async () => {
    const app = await parked(noMotion);
    expect(screen.queryByText('Recording is paused')).toBeNull();

    await app.play((driver) => driver.losesSignal().walks(NORTH, 30));

    expect(screen.getByText(/With motion access, your steps can be followed/)).toBeVisible();
    expect(await app.rows('trail_points')).toHaveLength(1);
  });

  it('says nothing in the moment before the first fix', async () => {
    const app = await parked(noMotion);

    await app.leaveAndReturn(() => app.wait(30));

    expect(screen.queryByText('Recording is paused')).toBeNull();
  });

  it('follows steps as soon as it is given', async () => {
    const app = await parked(noMotion);
    await app.play((driver) => driver.losesSignal().stands(7));

    await app.press('Allow motion');
    await app.play((driver) => driver.walks(NORTH, 15).stands(3));

    expect(screen.getByText(/about 15 m away/)).toBeVisible();
  });
});
