import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { controlGroups, type ControlGroup } from './controls';
import type { Player } from './Player';

type Props = { player: Player };

function clockTime(timeMs: number): string {
  return new Date(timeMs).toLocaleTimeString('en-GB');
}

export default function Panel({ player }: Props): ReactNode {
  const { clock, notifier, output } = player.stage.phone;
  const delivered = notifier
    .delivered()
    .map(({ title }) => ({ label: title, press: notifier.tap }));
  const pending = notifier
    .pending()
    .map(({ fireAtMs, title }) => `${clockTime(fireAtMs)} ${title}`);
  const lastHaptic = output.haptics.at(-1);
  const readouts = {
    'Pending reminders': pending.join('\n'),
    'Last haptic': lastHaptic && `${lastHaptic.kind} at ${clockTime(lastHaptic.atMs)}`,
    'Last link opened': output.openedUrls.at(-1),
    'Last shared': output.shared.at(-1),
    'Snapshot for widgets and voice': JSON.stringify(output.snapshots.at(-1), null, 1),
  };

  return (
    <ScrollView testID="panel" style={styles.panel} contentContainerStyle={styles.content}>
      <Text testID="player-status" style={styles.title}>
        {clockTime(clock.now())} · {player.isBusy ? 'moving' : 'standing still'}
      </Text>
      {controlGroups(player).map(buttons)}
      {delivered.length > 0 && buttons({ title: 'Delivered reminders', controls: delivered })}
      {Object.entries(readouts).map(([title, text]) => (
        <View key={title}>
          <Text style={styles.title}>{title}</Text>
          <Text style={styles.text}>{text || 'None'}</Text>
        </View>
      ))}
    </ScrollView>
  );
}

function buttons({ title, controls }: ControlGroup): ReactNode {
  return (
    <View key={title}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.row}>
        {controls.map(({ label, isOn, press }) => (
          <Pressable
            key={label}
            role="button"
            testID={`${title}: ${label}`}
            onPress={press}
            style={[styles.button, isOn && styles.on]}
          >
            <Text style={styles.text}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: '#26282D' },
  content: { gap: 10, padding: 16 },
  title: { color: '#B4B9C4', fontSize: 12, fontWeight: 'bold', marginBottom: 4 },
  text: { color: '#FFFFFF', fontSize: 13 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  button: { paddingHorizontal: 8, paddingVertical: 6, borderRadius: 4, backgroundColor: '#41454E' },
  on: { backgroundColor: '#1F6F54' },
});
