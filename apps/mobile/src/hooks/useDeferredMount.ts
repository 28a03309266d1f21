import { useDeferredValue } from 'react';

/**
 * False in an urgent first render and true in the interruptible render that follows, so that costly content does
 * not delay the response to the tap that mounted the caller.
 */
export function useDeferredMount(): boolean {
  return useDeferredValue(true, false);
}
