import { Tabs } from 'expo-router/js-tabs';

import { useTheme } from '../../theme';
import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  const { colors } = useTheme();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.screen } }}
    >
      {TABS.map(({ routeName, title }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title }} />
      ))}
    </Tabs>
  );
}
