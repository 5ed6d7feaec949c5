import { useColorScheme } from 'react-native';
import { DARK, LIGHT, type Palette } from './palette';

export { FONT, RADIUS, SIZE, SPACE, TYPE } from './metrics';
export type { Palette };
export type ColorName = keyof Palette;

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? DARK : LIGHT;
}
