import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseScenario } from '../../../dev/scenarios/format';
import { at, fixAt, outcomeOf } from '../../../test/scenario';

const PARKED = [fixAt(0), at(0, 'save')];
const AN_HOUR = at(0, 'meter', { durationMin: 60, leadMin: 120 });

function runOn(...scenarios) {
  const folder = mkdtempSync(join(tmpdir(), 'replay-'));
  const files = scenarios.map((_, index) => join(folder, `walk-${index + 1}.json`));
  scenarios.forEach((events, index) => writeFileSync(files[index], JSON.stringify({ events })));
  const result = spawnSync('npm', ['run', '--silent', 'replay', '--', ...files], {
    encoding: 'utf8',
  });
  rmSync(folder, { recursive: true });
  return result;
}

it('prints one line a file, each from a fresh install', () => {
  const { stdout } = runOn([...PARKED, at(6, 'report')], [at(0, 'report')]);

  const lines = stdout
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines).toMatchObject([
    { reports: [{ spot: { source: 'gps' } }] },
    { reports: [{ spot: null }] },
  ]);
});

it('fails on a bad file by naming it', () => {
  const result = runOn([at(0, 'save'), at(1, 'pressure')]);

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('walk-1.json: event 2, hpa'),
  });
});

it.each([
  ['an unknown type', [at(0, 'teleport')], 'event 1, type'],
  ['time running backwards', [at(5, 'save'), at(4, 'end')], 'event 2, t: earlier'],
  [
    'a meter over 24 hours',
    [at(0, 'meter', { durationMin: 1441, leadMin: 5 })],
    'event 1, durationMin',
  ],
])('refuses %s', (_, events, message) => {
  expect(() => parseScenario(JSON.stringify({ events }))).toThrow(message);
});

it('starts a meter with its lead fitted', async () => {
  expect(await outcomeOf(...PARKED, AN_HOUR)).toMatchObject({
    meterLeftS: 3600,
    remindersInS: [1800, 3300, 3600],
  });
});

it('extends a meter', async () => {
  expect((await outcomeOf(...PARKED, AN_HOUR, at(60, 'extend', { minutes: 30 }))).meterLeftS).toBe(
    5340,
  );
});

it('cancels a meter', async () => {
  expect(await outcomeOf(...PARKED, AN_HOUR, at(60, 'cancelMeter'))).toMatchObject({
    meterLeftS: null,
    remindersInS: [],
  });
});

it('confirms a save over an active spot', async () => {
  expect((await outcomeOf(...PARKED, at(9, 'save'))).history).toBe(1);
});

it('reports the level set by hand', async () => {
  expect((await outcomeOf(...PARKED, at(9, 'setLevel', { level: -4 }))).spot.level).toBe(-4);
});
