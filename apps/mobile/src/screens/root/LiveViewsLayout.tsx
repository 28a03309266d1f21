import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '../../theme';

/** A tab navigator without a bar, so that each view keeps its state. LiveScreen draws the switcher. */
export function LiveViewsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="none"
      tabBar={() => null}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.screen } }}
    />
  );
}
