import { deletePastSpot } from '@/store/history/pastSpots';
import { cancelMeter, windMeter } from '@/store/meter/wind';
import { attachPhoto, saveDetails } from '@/store/parking/details';
import { endParking, saveSpot, undoSave } from '@/store/parking/save';
import { startRuntime } from '@/store/runtime';
import { openHeadless, passTimeUntil, settle } from '../dev/scenarios/headless';
import { aFix } from './builders';
import { createTestPhone } from './fakes';
import { unreliablePhone } from './unreliablePhone';

/** Each is given a random number, and may return a thunk to dispatch. */
export const DOINGS = {
  save: () => saveSpot(),
  replace: ({ spot }) => saveSpot(spot?.id),
  undo: () => undoSave(),
  end: () => endParking(),
  details: ({ spot }, n) => spot && saveDetails(spot.id, { note: `Note ${n}`, bay: `B${n}` }),
  photo: ({ spot, phone }, n) =>
    spot && phone.photos.shots.add(`${n}`) && attachPhoto(spot.id, `${n}`),
  meter: (_, n) => windMeter({ minutes: n }, 15),
  cancelMeter: () => cancelMeter(),
  delete: ({ past }, n) => past.length > 0 && deletePastSpot(past[n % past.length]),
  move: ({ phone }, n) => phone.location.fixes.emit(aFix({ eastM: n, atMs: phone.clock.now() })),
  background: ({ phone }) => phone.foreground.set(false),
  foreground: ({ phone }) => phone.foreground.set(true),
};

const wait = (phone, ms) => settle().then(() => passTimeUntil(phone.clock, phone.clock.now() + ms));

/** What the driver has been shown, and so counts on. */
function shownBy({ store }) {
  const { parking, meter, history, shell, tracking } = store.getState();
  if (shell.launch !== 'ready') return null;
  const trail = tracking.sketch.map((stroke) => stroke.vertices.map((vertex) => vertex.eastM));
  const past = Object.fromEntries(history.spots.map((spot) => [spot.id, spot]));
  return { spot: parking.spot, past, trail, expiresAt: meter.timer?.expiresAt };
}

/**
 * Plays the steps without waiting for one to finish before the next, kills the app, and launches
 * it on a phone that works. `shown` and `reopened` are from just before and just after.
 */
export async function playDay(steps, fates) {
  const phone = await createTestPhone();
  (await openHeadless(phone)).runtime.stop();
  let calls = 0;
  let process;
  let runtime;
  let shown = null;

  function launch() {
    process = unreliablePhone(phone, () => fates[calls++] ?? 0);
    runtime = startRuntime(process);
  }

  function kill() {
    shown = shownBy(runtime) ?? shown;
    process.kill();
    runtime.stop();
  }

  launch();
  await settle();
  for (const { doing, n, waitMs } of steps) {
    const { parking, history } = runtime.store.getState();
    if (doing === 'relaunch' || !shownBy(runtime)) {
      kill();
      launch();
    } else {
      const thunk = DOINGS[doing]({ phone, spot: parking.spot, past: history.spots }, n);
      if (thunk) runtime.store.dispatch(thunk);
    }
    await wait(phone, waitMs);
  }
  kill();

  // In the background first, so that no street lookup changes a spot before it is compared.
  phone.foreground.set(false);
  runtime = startRuntime(phone);
  await settle();
  const reopened = shownBy(runtime);
  phone.foreground.set(true);
  await wait(phone, 5000);
  return { phone, shown: shown ?? reopened, reopened };
}
