import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabBarItem } from '@/design-system';
import { FollowUpsScreen } from '@/screens/followUps/FollowUpsScreen';
import { InboxScreen } from '@/screens/inbox/InboxScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <NavigatorTabBar {...props} />}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="FollowUps" component={FollowUpsScreen} />
      <Tab.Screen name="Team" component={TeamScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabs: TabBarItem<keyof TabParamList>[] = [
    { value: 'Inbox', icon: 'inbox', label: t('common.tabs.inbox') },
    { value: 'FollowUps', icon: 'clock', label: t('common.tabs.followUps') },
    { value: 'Team', icon: 'users', label: t('common.tabs.team') },
    { value: 'Settings', icon: 'settings', label: t('common.tabs.settings') },
  ];

  function selectTab(name: string) {
    // useScrollToTop listens for this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return <TabBar tabs={tabs} value={state.routeNames[state.index] ?? ''} onChange={selectTab} />;
}
