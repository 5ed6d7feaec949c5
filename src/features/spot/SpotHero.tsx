import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spotTitle } from '@/components/spotTitle';
import Hero from '@/components/ui/Hero';
import IconButton from '@/components/ui/IconButton';
import Text from '@/components/ui/Text';
import type { Spot } from '@/domain/spot';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { share } from '@/store/device/otherApps';
import { SPACE } from '@/theme';
import ParkedSince from './ParkedSince';
import { pinCaveat } from './pinCaveat';
import { shareMessage } from './shareMessage';

type Props = { spot: Spot; children: ReactNode };

const LONGEST_LARGE_TITLE = 16;

export default function SpotHero({ spot, children }: Props): ReactNode {
  const words = useWording();
  const { t } = words;
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const timer = useAppSelector((state) => state.meter.timer);
  const title = spotTitle(spot, words);
  const caveat = pinCaveat(spot, words);

  return (
    <Hero>
      <View>
        <View style={styles.topLine}>
          <ParkedSince spot={spot} />
          <IconButton
            icon="share-outline"
            label={t('spot.share')}
            color="heroText"
            onPress={() =>
              dispatch(share(shareMessage({ spot, timer, nowMs: clock.now() }, words)))
            }
          />
        </View>
        <Text
          variant={title.length > LONGEST_LARGE_TITLE ? 'title' : 'display'}
          color="heroText"
          role="heading"
        >
          {title}
        </Text>
        {caveat && (
          <Text variant="small" color="heroSecondaryText">
            {caveat}
          </Text>
        )}
      </View>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  topLine: {
    flexDirection: 'row',
    alignItems: 'center',
    // The share button's touch area reaches into the hero's padding.
    marginTop: -SPACE.md,
    marginRight: -SPACE.md,
    marginBottom: -SPACE.xs,
  },
});
