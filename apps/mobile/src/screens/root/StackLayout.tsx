import { Stack } from 'expo-router';
import { Dimensions, useWindowDimensions } from 'react-native';

import { useTheme } from '../../theme';
import { createStackListeners } from './tabHistory';

/** On a smaller screen, the bars would leave no room for content in landscape. */
const LANDSCAPE_MIN_HEIGHT = 600;

export function StackLayout() {
  const { colors } = useTheme();
  // The window size also changes when a foldable opens; the screen size covers a tablet's split view.
  const allowsLandscape = [useWindowDimensions(), Dimensions.get('screen')].some(
    ({ width, height }) => Math.min(width, height) >= LANDSCAPE_MIN_HEIGHT,
  );
  return (
    <Stack
      screenListeners={createStackListeners}
      screenOptions={{
        headerShown: false,
        // From iOS 26, a swipe anywhere goes back by default, which competes with panning a chart or drawing.
        fullScreenGestureEnabled: false,
        orientation: allowsLandscape ? 'default' : 'portrait_up',
        contentStyle: { backgroundColor: colors.screen },
      }}
    />
  );
}
