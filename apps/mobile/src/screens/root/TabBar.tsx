import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOptionalSession } from '../../hooks/useSession';
import { spacing, useStyles, type Theme } from '../../theme';
import { AlarmBadge } from './AlarmBadge';

export const TABS = [
  { routeName: '(projects)', title: 'Projects', icon: 'grid' },
  { routeName: 'live', title: 'Live', icon: 'pulse' },
  { routeName: 'schemas', title: 'Schemas', icon: 'git-network' },
  { routeName: 'settings', title: 'Settings', icon: 'settings' },
] as const;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  routeKey: string | undefined;
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ tab, routeKey, isSelected, navigation }: TabButtonProps) {
  const styles = useStyles(createStyles);
  const session = useOptionalSession();
  const color = isSelected ? 'main' : 'muted';
  const selectTab = () => {
    // A stack listens for this event and returns to its first screen when its tab is already selected.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) navigation.navigate(tab.routeName);
  };
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={selectTab} style={styles.tab}>
      <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
      <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} maxFontSizeMultiplier={1.3}>
        {tab.title}
      </Text>
      {tab.routeName === 'live' && session && <AlarmBadge store={session.store} />}
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => {
        const route = state.routes.find(({ name }) => name === tab.routeName);
        return (
          <TabButton
            key={tab.routeName}
            tab={tab}
            routeKey={route?.key}
            isSelected={route === state.routes[state.index]}
            navigation={navigation}
          />
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      justifyContent: 'center',
      borderTopWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.bar,
    },
    tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  });
