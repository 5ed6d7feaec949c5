import { memo, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline, type LatLng } from 'react-native-maps';
import { isPlaced, type Place } from '@/domain/place';
import type { Stroke } from '@/domain/trail/sketch';
import { usePalette } from '@/theme';
import { DOT_SPACING, STROKE_COLORS, STROKE_WIDTH } from './strokes';

type Props = { stroke: Stroke };

/** Android measures a dash pattern in raw pixels, and iOS in points. Round caps make it dots. */
const DOTS = [1, DOT_SPACING].map(
  (length) => length * (Platform.OS === 'android' ? PixelRatio.get() : 1),
);

export function toLatLng({ lat, lon }: Place): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Memoised, because the native map builds a line anew on every change. */
export default memo(function StreetLine({ stroke: { kind, vertices } }: Props): ReactNode {
  const color = usePalette()[STROKE_COLORS[kind]];
  if (vertices.length < 2) return null;
  return (
    <Polyline
      coordinates={vertices.filter(isPlaced).map(toLatLng)}
      strokeColor={color}
      strokeWidth={STROKE_WIDTH}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={kind === 'gap' ? DOTS : undefined}
    />
  );
});
