import { TONES } from '@/components/ui/tones';
import { DARK, LIGHT } from '../palette';

const TINTS = Object.values(TONES).map((tone) => tone.fill);
const HERO_TEXTS = ['heroText', 'heroSecondaryText', 'heroGood', 'heroCaution', 'heroAlarm'];

/** Each text colour, with every background it is drawn on. */
const BACKGROUNDS = {
  text: ['page', 'panel', 'quiet', ...TINTS],
  secondaryText: ['page', 'panel', 'field', 'mapPaper'],
  accentText: ['page', 'panel', 'accentTint'],
  goodText: ['goodTint'],
  cautionText: ['page', 'cautionTint'],
  alarmText: ['page', 'panel', 'quiet', 'alarmTint'],
  textOnFill: ['accent', 'destructive'],
  blackoutText: ['blackout'],
  ...Object.fromEntries(HERO_TEXTS.map((text) => [text, ['hero', 'heroStrip']])),
};

const PAIRS = Object.entries(BACKGROUNDS).flatMap(([text, grounds]) =>
  grounds.map((ground) => [text, ground]),
);

/** Relative luminance, as WCAG defines it. */
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT],
  ['dark', DARK],
])('in %s', (_, palette) => {
  it.each(PAIRS)('%s on %s has a contrast of 4.5:1', (text, ground) => {
    const [darker, lighter] = [palette[text], palette[ground]].map(luminance).sort((a, b) => a - b);

    expect((lighter + 0.05) / (darker + 0.05)).toBeGreaterThanOrEqual(4.5);
  });
});

it('checks every text colour of the palette', () => {
  const texts = Object.keys(LIGHT).filter((name) => /text/i.test(name));

  expect(Object.keys(BACKGROUNDS)).toEqual(expect.arrayContaining(texts));
});
