import type { ViewfinderProps, Views } from '@/services/Views';
import { Image } from 'expo-image';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { baySign } from './baySign';
import type { StandInPhotos } from './photos';

/** With no street map the app draws its grid, as on Android without a key. */
export function createViews(photos: StandInPhotos): Views {
  function Viewfinder({ torch, onReady }: ViewfinderProps): ReactNode {
    const uri = baySign('B14', torch);
    useEffect(() => {
      async function shoot(): Promise<string> {
        photos.shots.add(uri);
        return uri;
      }
      onReady({ shoot });
    }, [onReady, uri]);
    return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
  }
  return { StreetMap: null, Viewfinder };
}
