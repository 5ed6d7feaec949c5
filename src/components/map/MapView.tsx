import { useIsFocused } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Offset } from '@/domain/geometry';
import { isPlaced, type MaybePlace } from '@/domain/place';
import type { Stroke } from '@/domain/trail/sketch';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useWording } from '@/hooks/useWording';
import { gridChosen } from '@/store/shell/slice';
import { RADIUS, SPACE, usePalette } from '@/theme';
import IconButton from '../ui/IconButton';
import Grid from './Grid';

type Props = { car: MaybePlace; sketch: Stroke[]; walker?: Offset | null };

/** The car and the walk on a street map where there can be one, and on a plain grid otherwise. */
export default function MapView({ car, sketch, walker = null }: Props): ReactNode {
  const { t } = useWording();
  const { StreetMap } = useServices();
  const { mapPaper, border } = usePalette();
  const dispatch = useAppDispatch();
  const { online, foreground } = useAppSelector((state) => state.device);
  const prefersGrid = useAppSelector((state) => state.shell.prefersGrid);
  // Android's map forgets its lines while out of sight, so it is mounted anew on each return.
  const isInSight = useIsFocused() && foreground;
  const showGrid = useCallback(() => dispatch(gridChosen(true)), [dispatch]);
  const hasStreets = StreetMap !== null && online && isPlaced(car);

  return (
    <View style={[styles.frame, { backgroundColor: mapPaper, borderColor: border }]}>
      {hasStreets && !prefersGrid ? (
        isInSight && (
          <StreetMap car={car} sketch={sketch} walker={walker} onUnavailable={showGrid} />
        )
      ) : (
        <Grid sketch={sketch} walker={walker} />
      )}
      {hasStreets && (
        <View style={styles.corner}>
          <IconButton
            icon={prefersGrid ? 'map-outline' : 'grid-outline'}
            label={t(prefersGrid ? 'map.showMap' : 'map.showGrid')}
            color="secondaryText"
            fill="panel"
            onPress={() => dispatch(gridChosen(!prefersGrid))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 144,
    borderWidth: 1,
    borderRadius: RADIUS.panel,
    overflow: 'hidden',
  },
  corner: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
});
