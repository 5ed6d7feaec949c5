import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/theme';

type Props = { scene: keyof typeof SCENES };

/** Both run from the parking sign at the bottom left to the walker at the top right. */
const SCENES = {
  street: {
    walls: 'M14 14h92v84H14ZM134 14h62v42h-62ZM134 84h92v62h-92Z',
    trail: 'M34 126h86V70h90V24',
  },
  garage: {
    walls: 'M6 44h140M176 44h58M6 98h86M124 98h110M6 152h228',
    trail: 'M34 126h50l34-52h22l34-50h36',
  },
};

const LETTER_P = 'M29 135v-18h7a5.5 5.5 0 0 1 0 11h-7';

export default function TrailPicture({ scene }: Props): ReactNode {
  const { accent, heroLine, heroSecondaryText, heroText } = usePalette();
  const { walls, trail } = SCENES[scene];
  return (
    <View aria-hidden style={styles.picture}>
      <Svg
        viewBox="0 0 240 160"
        width="100%"
        height="100%"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={StyleSheet.absoluteFill}
      >
        <Path d={walls} stroke={heroLine} strokeWidth={3} />
        <Path d={trail} stroke={heroSecondaryText} strokeWidth={5} strokeDasharray={[0.1, 11]} />
        <Circle cx={34} cy={126} r={19} fill={accent} />
        <Path d={LETTER_P} stroke={heroText} strokeWidth={3.5} />
        <Circle cx={210} cy={24} r={15} fill={accent} opacity={0.3} />
        <Circle cx={210} cy={24} r={7} fill={accent} stroke={heroText} strokeWidth={2.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { flexGrow: 1, minHeight: 72 } });
