import { liveStatusProps, widgetTimeline } from '../props';
import { EXPIRY_MS, METERED, NOW_MS, snapshotWith, SPOT, TIMER } from './examples';

it('schedules the widget to turn expired at the expiry', () => {
  expect(widgetTimeline(METERED, NOW_MS)).toMatchObject([
    { date: new Date(NOW_MS), props: { expired: false } },
    { date: new Date(EXPIRY_MS), props: { expired: true } },
  ]);
});

it('schedules nothing further for a meter that has run out', () => {
  expect(widgetTimeline(METERED, EXPIRY_MS)).toHaveLength(1);
});

it('keeps the note out of the live status', () => {
  expect(JSON.stringify(liveStatusProps(METERED, NOW_MS))).not.toContain('Near lifts');
});

it.each(['"', '/', '\u0001', '駐', '👨‍👩‍👧‍👦', '\u0301'])(
  'keeps the live status under 4 KB for endless %j',
  (character) => {
    const text = character.repeat(5000);
    const snapshot = snapshotWith({ spot: { ...SPOT, street: text, bay: text }, timer: TIMER });

    // The props travel as a JSON string inside the activity's own JSON.
    const props = JSON.stringify(liveStatusProps(snapshot, NOW_MS));
    const payload = JSON.stringify({ name: 'LiveStatus', url: snapshot.actionLink, props });

    expect(Buffer.byteLength(payload)).toBeLessThan(4000);
  },
);

it('shortens a long street between whole characters', () => {
  const snapshot = snapshotWith({ spot: { ...SPOT, street: '🇬🇧'.repeat(100) } });

  expect(liveStatusProps(snapshot, NOW_MS).title).toMatch(/^(🇬🇧)+…$/u);
});
