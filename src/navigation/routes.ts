import type { NavigatorScreenParams } from '@react-navigation/native';
import type { Spot } from '@/domain/spot';

export type TabRoutes = { Park: undefined; History: undefined; Settings: undefined };

export type Routes = {
  Recovery: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  Find: undefined;
  Meter: undefined;
  Details: { focus: 'note' | 'bay' };
  Camera: undefined;
  Photo: { name: string };
  PastSpot: { spot: Spot };
  Privacy: undefined;
};

declare global {
  namespace ReactNavigation {
    // This is how React Navigation learns the routes, which types every `useNavigation`.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
