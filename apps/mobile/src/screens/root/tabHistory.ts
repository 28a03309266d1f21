import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

/** The header's back button and Android's dispatch GO_BACK; the iOS edge swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface TabScreen {
  tabKey: string;
  tabName: string;
  routeKey: string;
  isStackRoot: boolean;
}

/** The links that led from one tab to another, oldest first. */
let tabLinks: { origin: TabScreen; targetKey: string }[] = [];
let focusedScreen: TabScreen | undefined;
/** Tracked because every `setOptions` call renders the navigator again. */
const swipeDisabledKeys = new Set<string>();

/** Once the user selects a tab, Back stays within that tab's stack. */
export function clearTabHistory({ target }: { target?: string }): void {
  tabLinks = [];
  // Selecting the current tab again may cause no focus event.
  if (target !== focusedScreen?.tabKey) focusedScreen = undefined;
}

function recordFocus(screen: TabScreen): void {
  const origin = focusedScreen;
  focusedScreen = screen;
  if (!origin || origin.tabName === screen.tabName) return;
  const lastLink = tabLinks.at(-1);
  // Back on a stack's root removes no screen: the tab navigator returns to the previous tab.
  const isReturn =
    origin.isStackRoot &&
    lastLink?.targetKey === origin.routeKey &&
    lastLink.origin.routeKey === screen.routeKey;
  if (isReturn) tabLinks.pop();
  else tabLinks.push({ origin, targetKey: screen.routeKey });
}

/** True if the last link led back to a screen that an earlier link started from. */
function isRevisited(routeKey: string): boolean {
  return (
    tabLinks.at(-1)?.targetKey === routeKey && tabLinks.some(({ origin }) => origin.routeKey === routeKey)
  );
}

/** Makes Back retrace the links between tabs. */
export const createStackListeners: ComponentProps<typeof Stack>['screenListeners'] = ({
  route,
  navigation,
}) => ({
  focus: () => {
    const tabState = navigation.getParent()?.getState();
    const tab = tabState?.type === 'tab' && tabState.routes[tabState.index];
    if (!tab) return;
    const { routes } = navigation.getState();
    recordFocus({
      tabKey: tab.key,
      tabName: tab.name,
      routeKey: route.key,
      isStackRoot: route.name === routes[0]?.name,
    });
    // The iOS edge swipe removes the native screen before `beforeRemove` can prevent it.
    if (isRevisited(route.key)) {
      swipeDisabledKeys.add(route.key);
      navigation.setOptions({ gestureEnabled: false });
    } else if (swipeDisabledKeys.delete(route.key)) navigation.setOptions({ gestureEnabled: true });
    // A link to a tab's first screen pushes a second instance of it if other screens cover the first.
    const topRoute = routes.at(-1);
    if (routes.length > 1 && topRoute && topRoute.name === routes[0]?.name)
      navigation.dispatch((state) => ({
        type: 'RESET',
        payload: { ...state, index: 0, routes: [topRoute] },
      }));
  },
  beforeRemove: (event) => {
    const lastLink = tabLinks.at(-1);
    if (lastLink?.targetKey !== route.key || !BACK_ACTION_TYPES.includes(event.data.action.type)) {
      tabLinks = tabLinks.filter(({ targetKey }) => targetKey !== route.key);
      return;
    }
    if (isRevisited(route.key)) event.preventDefault();
    tabLinks.pop();
    focusedScreen = lastLink.origin;
    navigation.getParent()?.navigate(lastLink.origin.tabName);
  },
});
