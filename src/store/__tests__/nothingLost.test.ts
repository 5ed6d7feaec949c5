import * as fc from 'fast-check';
import { upcomingReminders } from '@/domain/meter/reminders';
import { openHeadless } from '../../../dev/scenarios/headless';
import { createTestPhone } from '../../../test/fakes';
import { DOINGS, playDay } from '../../../test/randomDay';
import { deletePastSpot } from '../history/pastSpots';
import { saveSpot, undoSave } from '../parking/save';
import { launch } from '../shell/launch';

const RUNS = Number(process.env.RUNS ?? 200);
jest.setTimeout(60_000 + 200 * RUNS);

const anyStep = fc.record({
  doing: fc.constantFrom(...Object.keys(DOINGS), 'relaunch'),
  n: fc.integer({ min: 1, max: 120 }),
  waitMs: fc.constantFrom(0, 10, 300, 6000),
});

const anyFate = fc.oneof(
  { weight: 16, arbitrary: fc.constant(0) },
  { weight: 3, arbitrary: fc.constantFrom(5, 5, 200, 200, 12_000) },
  { weight: 1, arbitrary: fc.constant('fail') },
);

const anySteps = fc.array(anyStep, { maxLength: 40, size: 'max' });
const anyFates = fc.array(anyFate, { maxLength: 300, size: 'max' });

async function readStored({ databaseFile }) {
  const query = (source) => databaseFile.sql.getAllAsync(source, []);
  const stored = {
    activeSpots: await query(`SELECT * FROM spots WHERE state = 'active'`),
    liveTimers: await query(`SELECT * FROM meter_timers WHERE state != 'cancelled'`),
    photoOwners: await query('SELECT photoPath FROM spots WHERE photoPath IS NOT NULL'),
    orphanRows: await query('PRAGMA foreign_key_check'),
  };
  databaseFile.close();
  return stored;
}

function expectNoOrphans(phone, { orphanRows, photoOwners }) {
  expect(orphanRows).toEqual([]);
  expect(new Set(phone.photos.files.keys())).toEqual(
    new Set(photoOwners.map((spot) => spot.photoPath)),
  );
}

function expectRemindersToMatch({ clock, notifier }, { liveTimers }) {
  const due = liveTimers.flatMap((timer) => upcomingReminders(timer, clock.now()));
  expect(notifier.pending().map((one) => one.fireAtMs)).toEqual(due.map((one) => one.fireAtMs));
}

function expectSnapshotToMatch({ output }, { activeSpots: [spot], liveTimers: [timer] }) {
  const { parked, note, meter } = output.snapshots.at(-1);
  expect({ parked, note, expiresAtMs: meter?.expiresAtMs }).toEqual({
    parked: spot !== undefined,
    note: spot?.note ?? undefined,
    expiresAtMs: timer && Date.parse(timer.expiresAt),
  });
}

it('reopens whole after any day of use on a failing phone', async () => {
  const property = fc.asyncProperty(anySteps, anyFates, async (steps, fates) => {
    const { phone, shown, reopened } = await playDay(steps, fates);

    const stored = await readStored(phone);
    expect(reopened).toEqual(shown);
    expect(stored.activeSpots.length).toBeLessThanOrEqual(1);
    expectNoOrphans(phone, stored);
    expectRemindersToMatch(phone, stored);
    expectSnapshotToMatch(phone, stored);
  });

  await fc.assert(property, { numRuns: RUNS });
});

it('keeps a spot that Undo restores just before it is deleted from History', async () => {
  const { store } = (await openHeadless(await createTestPhone())).runtime;
  await store.dispatch(saveSpot());
  const first = store.getState().parking.spot;
  await store.dispatch(saveSpot(first.id));

  await Promise.all([store.dispatch(undoSave()), store.dispatch(deletePastSpot(first))]);

  await store.dispatch(launch());
  expect(store.getState().parking.spot).toEqual(first);
});
