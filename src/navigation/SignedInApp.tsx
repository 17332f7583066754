import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';

import { OutboxProvider } from '@/contexts/OutboxContext';
import { ServerEventsProvider } from '@/contexts/ServerEventsContext';
import { OverlayProvider, useTheme } from '@/design-system';

import { navigationRef } from './navigationRef';

interface SignedInAppProps extends PropsWithChildren {
  initialState?: InitialState;
}

/** The providers of one session. `children` is the navigator. */
export function SignedInApp({ initialState, children }: SignedInAppProps) {
  const { isRtl } = useTheme();

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      theme={useNavigationTheme()}
      direction={isRtl ? 'rtl' : 'ltr'}
    >
      <ServerEventsProvider>
        <OutboxProvider>
          <OverlayProvider>{children}</OverlayProvider>
        </OutboxProvider>
      </ServerEventsProvider>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors, isDark]);
}
