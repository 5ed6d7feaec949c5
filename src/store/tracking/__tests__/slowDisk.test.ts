import { Driver } from '../../../../dev/scenarios/Driver';
import { openHeadless, playAt } from '../../../../dev/scenarios/headless';
import { driveDownAndWalkOut } from '../../../../dev/scenarios/journeys';
import { createTestPhone } from '../../../../test/fakes';
import { unreliablePhone } from '../../../../test/unreliablePhone';

it('does not double the trail back for fixes that waited while the pin was anchored', async () => {
  const phone = await createTestPhone();
  let delayMs = 0;
  const stage = await openHeadless(unreliablePhone(phone, () => delayMs));
  const startMs = phone.clock.now();

  for (const event of driveDownAndWalkOut(new Driver()).takeEvents()) {
    await playAt(stage, event, startMs);
    if (event.type === 'save') delayMs = 500;
  }

  const query = `SELECT t FROM trail_points ORDER BY seq`;
  const times = (await phone.databaseFile.sql.getAllAsync(query, [])).map((point) => point.t);
  expect(times.length).toBeGreaterThan(5);
  expect(times).toEqual(times.toSorted());
});
