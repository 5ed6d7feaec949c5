import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path, Polyline } from 'react-native-svg';
import { ORIGIN, type Offset } from '@/domain/geometry';
import type { Stroke } from '@/domain/trail/sketch';
import { useWording } from '@/hooks/useWording';
import { SPACE, usePalette } from '@/theme';
import Text from '../ui/Text';
import { frameAround, roundLengthM } from './frame';
import MapMarker, { MARKER_SIZE } from './MapMarker';
import { DOT_SPACING, STROKE_COLORS, STROKE_WIDTH } from './strokes';

type Props = { sketch: Stroke[]; walker: Offset | null };

type Size = { width: number; height: number };

const MARGIN = MARKER_SIZE + SPACE.lg;
/** Kept clear on the right, for the scale and the switch to the street map. */
const GUTTER = 56;
const WIDEST_SQUARE = 72;

/** The trail on squared paper, north up. It needs no network and no coordinates. */
export default function Grid({ sketch, walker }: Props): ReactNode {
  const { t, format, units } = useWording();
  const palette = usePalette();
  const [size, setSize] = useState<Size>({ width: 320, height: 160 });

  const frame = frameAround(sketch, walker);
  const pointsPerM = Math.min(
    Math.max(MARGIN, size.width - GUTTER - MARGIN) / frame.widthM,
    Math.max(MARGIN, size.height - MARGIN) / frame.heightM,
  );
  const x = ({ eastM }: Offset): number =>
    (size.width - GUTTER) / 2 + (eastM - frame.eastM) * pointsPerM;
  const y = ({ northM }: Offset): number => size.height / 2 - (northM - frame.northM) * pointsPerM;
  const centredOn = (offset: Offset): ViewStyle => ({
    position: 'absolute',
    left: x(offset) - MARKER_SIZE / 2,
    top: y(offset) - MARKER_SIZE / 2,
  });
  const squareM = roundLengthM(WIDEST_SQUARE / pointsPerM, units);

  return (
    <View
      accessible
      role="img"
      aria-label={t('map.label')}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={size.width} height={size.height}>
        <Path d={ruling(size, squareM * pointsPerM)} stroke={palette.mapGrid} />
        {sketch.map(({ kind, vertices }, index) => (
          <Polyline
            key={`${kind}-${index}`}
            testID={`${kind}-line`}
            points={vertices.map((vertex) => `${x(vertex)},${y(vertex)}`).join(' ')}
            fill="none"
            stroke={palette[STROKE_COLORS[kind]]}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={kind === 'gap' ? [0.1, DOT_SPACING] : undefined}
          />
        ))}
      </Svg>
      <View style={styles.scale}>
        <Text variant="tiny" color="secondaryText">
          {format.distance(squareM, units)}
        </Text>
        <View
          style={[styles.bar, { width: squareM * pointsPerM, borderColor: palette.secondaryText }]}
        />
      </View>
      {walker && (
        <View style={centredOn(walker)}>
          <MapMarker of="walker" />
        </View>
      )}
      <View style={centredOn(ORIGIN)}>
        <MapMarker of="car" />
      </View>
    </View>
  );
}

function ruling({ width, height }: Size, square: number): string {
  let path = '';
  for (let x = square; x < width; x += square) path += `M${x} 0V${height}`;
  for (let y = square; y < height; y += square) path += `M0 ${y}H${width}`;
  return path;
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', right: SPACE.md, bottom: SPACE.sm, alignItems: 'center' },
  bar: { height: SPACE.xs, borderWidth: 1, borderTopWidth: 0 },
});
