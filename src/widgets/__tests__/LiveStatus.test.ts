import { countdownTo, drawLiveStatus, textsOf } from '../../../test/widgetRuntime';
import { liveStatusProps } from '../props';
import { BARE_SPOT, EXPIRY_MS, METERED, NOW_MS, PARKED, snapshotWith } from './examples';

const COUNTDOWN = countdownTo(EXPIRY_MS);
const PLACE = ['Harbour Street', 'Level −2 · Bay B14', '240 m away on 7 Jan, 14:00'];

const EXPIRED = {
  facts: [...PLACE, 'Expired', 'Ran out at 14:30'],
  compact: 'Expired',
  minimal: { systemName: 'exclamationmark.circle.fill' },
};

const STATES = [
  {
    state: 'with no timer',
    props: liveStatusProps(PARKED, NOW_MS),
    isStale: false,
    facts: PLACE,
    compact: 'B14',
    minimal: { systemName: 'parkingsign.circle.fill' },
  },
  {
    state: 'while the meter runs',
    props: liveStatusProps(METERED, NOW_MS),
    isStale: false,
    facts: [...PLACE, COUNTDOWN, 'Until 14:30'],
    compact: COUNTDOWN,
    minimal: { timerInterval: { lower: NOW_MS, upper: EXPIRY_MS } },
  },
  {
    state: 'when the meter ran out with the app closed',
    props: liveStatusProps(METERED, NOW_MS),
    isStale: true,
    ...EXPIRED,
  },
  {
    state: 'when it is published after the expiry',
    props: liveStatusProps(METERED, EXPIRY_MS),
    isStale: false,
    ...EXPIRED,
  },
];

describe.each(STATES)('$state', ({ props, isStale, facts, compact, minimal }) => {
  it('fills the lock screen banner', () => {
    const layout = drawLiveStatus(props, { isStale });

    expect(textsOf(layout.banner)).toEqual(['Baycrumb', ...facts]);
  });

  it('fills the expanded island', () => {
    const layout = drawLiveStatus(props, { isStale });

    expect(textsOf(layout.expandedBottom)).toEqual(facts);
  });

  it('fills the compact island', () => {
    const layout = drawLiveStatus(props, { isStale });

    expect(textsOf(layout.compactTrailing)).toEqual([compact]);
  });

  it('fills the minimal island', () => {
    const layout = drawLiveStatus(props, { isStale });

    expect(layout.minimal.props).toMatchObject(minimal);
  });
});

it('leaves out a distance that is unknown', () => {
  const props = liveStatusProps(snapshotWith({ spot: BARE_SPOT, lastSeen: null }), NOW_MS);

  const layout = drawLiveStatus(props);

  expect(textsOf(layout.banner)).toEqual(['Baycrumb', 'Your car', 'Level unknown']);
});
