import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { usePalette, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decoration only: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}
