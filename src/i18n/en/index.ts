import { measures } from './measures';
import { surfaces } from './surfaces';

export const en = { measures, surfaces } as const;
