import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import App from '@/App';
import StreetMap from '@/components/map/StreetMap';
import Viewfinder from '@/components/Viewfinder';
import { createWording } from '@/i18n/wording';
import { silentSink } from '@/services/analyticsSink';
import { phoneCamera } from '@/services/camera';
import { phoneClock } from '@/services/clock';
import { phoneCrashes } from '@/services/crashes';
import { createPhoneDatabaseFile } from '@/services/databaseFile';
import { phoneDisplay } from '@/services/display';
import { phoneExactAlarms } from '@/services/exactAlarms';
import { phoneGeocoder } from '@/services/geocoder';
import { phoneHaptics } from '@/services/haptics';
import { phoneLifecycle } from '@/services/lifecycle';
import { readPhoneLocale } from '@/services/locale';
import { phoneLocation } from '@/services/location';
import { phoneNetwork } from '@/services/network';
import { createPhoneNotifier } from '@/services/notifier';
import { phoneOtherApps } from '@/services/otherApps';
import { phoneSurfaces } from '@/services/phoneSurfaces';
import { phonePhotos } from '@/services/photos';
import { phoneRequests } from '@/services/requests';
import { phoneSensors } from '@/services/sensors';
import type { Views } from '@/services/Views';
import { startRuntime } from '@/store/runtime';

void preventAutoHideAsync();

const locale = readPhoneLocale();

const runtime = startRuntime({
  analyticsSink: silentSink,
  camera: phoneCamera,
  clock: phoneClock,
  crashes: phoneCrashes,
  databaseFile: createPhoneDatabaseFile(),
  display: phoneDisplay,
  exactAlarms: phoneExactAlarms,
  geocoder: phoneGeocoder,
  haptics: phoneHaptics,
  lifecycle: phoneLifecycle,
  locale,
  location: phoneLocation,
  network: phoneNetwork,
  newId: randomUUID,
  notifier: createPhoneNotifier(createWording(locale).t('reminder.channel')),
  otherApps: phoneOtherApps,
  photos: phonePhotos,
  requests: phoneRequests,
  sensors: phoneSensors,
  surfaces: phoneSurfaces,
});

// Android's map crashes the app when it is mounted without a Google key.
const hasStreetMap = Platform.OS === 'ios' || Boolean(process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY);

const views: Views = { StreetMap: hasStreetMap ? StreetMap : null, Viewfinder };

registerRootComponent(() => createElement(App, { runtime, views }));
