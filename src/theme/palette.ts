const NAVY = '#172033';
const BLUE = '#3563E9';
const WHITE = '#FFFFFF';

export const LIGHT = {
  page: '#F5F7FB',
  panel: WHITE,
  border: '#DCE3EF',
  field: '#EDF1F7',
  quiet: '#E6EBF4',
  scrim: 'rgba(9, 13, 23, 0.55)',
  text: NAVY,
  secondaryText: '#626C7E',
  switchTrack: '#8792A6',

  accent: BLUE,
  accentRim: '#2B53CC',
  accentTint: '#E9EFFF',
  accentText: '#2F59D6',
  destructive: '#C53832',
  textOnFill: WHITE,

  goodTint: '#E7F8F1',
  goodText: '#0B5D41',
  cautionTint: '#FBEFD9',
  cautionText: '#7F4E0B',
  alarmTint: '#FCEAEA',
  alarmText: '#B02C27',

  hero: NAVY,
  heroStrip: '#232F47',
  heroLine: '#2E3B57',
  heroText: WHITE,
  heroSecondaryText: '#8FA9F8',
  heroGood: '#34D399',
  heroCaution: '#FBBF57',
  heroAlarm: '#FF9791',

  mapPaper: '#FAFBFE',
  mapGrid: '#E6EBF4',
  trail: BLUE,
  estimatedTrail: '#8FA9F8',

  blackout: '#000000',
  blackoutText: '#9AA6BC',
};

export type Palette = Record<keyof typeof LIGHT, string>;

export const DARK: Palette = {
  ...LIGHT,
  page: '#0B101C',
  panel: '#151D2E',
  border: '#28344D',
  field: '#212C43',
  quiet: '#212C43',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#EEF2FA',
  secondaryText: '#9FABC2',
  switchTrack: '#66738D',

  accentTint: '#1D2B52',
  accentText: '#8FA9F8',

  goodTint: '#11332B',
  goodText: '#6EE7B7',
  cautionTint: '#382B12',
  cautionText: '#FBC970',
  alarmTint: '#3F1C20',
  alarmText: '#FF9791',

  mapPaper: '#111828',
  mapGrid: '#1F2A40',
  trail: '#4D79F6',
  estimatedTrail: '#B7C8FC',
};
