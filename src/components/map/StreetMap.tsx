import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useColorScheme } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';
import { placeAt } from '@/domain/place';
import type { StreetMapProps } from '@/services/Views';
import { frameAround, regionOf } from './frame';
import MapMarker from './MapMarker';
import StreetLine, { toLatLng } from './StreetLine';

const TILES_TIMEOUT_MS = 15_000;
const CENTRED = { x: 0.5, y: 0.5 };

/** The platform's own map. Only the phone's entry point imports it. */
export default function StreetMap({
  car,
  sketch,
  walker,
  onUnavailable,
}: StreetMapProps): ReactNode {
  const { t } = useTranslation();
  const map = useRef<NativeMap>(null);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Only Google's map says when its tiles have come.
  const [awaitsTiles, setAwaitsTiles] = useState(Platform.OS === 'android');

  const { eastM, northM, widthM, heightM } = frameAround(sketch, walker);
  const region = useMemo(
    () => regionOf({ eastM, northM, widthM, heightM }, car),
    [car, eastM, northM, widthM, heightM],
  );

  useEffect(() => {
    map.current?.animateToRegion(region);
  }, [region]);

  useEffect(() => {
    if (!awaitsTiles) return;
    const timer = setTimeout(onUnavailable, TILES_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [awaitsTiles, onUnavailable]);

  // The native maps lose track of a child put in before others. A key that covers every earlier
  // stroke too means that children only ever change at the end.
  const kinds = sketch.map((stroke) => stroke.kind[0]).join('');

  return (
    <NativeMap
      ref={map}
      initialRegion={region}
      userInterfaceStyle={scheme}
      accessibilityLabel={t('map.label')}
      // It frames the whole walk by itself, and a drag on it must scroll the page.
      scrollEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={() => setAwaitsTiles(false)}
      style={StyleSheet.absoluteFill}
    >
      <Marker
        coordinate={toLatLng(walker ? placeAt(walker, car) : car)}
        anchor={CENTRED}
        opacity={walker ? 1 : 0}
      >
        <MapMarker of="walker" />
      </Marker>
      <Marker coordinate={toLatLng(car)} anchor={CENTRED} zIndex={1}>
        <MapMarker of="car" />
      </Marker>
      {sketch.map((stroke, index) => (
        <StreetLine key={kinds.slice(0, index + 1)} stroke={stroke} />
      ))}
    </NativeMap>
  );
}
