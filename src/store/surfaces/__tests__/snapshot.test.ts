import * as fc from 'fast-check';
import {
  BARE_SPOT,
  EXPIRY_MS,
  METERED,
  NOT_PARKED,
  NOW_MS,
  snapshotWith,
  SPOT,
  TIMER,
} from '@/widgets/__tests__/examples';

const seenAt = (awayM: number) => ({ awayM, atMs: NOW_MS });

describe('the spoken answer', () => {
  it.each([
    [
      'Your car is on Mill Lane, level −2, 240 m away as of 7 Jan, 14:00.',
      'Mill Lane',
      -2,
      seenAt(240),
    ],
    ['Your car is on Mill Lane, level 3.', 'Mill Lane', 3, null],
    ['Your car is on Mill Lane, ground level.', 'Mill Lane', 0, null],
    ['Your car is on Mill Lane, 240 m away as of 7 Jan, 14:00.', 'Mill Lane', null, seenAt(240)],
    ['Your car is on Mill Lane.', 'Mill Lane', null, null],
    ['Your car is on level −2, 240 m away as of 7 Jan, 14:00.', null, -2, seenAt(240)],
    ['Your car is on level −2.', null, -2, null],
    ['Your car is 240 m away as of 7 Jan, 14:00.', null, null, seenAt(240)],
    ['Your spot is saved. Open Baycrumb to find your car.', null, null, null],
  ])('can be "%s"', (answer, street, level, lastSeen) => {
    const snapshot = snapshotWith({ spot: { ...BARE_SPOT, street, level }, lastSeen });

    expect(snapshot.answer).toBe(answer);
  });

  it('names the bay when nothing else is known', () => {
    const snapshot = snapshotWith({ spot: { ...BARE_SPOT, bay: 'B14' }, lastSeen: null });

    expect(snapshot.answer).toBe('Your car is in bay B14.');
  });

  it('says when no spot is saved', () => {
    expect(NOT_PARKED.answer).toBe('You have no spot saved.');
  });
});

it.each([
  [243, 'm', '240 m away on 7 Jan, 14:00'],
  [0, 'm', '10 m away on 7 Jan, 14:00'],
  [1240, 'm', '1.2 km away on 7 Jan, 14:00'],
  [243, 'ft', '800 ft away on 7 Jan, 14:00'],
] as const)('words %d m in %s as "%s"', (awayM, units, away) => {
  expect(snapshotWith({ lastSeen: seenAt(awayM), units }).away).toBe(away);
});

it('stays the same after one step', () => {
  expect(snapshotWith({ lastSeen: seenAt(240.75) })).toEqual(
    snapshotWith({ lastSeen: seenAt(240) }),
  );
});

it('shows a level set by hand in place of the measured one', () => {
  const snapshot = snapshotWith({ spot: { ...SPOT, handSetLevel: 0 } });

  expect(snapshot.detail).toBe('Ground level · Bay B14');
});

it('carries the words for both sides of the expiry', () => {
  expect(METERED.meter).toEqual({
    startsAtMs: NOW_MS,
    expiresAtMs: EXPIRY_MS,
    runningCaption: 'Until 14:30',
    expiredLabel: 'Expired',
    expiredCaption: 'Ran out at 14:30',
  });
});

it('drops the meter once parking has ended', () => {
  expect(snapshotWith({ spot: null, timer: TIMER })).not.toHaveProperty('meter');
});

it('holds no coordinates when the street is unknown', () => {
  const snapshot = snapshotWith({ spot: BARE_SPOT });

  expect(JSON.stringify(snapshot)).not.toMatch(/51\.5|0\.12/);
});

it.each([null, BARE_SPOT])('holds no value that UserDefaults would refuse (%#)', (spot) => {
  const values = Object.values(snapshotWith({ spot, lastSeen: null }));

  expect(values.filter((value) => value === null || value === undefined)).toEqual([]);
});

it('passes on whatever the driver typed unchanged', () => {
  const templates = ['{{x}}', '{{level}}', '{{bay}}', '{{facts}}', '{{- bay}}', '{{', '}}'];
  const formats = ['$t(x)', '$t(surfaces.save)', '$&', '$$', '$', '%@', '%s', '**a**', '<b>', '"'];
  const piece = fc.oneof(
    fc.constantFrom(...templates, ...formats),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 }),
  );

  fc.assert(
    fc.property(fc.string({ unit: piece, minLength: 1 }), (typed) => {
      const spot = { ...SPOT, street: typed, bay: typed, note: typed };

      expect(snapshotWith({ spot })).toMatchObject({
        title: typed,
        detail: `Level −2 · Bay ${typed}`,
        brief: typed,
        summary: `Bay ${typed} · Level −2 · ${typed}`,
        answer: `Your car is on ${typed}, level −2, 240 m away as of 7 Jan, 14:00.`,
        note: typed,
      });
    }),
    { numRuns: 1000 },
  );
});
