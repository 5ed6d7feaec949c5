import * as fc from 'fast-check';
import { upcomingReminders } from '@/domain/meter/reminders';
import { openHeadless } from '../../../dev/scenarios/headless';
import { createTestPhone } from '../../../test/fakes';
import { DOINGS, playDay } from '../../../test/randomDay';
import { deletePastSpot } from '../history/pastSpots';
import { saveSpot, undoSave } from '../parking/save';
import { launch } from '../shell/launch';

const RUNS = Number(process.env.RUNS ?? 100);
const TIMEOUT_MS = 60_000 + 100 * RUNS;

const step = fc.record({
  doing: fc.constantFrom(...Object.keys(DOINGS), 'relaunch'),
  n: fc.integer({ min: 1, max: 120 }),
  waitMs: fc.constantFrom(0, 10, 300, 6000),
});

const fate = fc.oneof(
  { weight: 16, arbitrary: fc.constant(0) },
  { weight: 3, arbitrary: fc.constantFrom(5, 5, 200, 200, 12_000) },
  { weight: 1, arbitrary: fc.constant('fail') },
);

/** Holds a promise after any day of use, with any calls failing or slow, ending in a kill. */
function afterAnyDay(promise, check) {
  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  const fates = fc.array(fate, { maxLength: 300, size: 'max' });
  const property = fc.asyncProperty(steps, fates, async (...day) => {
    const outcome = await playDay(...day);
    const { sql, close } = outcome.phone.databaseFile;
    try {
      await check({ ...outcome, query: (source) => sql.getAllAsync(source, []) });
    } finally {
      close();
    }
  });
  it(promise, () => fc.assert(property, { numRuns: RUNS }), TIMEOUT_MS);
}

const ACTIVE_SPOTS = `SELECT * FROM spots WHERE state = 'active'`;
const LIVE_TIMERS = `SELECT * FROM meter_timers WHERE state != 'cancelled'`;

afterAnyDay('reopens with exactly what the driver was last shown', ({ shown, reopened }) => {
  expect(reopened).toEqual(shown);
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

afterAnyDay('has at most one active spot', async ({ query }) => {
  expect((await query(ACTIVE_SPOTS)).length).toBeLessThanOrEqual(1);
});

afterAnyDay('has no row that belongs to no spot', async ({ query }) => {
  expect(await query('PRAGMA foreign_key_check')).toEqual([]);
});

afterAnyDay('has exactly the photo files that spots own', async ({ phone, query }) => {
  const owners = await query('SELECT photoPath FROM spots WHERE photoPath IS NOT NULL');

  expect(new Set(phone.photos.files.keys())).toEqual(new Set(owners.map((spot) => spot.photoPath)));
});

afterAnyDay("has exactly the stored timer's reminders", async ({ phone, query }) => {
  const due = (await query(LIVE_TIMERS)).flatMap((timer) =>
    upcomingReminders(timer, phone.clock.now()),
  );

  expect(phone.notifier.pending().map((one) => one.fireAtMs)).toEqual(
    due.map((one) => one.fireAtMs),
  );
});

afterAnyDay('has a snapshot that matches the database', async ({ phone, query }) => {
  const [[spot], [timer]] = [await query(ACTIVE_SPOTS), await query(LIVE_TIMERS)];

  const { parked, note, meter } = phone.output.snapshots.at(-1);
  expect({ parked, note, expiresAtMs: meter?.expiresAtMs }).toEqual({
    parked: spot !== undefined,
    note: spot?.note ?? undefined,
    expiresAtMs: timer && Date.parse(timer.expiresAt),
  });
});
