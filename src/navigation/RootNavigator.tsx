import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePreferences } from '@/contexts/PreferencesContext';
import { useSession } from '@/contexts/SessionContext';
import { OverlayProvider, Spinner } from '@/design-system';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

import type { DeepLink } from './deepLinks';
import { navigationRef } from './navigationRef';
import { SignedInApp } from './SignedInApp';
import { SignedInNavigator } from './SignedInNavigator';
import { useDeepLink } from './useDeepLink';
import { useInitialState } from './useInitialState';

interface FlowProps {
  link: DeepLink | undefined;
  clearLink: () => void;
}

export function RootNavigator() {
  const { session } = useSession();
  const deepLink = useDeepLink();

  return session ? <SignedInFlow {...deepLink} /> : <SignedOutFlow {...deepLink} />;
}

function SignedOutFlow({ link, clearLink }: FlowProps) {
  const { preferences, updatePreferences } = usePreferences();
  const { signOutReason } = useSession();
  const signInLink = link?.kind === 'signIn' ? link : undefined;

  useEffect(() => {
    if (signInLink) updatePreferences({ hasSeenOnboarding: true });
  }, [signInLink, updatePreferences]);

  if (!preferences.hasSeenOnboarding && !signOutReason) {
    return <OnboardingScreen onFinish={() => updatePreferences({ hasSeenOnboarding: true })} />;
  }
  return (
    <OverlayProvider>
      <SignInScreen link={signInLink} onLinkHandled={clearLink} />
    </OverlayProvider>
  );
}

function SignedInFlow({ link, clearLink }: FlowProps) {
  const { t } = useTranslation();
  const initialState = useInitialState();

  useEffect(() => {
    if (!initialState || !link) return;
    if (link.kind === 'thread') navigationRef.navigate('Thread', { threadId: link.threadId });
    clearLink();
  }, [initialState, link, clearLink]);

  if (!initialState) {
    return (
      <View style={styles.loading}>
        <Spinner label={t('common.loading')} />
      </View>
    );
  }
  return (
    <SignedInApp initialState={initialState}>
      <SignedInNavigator />
    </SignedInApp>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center' },
});
