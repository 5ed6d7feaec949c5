import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { statusOf, type Permitted } from './permission';

export const phoneCamera: Permitted = {
  permissionStatus: async () => statusOf(await Camera.getCameraPermissionsAsync()),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  openSettings: () => Linking.openSettings(),
};
