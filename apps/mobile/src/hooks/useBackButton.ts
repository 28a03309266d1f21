import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from './useScreenVisibility';

/**
 * Calls `onPress` instead of navigating when Android's back button is pressed on a focused screen. Of several
 * handlers, the one that was enabled last is called.
 */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const isActive = useIsScreenFocused() && isEnabled && Platform.OS === 'android';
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
