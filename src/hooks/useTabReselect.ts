import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TabParamList } from '@/navigation/routes';

/** Calls `onReselect` when the tab of the calling screen is pressed while that screen is focused. */
export function useTabReselect(onReselect: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) onReselect();
  });

  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
