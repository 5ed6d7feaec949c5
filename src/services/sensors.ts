import { Accelerometer, Barometer, Gyroscope, Magnetometer, Pedometer } from 'expo-sensors';
import { Linking, Platform } from 'react-native';
import type { Hardware } from '@/domain/access';
import type { Motion, Vector } from '@/domain/position/heading';
import { statusOf, type Permitted } from './permission';
import type { Watch } from './watch';

/** The permission covers steps and pressure. Motion needs none. */
export type Sensors = Permitted & {
  hardware(): Promise<Hardware>;
  watchMotion: Watch<Motion>;
  /** The number of steps since the last report, which comes seconds late. */
  watchSteps: Watch<number>;
  /** In hPa, about once a second. */
  watchPressure: Watch<number>;
};

const MOTION_INTERVAL_MS = 50;
const PRESSURE_INTERVAL_MS = 1000;
/** Both report in g, but lying face up reads −1 on iOS and +1 on Android. */
const ACCEL_TO_MPS2 = Platform.OS === 'ios' ? -9.80665 : 9.80665;

export const phoneSensors: Sensors = {
  // The barometer needs the same permission on iOS, though it always claims to have it.
  permissionStatus: async () => statusOf(await Pedometer.getPermissionsAsync()),
  requestPermission: () => Pedometer.requestPermissionsAsync(),
  openSettings: () => Linking.openSettings(),

  async hardware() {
    const [pedometer, compass, barometer] = await Promise.all([
      Pedometer.isAvailableAsync(),
      Magnetometer.isAvailableAsync(),
      Barometer.isAvailableAsync(),
    ]);
    return { pedometer, compass, barometer };
  },

  watchMotion(listener) {
    // A sensor that the phone lacks stays silent, which leaves its reading null.
    let gyro: Vector | null = null;
    let mag: Vector | null = null;
    for (const sensor of [Gyroscope, Magnetometer, Accelerometer]) {
      sensor.setUpdateInterval(MOTION_INTERVAL_MS);
    }
    const subscriptions = [
      Gyroscope.addListener(({ x, y, z }) => (gyro = [x, y, z])),
      Magnetometer.addListener(({ x, y, z }) => (mag = [x, y, z])),
      Accelerometer.addListener(({ x, y, z }) => {
        const accel: Vector = [x * ACCEL_TO_MPS2, y * ACCEL_TO_MPS2, z * ACCEL_TO_MPS2];
        if (mag) listener({ accel, gyro, mag });
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  watchSteps(listener) {
    // The library reports a running total. Android's first says 1 before any step is taken.
    let counted = Platform.OS === 'android' ? null : 0;
    const subscription = Pedometer.watchStepCount(({ steps }) => {
      if (counted !== null && steps > counted) listener(steps - counted);
      counted = steps;
    });
    return () => subscription.remove();
  },

  watchPressure(listener) {
    Barometer.setUpdateInterval(PRESSURE_INTERVAL_MS);
    const subscription = Barometer.addListener(({ pressure }) => listener(pressure));
    return () => subscription.remove();
  },
};
