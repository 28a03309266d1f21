import { createContext, use } from 'react';

export const ScreenVisibilityContext = createContext(true);

/** False while the enclosing project screen is mounted behind another screen or tab. */
export function useIsScreenVisible(): boolean {
  return use(ScreenVisibilityContext);
}
