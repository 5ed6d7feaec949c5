// Builders for rules that are easiest to state as a scenario and its reports.
import { offsetOf } from '@/domain/place';
import { Driver } from '../dev/scenarios/Driver';
import { TOWN_CENTRE } from '../dev/standIns/town';
import { replay } from '../scripts/replay/replay';
import { aFix } from './builders';

export const at = (t, type, fields) => ({ t, type, ...fields });

export const fixAt = (t, changes) => at(t, 'fix', aFix(changes));

/** Replays the events, and reports on how things stand after the last. */
export async function outcomeOf(...events) {
  const [report] = await replay([...events, at(events.at(-1).t, 'report')]);
  return report;
}

/** The same for what a simulated driver's phone would report. */
export function outcomeWhen(script) {
  return outcomeOf(...script(new Driver()).takeEvents());
}

/** In whole metres from the town centre, as [east, north]. */
export function metresOf(place) {
  const { eastM, northM } = offsetOf(place, TOWN_CENTRE);
  return [Math.round(eastM) + 0, Math.round(northM) + 0];
}
