import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHostPage } from '@/hooks/useHostPage';
import { useIsWide } from '@/hooks/useIsWide';
import { SchemeContext, useChosenScheme } from '@/hooks/useTheme';
import { PALETTES } from '@/theme';
import { ToastView } from '@/ui/ToastView';

import { FooterNote } from './FooterNote';
import { TABS, TabShelf } from './TabShelf';
import { prefetchLaterParts } from './useLaterParts';

const AFTER_FIRST_PAINT_MS = 100;

/** A hidden tab is unmounted, so it does no work and screen readers never meet it. */
function WhileFocused({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

export function AppShell() {
  const scheme = useChosenScheme();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    const timer = setTimeout(prefetchLaterParts, AFTER_FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!useHostPage(scheme)) return null;

  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Tabs
          tabBar={(props) => <TabShelf {...props} />}
          screenLayout={({ children }) => <WhileFocused>{children}</WhileFocused>}
          screenOptions={{
            headerShown: false,
            tabBarPosition: isWide ? 'left' : 'bottom',
            sceneStyle: { backgroundColor: PALETTES[scheme].page },
          }}
        >
          {TABS.map(({ route }) => (
            <Tabs.Screen key={route} name={route} />
          ))}
        </Tabs>
        {isWide && <FooterNote inset={bottom} />}
        <ToastView />
      </GestureHandlerRootView>
    </SchemeContext>
  );
}
