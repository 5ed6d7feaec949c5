import App from '@/App';
import { memo, useEffect, useReducer, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import Panel from './Panel';
import type { Player } from './Player';

type Props = { player: Player };

const PHONE = { width: 390, height: 844 };
const PANEL_WIDTH = 360;
const REDRAW_EVERY_MS = 200;

const StillApp = memo(App);

/** The app beside the panel. On a narrow screen the panel hides behind a tab. */
export default function Workbench({ player }: Props): ReactNode {
  const isWide = useWindowDimensions().width >= PHONE.width + PANEL_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const { launches, phone, runtime } = player.stage;

  // The stand-ins are plain objects, so the panel looks at them again a few times a second.
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(redraw, REDRAW_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.bench}>
      <View testID="app" style={[styles.fill, isWide && styles.phone]}>
        <StillApp key={launches} runtime={runtime} views={player.views} />
        {!phone.foreground.value && (
          <View style={[StyleSheet.absoluteFill, styles.away]}>
            <Text style={styles.label}>In the background</Text>
          </View>
        )}
      </View>
      <View style={isWide ? styles.beside : [StyleSheet.absoluteFill, !isOpen && styles.hidden]}>
        <Panel player={player} />
      </View>
      {!isWide && (
        <Pressable
          role="button"
          testID="panel-tab"
          onPress={() => setIsOpen(!isOpen)}
          style={styles.tab}
        >
          <Text style={styles.label}>{isOpen ? 'App' : 'Dev'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bench: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#26282D' },
  fill: { flex: 1 },
  phone: { maxWidth: PHONE.width, maxHeight: PHONE.height },
  beside: { width: PANEL_WIDTH },
  hidden: { display: 'none' },
  away: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#000000CC' },
  tab: { position: 'absolute', top: '40%', right: 0, padding: 8, backgroundColor: '#1F6F54' },
  label: { color: '#FFFFFF' },
});
