import { CameraView } from 'expo-camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ViewfinderProps } from '@/services/Views';

/** Plenty for reading a sign, at a fraction of the size. */
const JPEG_QUALITY = 0.6;

/** The phone's camera. Only the phone's entry point imports it. */
export default function Viewfinder({ torch, onReady, onError }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);

  async function shoot(): Promise<string> {
    // With `exif` and `skipProcessing` left off, the file carries no position or other metadata.
    const picture = await camera.current!.takePictureAsync({ quality: JPEG_QUALITY });
    return picture.uri;
  }

  return (
    <CameraView
      ref={camera}
      enableTorch={torch}
      onCameraReady={() => onReady({ shoot })}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
