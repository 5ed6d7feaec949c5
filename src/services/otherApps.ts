import { Linking, Share } from 'react-native';

export type OtherApps = {
  openUrl(url: string): Promise<unknown>;
  share(message: string): Promise<unknown>;
};

export const phoneOtherApps: OtherApps = {
  openUrl: (url) => Linking.openURL(url),
  share: (message) => Share.share({ message }),
};
