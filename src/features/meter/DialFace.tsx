import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { toRadians } from '@/domain/geometry';
import { MINUTES_PER_HOUR } from '@/domain/time';
import { usePalette } from '@/theme';
import { angleOf, STEP_MIN, TURN_MIN } from './dialTurn';

type Props = { minutes: number; size: number };

// The face is drawn 200 units across, about its own centre.
const VIEW_BOX = '-100 -100 200 200';
const RING = { radius: 86, width: 14 };
const KNOB_RADIUS = 12;

function pointAt(minutes: number, radius: number): [x: number, y: number] {
  const radians = toRadians(angleOf(minutes));
  return [radius * Math.sin(radians), -radius * Math.cos(radians)];
}

const TICKS = Array.from({ length: TURN_MIN / STEP_MIN }, (_, step) => {
  const minutes = step * STEP_MIN;
  const innerRadius = minutes % MINUTES_PER_HOUR === 0 ? 68 : 72;
  return `M${pointAt(minutes, innerRadius)}L${pointAt(minutes, 75)}`;
}).join('');

/** In two halves, since one SVG arc cannot make a full circle. */
function arcTo(minutes: number): string {
  const { radius } = RING;
  const through = (at: number): string => `A${radius} ${radius} 0 0 1 ${pointAt(at, radius)}`;
  return `M${pointAt(0, radius)}${through(minutes / 2)}${through(minutes)}`;
}

export default function DialFace({ minutes, size }: Props): ReactNode {
  const { accent, border, estimatedTrail, panel, switchTrack, textOnFill } = usePalette();
  const thisTurnMin = minutes === 0 ? 0 : ((minutes - 1) % TURN_MIN) + 1;
  const [knobX, knobY] = pointAt(minutes, RING.radius);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <Circle
        r={RING.radius}
        fill={panel}
        stroke={minutes > TURN_MIN ? estimatedTrail : border}
        strokeWidth={RING.width}
      />
      <Path d={TICKS} stroke={switchTrack} strokeWidth={0.6} />
      <Path
        d={arcTo(thisTurnMin)}
        fill="none"
        stroke={accent}
        strokeWidth={RING.width}
        strokeLinecap="round"
      />
      <Circle
        cx={knobX}
        cy={knobY}
        r={KNOB_RADIUS}
        fill={textOnFill}
        stroke={accent}
        strokeWidth={3}
      />
    </Svg>
  );
}
