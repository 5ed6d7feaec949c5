import { useNavigation } from '@react-navigation/native';
import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import SpotPhoto from '@/components/SpotPhoto';
import { spotTitle } from '@/components/spotTitle';
import Icon from '@/components/ui/Icon';
import IconBadge from '@/components/ui/IconBadge';
import Panel from '@/components/ui/Panel';
import Row from '@/components/ui/Row';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { minutesParked, type Spot } from '@/domain/spot';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

type Props = { spot: Spot; todayMs: number; onDelete(spot: Spot): void };

export default function HistoryRow({ spot, todayMs, onDelete }: Props): ReactNode {
  const words = useWording();
  const { t, format } = words;
  const navigation = useNavigation();
  const backgroundColor = usePalette().destructive;
  const swipeable = useRef<SwipeableMethods>(null);
  const title = spotTitle(spot, words);
  const summary = t('history.summary', {
    when: format.past(Date.parse(spot.createdAt), todayMs),
    duration: format.duration(minutesParked(spot, todayMs)),
  });

  // The list hands this row on to other spots, which must not inherit an open swipe.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [spot.id]);
  useLayoutEffect(() => swipeable.current?.reset(), [spot.id]);

  function askToDelete(): void {
    swipeable.current?.close();
    onDelete(spot);
  }

  const deleteButton = (): ReactNode => (
    <Touchable
      aria-hidden={!isSwiped}
      label={t('history.delete')}
      onPress={askToDelete}
      style={[styles.delete, { backgroundColor }]}
    >
      <Icon name="trash-outline" color="textOnFill" />
      <Text variant="small" color="textOnFill">
        {t('history.delete')}
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      ref={swipeable}
      testID={`swipe-${spot.id}`}
      renderRightActions={deleteButton}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.row}
    >
      <Panel>
        <Touchable
          label={`${title}, ${summary}`}
          onPress={() => !isSwiped && navigation.navigate('PastSpot', { spot })}
          accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
          onAccessibilityAction={askToDelete}
        >
          <Row
            title={title}
            hint={summary}
            picture={
              spot.photoPath ? (
                <SpotPhoto name={spot.photoPath} size="thumbnail" />
              ) : (
                <IconBadge icon="car-outline" size={SIZE.button} />
              )
            }
          >
            <Icon name="chevron-forward" color="secondaryText" />
          </Row>
        </Touchable>
      </Panel>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACE.lg, marginTop: SPACE.md },
  delete: {
    alignItems: 'center',
    marginLeft: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    borderRadius: RADIUS.panel,
  },
});
