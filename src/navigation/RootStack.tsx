import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import SheetHost from '@/components/ui/SheetHost';
import type { Spot } from '@/domain/spot';
import { useAppSelector } from '@/hooks/useStore';
import CameraScreen from '@/screens/CameraScreen';
import DetailsScreen from '@/screens/DetailsScreen';
import FindScreen from '@/screens/FindScreen';
import MeterScreen from '@/screens/MeterScreen';
import OnboardingScreen from '@/screens/OnboardingScreen';
import PastSpotScreen from '@/screens/PastSpotScreen';
import PhotoScreen from '@/screens/PhotoScreen';
import PrivacyScreen from '@/screens/PrivacyScreen';
import RecoveryScreen from '@/screens/RecoveryScreen';
import type { LaunchFailure } from '@/store/shell/slice';
import type { Routes } from './routes';
import Tabs from './Tabs';

type Props = { launch: 'ready' | LaunchFailure };

const Stack = createNativeStackNavigator<Routes>();

/** Full screen, since Android's form sheet can always be dragged away, which fights the dial. */
const SHEET = { presentation: 'fullScreenModal' } as const;

export default function RootStack({ launch }: Props): ReactNode {
  const onboarded = useAppSelector((state) => state.settings.onboarded);
  const spot = useAppSelector((state) => state.parking.spot);
  const animation = useReducedMotion() ? 'none' : 'default';

  function screens(): ReactNode {
    if (launch !== 'ready') {
      return (
        <Stack.Screen name="Recovery">{() => <RecoveryScreen failure={launch} />}</Stack.Screen>
      );
    }
    if (!onboarded) return <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
    return (
      <>
        <Stack.Screen name="Tabs" component={Tabs} options={{ animation: 'none' }} />
        <Stack.Screen name="PastSpot" component={PastSpotScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Photo" component={PhotoScreen} options={SHEET} />
        {spot && screensOf(spot)}
      </>
    );
  }

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => <SheetHost>{children}</SheetHost>}
    >
      {screens()}
    </Stack.Navigator>
  );
}

/** These exist only while their spot is the active one, so ending it closes them. */
function screensOf(spot: Spot): ReactNode {
  return (
    <Stack.Group navigationKey={spot.id}>
      <Stack.Screen name="Find">{() => <FindScreen spot={spot} />}</Stack.Screen>
      <Stack.Screen name="Meter" options={SHEET}>
        {() => <MeterScreen spot={spot} />}
      </Stack.Screen>
      <Stack.Screen name="Camera" options={SHEET}>
        {() => <CameraScreen spot={spot} />}
      </Stack.Screen>
      <Stack.Screen name="Details" options={SHEET}>
        {({ route }) => <DetailsScreen spot={spot} focus={route.params.focus} />}
      </Stack.Screen>
    </Stack.Group>
  );
}
