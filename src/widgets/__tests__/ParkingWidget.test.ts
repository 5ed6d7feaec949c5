import { countdownTo, drawWidget, textsOf, widgetTexts } from '../../../test/widgetRuntime';
import { widgetTimeline } from '../props';
import { EXPIRY_MS, METERED, NOT_PARKED, NOW_MS, PARKED, snapshotWith, SPOT } from './examples';

const COUNTDOWN = countdownTo(EXPIRY_MS);
const PLACE = ['Harbour Street', 'Level −2 · Bay B14'];
const INVITATION = ['No spot saved', 'Tap to save your spot'];
const PARKED_PROPS = widgetTimeline(PARKED, NOW_MS)[0]!.props;

const FAMILIES = [
  {
    family: 'systemSmall',
    empty: [...INVITATION, 'Save spot'],
    noTimer: [...PLACE, 'Near lifts', 'Find my car'],
    running: [...PLACE, 'Near lifts', COUNTDOWN, 'Until 14:30'],
    expired: [...PLACE, 'Near lifts', 'Expired', 'Ran out at 14:30'],
  },
  {
    family: 'systemMedium',
    empty: [...INVITATION, 'Save spot'],
    noTimer: [...PLACE, 'Near lifts', 'Find my car'],
    running: [...PLACE, 'Near lifts', 'Find my car', COUNTDOWN, 'Until 14:30'],
    expired: [...PLACE, 'Near lifts', 'Find my car', 'Expired', 'Ran out at 14:30'],
  },
  {
    family: 'accessoryRectangular',
    empty: INVITATION,
    noTimer: PLACE,
    running: [...PLACE, COUNTDOWN],
    expired: [...PLACE, 'Expired'],
  },
  {
    family: 'accessoryCircular',
    empty: ['Save'],
    noTimer: ['B14'],
    running: [COUNTDOWN],
    expired: ['Expired'],
  },
  {
    family: 'accessoryInline',
    empty: ['No spot saved'],
    noTimer: ['Bay B14 · Level −2 · Harbour Street'],
    running: [COUNTDOWN],
    expired: ['Expired'],
  },
] as const;

describe.each(FAMILIES)('the $family widget', ({ family, empty, noTimer, running, expired }) => {
  it('shows its empty state with no spot', () => {
    expect(widgetTexts(NOT_PARKED, family)).toEqual(empty);
  });

  it('shows where the car is with no timer', () => {
    expect(widgetTexts(PARKED, family)).toEqual(noTimer);
  });

  it('counts down while the meter runs', () => {
    expect(widgetTexts(METERED, family)).toEqual(running);
  });

  it('says that the meter has run out', () => {
    expect(widgetTexts(METERED, family, EXPIRY_MS)).toEqual(expired);
  });

  it('opens Find my car when tapped', () => {
    const view = drawWidget(PARKED_PROPS, { widgetFamily: family });

    expect(view.props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'baycrumb://find' });
  });

  it('sets the container background that iOS requires', () => {
    const view = drawWidget(PARKED_PROPS, { widgetFamily: family });

    expect(view.props.modifiers?.map(({ $type }) => $type)).toContain('containerBackground');
  });
});

it('saves a spot when the empty widget is tapped', () => {
  const { props } = widgetTimeline(NOT_PARKED, NOW_MS)[0]!;

  const view = drawWidget(props, { widgetFamily: 'systemSmall' });

  expect(view.props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'baycrumb://save' });
});

it('draws a placeholder when iOS gives it no props', () => {
  const view = drawWidget({}, { widgetFamily: 'systemSmall' });

  expect(view.props.systemName).toBe('parkingsign');
});

it('hides the note in StandBy', () => {
  const standBy = { showsContainerBackground: false, widgetRenderingMode: 'fullColor' };

  const view = drawWidget(PARKED_PROPS, { widgetFamily: 'systemSmall', ...standBy });

  expect(textsOf(view)).toEqual([...PLACE, 'Find my car']);
});

it('keeps the note on a tinted home screen', () => {
  const tinted = { showsContainerBackground: false, widgetRenderingMode: 'accented' };

  const view = drawWidget(PARKED_PROPS, { widgetFamily: 'systemSmall', ...tinted });

  expect(textsOf(view)).toContain('Near lifts');
});

it('shows a note exactly as it was typed', () => {
  const note = '**B** <b>%@</b> {{x}} $t(x) `${y}` 🅿️';

  const texts = widgetTexts(snapshotWith({ spot: { ...SPOT, note } }), 'systemMedium');

  expect(texts).toContain(note);
});
