import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/** The header's back button and Android's dispatch GO_BACK; the iOS edge swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** For each screen that a link on another tab opened: the route name of that tab, by the screen's route key. */
const originTabs = new Map<string, string>();
let focusedTab: string | undefined;

/** Once the user selects a tab, Back stays within that tab's stack. */
export function clearTabHistory(): void {
  originTabs.clear();
  focusedTab = undefined;
}

/** Makes Back return to the tab whose link opened the screen. */
export const createStackListeners: ComponentProps<typeof Stack>['screenListeners'] = ({
  route,
  navigation,
}) => ({
  focus: () => {
    const tabState = navigation.getParent()?.getState();
    if (tabState?.type !== 'tab') return;
    const tab = tabState.routes[tabState.index]?.name;
    if (focusedTab && focusedTab !== tab) originTabs.set(route.key, focusedTab);
    focusedTab = tab;
    // A link to a tab's first screen pushes a second instance of it if other screens cover the first.
    const { routes } = navigation.getState();
    const topRoute = routes.at(-1);
    if (routes.length > 1 && topRoute && topRoute.name === routes[0]?.name)
      navigation.dispatch((state) => ({
        type: 'RESET',
        payload: { ...state, index: 0, routes: [topRoute] },
      }));
  },
  beforeRemove: ({ data }) => {
    const originTab = originTabs.get(route.key);
    originTabs.delete(route.key);
    if (!originTab || !BACK_ACTION_TYPES.includes(data.action.type)) return;
    focusedTab = originTab;
    navigation.getParent()?.navigate(originTab);
  },
});
