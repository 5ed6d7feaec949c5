import type { ScenarioEvent } from '../../dev/scenarios/format';
import { openHeadless, playAt } from '../../dev/scenarios/headless';
import { createMemoryDatabase } from '../../dev/standIns/memoryDatabase';
import { createPhone } from '../../dev/standIns/phone';
import { reportOn, type Report } from './report';

const START_MS = Date.parse('2027-01-04T09:00:00Z');

/** Plays the events to a fresh install, and returns one report for each `report` among them. */
export async function replay(events: ScenarioEvent[]): Promise<Report[]> {
  const database = await createMemoryDatabase();
  const phone = createPhone(database, START_MS);
  const stage = await openHeadless(phone);
  const reports: Report[] = [];
  for (const event of events) {
    await playAt(stage, event, START_MS);
    if (event.type === 'report') reports.push(await reportOn(stage));
  }
  database.close();
  return reports;
}
