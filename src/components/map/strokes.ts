import type { StrokeKind } from '@/domain/trail/sketch';
import type { ColorName } from '@/theme';

export const STROKE_WIDTH = 4;
export const DOT_SPACING = 10;

export const STROKE_COLORS: Record<StrokeKind, ColorName> = {
  recorded: 'trail',
  estimated: 'estimatedTrail',
  gap: 'trail',
};
