import { measures } from './measures';
import { meter, reminder } from './meter';
import { surfaces } from './surfaces';

export const en = { measures, meter, reminder, surfaces } as const;
