import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import Sheet from '@/components/ui/Sheet';
import Text from '@/components/ui/Text';
import { HIGHEST_LEVEL, LOWEST_LEVEL } from '@/domain/position/level';
import { shownLevel, type Spot } from '@/domain/spot';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppDispatch } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { setLevelByHand } from '@/store/parking/details';
import { SPACE } from '@/theme';

type Props = { spot: Spot; onClose(): void };

export default function LevelSheet({ spot, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const [level, setLevel] = useState(shownLevel(spot) ?? 0);
  useAnnouncement(format.level(level));

  function choose(handSetLevel: number | null): void {
    void dispatch(setLevelByHand(spot.id, handSetLevel));
    onClose();
  }

  const undoLabel =
    spot.level === null
      ? t('details.clearLevel')
      : t('details.useMeasured', { level: format.levelNumber(spot.level) });

  return (
    <Sheet title={t('details.levelTitle')} closeLabel={t('common.cancel')} onClose={onClose}>
      <View style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t('details.levelDown')}
          fill="quiet"
          disabled={level <= LOWEST_LEVEL}
          onPress={() => setLevel(level - 1)}
        />
        <Text variant="title" centred style={styles.level}>
          {format.level(level)}
        </Text>
        <IconButton
          icon="add"
          label={t('details.levelUp')}
          fill="quiet"
          disabled={level >= HIGHEST_LEVEL}
          onPress={() => setLevel(level + 1)}
        />
      </View>
      <Button kind="filled" label={t('common.save')} onPress={() => choose(level)} />
      {spot.handSetLevel !== null && <Button label={undoLabel} onPress={() => choose(null)} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  level: { flex: 1 },
});
