import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` on the focused screen, Android's back button only calls `onBack`. */
export function useBackHandler(isEnabled: boolean, onBack: () => void) {
  const navigation = useContext(NavigationContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (navigation && !navigation.isFocused()) return false;
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, navigation]);
}
