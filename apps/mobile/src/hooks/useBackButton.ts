import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Calls `onPress` instead of navigating when Android's back button is pressed on a visible screen. Of several
 * handlers, the one that was enabled last is called.
 */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const isActive = useIsScreenVisible() && isEnabled && Platform.OS === 'android';
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
