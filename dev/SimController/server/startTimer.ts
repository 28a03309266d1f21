import { setTimeout } from 'node:timers';

/** Starts a timer on the real clock, also under fake timers. It does not keep the process alive. */
export function startTimer(callback: () => void, delayMs: number): NodeJS.Timeout {
  // React Native's global declarations give this function the return type `number`.
  return (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref();
}
