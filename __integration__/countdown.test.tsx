import { screen } from '@testing-library/react-native';
import { LIGHT } from '@/theme/palette';
import { EAST } from '../dev/scenarios/Driver';
import { MINUTE_S, parked } from '../test/app';
import { startMeter } from '../test/steps';

async function minutesIntoAnHour(minutes) {
  const app = await parked();
  await startMeter(app, 60);
  await app.leaveAndReturn(() => app.wait(minutes * MINUTE_S));
  return app;
}

it('shows the time left with the end time', async () => {
  await minutesIntoAnHour(20);

  expect(screen.getByLabelText('Until 15:00, 40:00')).toBeVisible();
});

it('turns amber inside the lead', async () => {
  await minutesIntoAnHour(45);

  expect(screen.getByText('15:00')).toHaveStyle({ color: LIGHT.heroCaution });
  expect(screen.getByText('Ends soon, 15:00')).toBeVisible();
});

it('turns red once expired', async () => {
  await minutesIntoAnHour(64);

  expect(screen.getByText('Expired 4 min ago')).toHaveStyle({ color: LIGHT.heroAlarm });
});

it('stores that the timer has expired', async () => {
  const app = await minutesIntoAnHour(60);

  await app.wait(1);

  expect(await app.rows('meter_timers')).toMatchObject([{ state: 'expired' }]);
});

it('lasts two hours across a clock change', async () => {
  const app = await parked({ startAt: '2027-03-28T00:30:00Z' });

  await startMeter(app, 120);

  expect(screen.getByLabelText('Until 03:30, 2:00:00')).toBeVisible();
});

it('says when to leave if the walk back takes over two minutes', async () => {
  const app = await minutesIntoAnHour(0);

  await app.play((driver) => driver.walks(EAST, 300).stands(1));

  expect(screen.getByText('Leave by 14:56 to be back in time')).toBeVisible();
});

it('says nothing of leaving for a shorter walk', async () => {
  const app = await minutesIntoAnHour(0);

  await app.play((driver) => driver.walks(EAST, 120));

  expect(screen.queryByText(/^Leave/)).toBeNull();
});
