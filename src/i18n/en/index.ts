import { common, map, notice, recovery } from './common';
import { find } from './find';
import { history } from './history';
import { measures } from './measures';
import { meter, reminder } from './meter';
import { height, onboarding, privacy, settings } from './settings';
import { details, location, photo, spot, walk } from './spot';
import { surfaces } from './surfaces';

export const en = {
  common,
  details,
  find,
  height,
  history,
  location,
  map,
  measures,
  meter,
  notice,
  onboarding,
  photo,
  privacy,
  recovery,
  reminder,
  settings,
  spot,
  surfaces,
  walk,
} as const;
