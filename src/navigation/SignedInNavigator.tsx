import { createStackNavigator } from '@react-navigation/stack';

import { useStackTransitions } from '@/design-system';
import { useAccountLocale } from '@/hooks/useAccountLocale';
import { useMailboxEviction } from '@/hooks/useMailboxEviction';
import { useNotifications } from '@/hooks/useNotifications';
import { useSendOutcomeToasts } from '@/hooks/useSendOutcomeToasts';
import { useShareOpener } from '@/hooks/useShareOpener';
import { useThreadUpdateErrorToast } from '@/hooks/useThreadUpdateErrorToast';
import { AccountsScreen } from '@/screens/accounts/AccountsScreen';
import { ImapFormScreen } from '@/screens/accounts/ImapFormScreen';
import { MailboxSettingsScreen } from '@/screens/accounts/MailboxSettingsScreen';
import { ComposerScreen } from '@/screens/composer/ComposerScreen';
import { ContactFormScreen } from '@/screens/contact/ContactFormScreen';
import { ContactScreen } from '@/screens/contact/ContactScreen';
import { DraftsScreen } from '@/screens/drafts/DraftsScreen';
import { ThreadListScreen } from '@/screens/inbox/ThreadListScreen';
import { SearchScreen } from '@/screens/search/SearchScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { NotificationSettingsScreen } from '@/screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { SortingRulesScreen } from '@/screens/settings/SortingRulesScreen';
import { ToneScreen } from '@/screens/settings/ToneScreen';
import { InviteMemberScreen } from '@/screens/team/InviteMemberScreen';
import { TeamFormScreen } from '@/screens/team/TeamFormScreen';
import { TeamSettingsScreen } from '@/screens/team/TeamSettingsScreen';
import { ThreadScreen } from '@/screens/thread/ThreadScreen';

import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<RootStackParamList>();

export function SignedInNavigator() {
  const transitions = useStackTransitions();
  useAccountLocale();
  useMailboxEviction();
  useThreadUpdateErrorToast();
  useSendOutcomeToasts();
  useShareOpener();
  useNotifications();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, ...transitions.push }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ThreadList" component={ThreadListScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Thread" component={ThreadScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="ContactForm" component={ContactFormScreen} />
      <Stack.Screen name="TeamSettings" component={TeamSettingsScreen} />
      <Stack.Screen name="TeamForm" component={TeamFormScreen} />
      <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
      <Stack.Screen
        name="Composer"
        component={ComposerScreen}
        options={transitions.modal}
        // A draft is open at most once, also after a double tap.
        getId={({ params }) => (params.mode === 'draft' ? params.draftId : undefined)}
      />
      <Stack.Screen name="Drafts" component={DraftsScreen} />
      <Stack.Screen name="Accounts" component={AccountsScreen} />
      <Stack.Screen name="ImapForm" component={ImapFormScreen} />
      <Stack.Screen name="MailboxSettings" component={MailboxSettingsScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Tone" component={ToneScreen} />
      <Stack.Screen name="SortingRules" component={SortingRulesScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
    </Stack.Navigator>
  );
}
