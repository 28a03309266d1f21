import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useTheme } from '../../theme';
import { TabBar, TABS } from './TabBar';
import { clearTabHistory } from './tabHistory';
import { useProjectTabReset } from './useProjectTabReset';

function KeyboardAwareTabBar(props: BottomTabBarProps) {
  useProjectTabReset(props.navigation);
  return useIsKeyboardVisible() ? null : <TabBar {...props} />;
}

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="history"
      screenListeners={{ tabPress: clearTabHistory }}
      tabBar={(props) => <KeyboardAwareTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.screen } }}
    >
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}
