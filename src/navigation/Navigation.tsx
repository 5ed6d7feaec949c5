import {
  CommonActions,
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { destinationChanged } from '@/store/shell/slice';
import { usePalette } from '@/theme';
import RootStack from './RootStack';

/** A request starts the stack afresh, which closes whatever was left open. */
const STACKS = { Park: [{ name: 'Tabs' }], Find: [{ name: 'Tabs' }, { name: 'Find' }] };

export default function Navigation(): ReactNode {
  const dispatch = useAppDispatch();
  const navigator = useNavigationContainerRef();
  const theme = useNavigationTheme();
  const launch = useAppSelector((state) => state.shell.launch);
  const destination = useAppSelector((state) => state.shell.destination);
  const [isReady, setIsReady] = useState(false);

  // Links go through the store and not a `linking` table, as where they lead depends on the data.
  useEffect(() => {
    if (!isReady || !destination) return;
    dispatch(destinationChanged(null));
    if (destination === 'Find' && navigator.getCurrentRoute()?.name === 'Find') return;
    navigator.dispatch(CommonActions.reset({ routes: STACKS[destination] }));
  }, [destination, dispatch, isReady, navigator]);

  function reveal(): void {
    setIsReady(true);
    hideSplash();
  }

  if (launch === 'loading') return null;
  return (
    <NavigationContainer ref={navigator} theme={theme} onReady={reveal}>
      <RootStack launch={launch} />
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const palette = usePalette();
  return useMemo(() => {
    const { accentText, page, panel, text, border } = palette;
    const colors = {
      ...base.colors,
      primary: accentText,
      background: page,
      card: panel,
      text,
      border,
    };
    return { ...base, colors };
  }, [base, palette]);
}
