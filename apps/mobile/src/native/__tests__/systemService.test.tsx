import { systemService } from '../systemService';

const ERROR = new Error('Example error');

function installListener(listener: (error: unknown) => void) {
  const defaultHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  const setGlobalHandler = jest.fn();
  Object.assign(globalThis, {
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler },
    HermesInternal: { enablePromiseRejectionTracker },
  });
  systemService.addUncaughtErrorListener(listener);
  return {
    defaultHandler,
    handleError: setGlobalHandler.mock.lastCall[0],
    trackerOptions: enablePromiseRejectionTracker.mock.lastCall[0],
  };
}

test('a fatal error is recorded before the default handler ends the app', () => {
  const listener = jest.fn();
  const { defaultHandler, handleError } = installListener(listener);
  defaultHandler.mockImplementation(() => expect(listener).toHaveBeenCalledWith(ERROR));
  handleError(ERROR, true);
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('a failing listener does not keep the app running after a fatal error', () => {
  const { defaultHandler, handleError } = installListener(() => {
    throw new Error('Listener failed');
  });
  expect(() => handleError(ERROR, true)).toThrow('Listener failed');
  expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
});

test('an unhandled rejection is recorded and is not fatal', () => {
  const listener = jest.fn();
  const { defaultHandler, trackerOptions } = installListener(listener);
  expect(trackerOptions.allRejections).toBe(true);
  trackerOptions.onUnhandled(1, ERROR);
  expect([listener.mock.calls, defaultHandler.mock.calls]).toEqual([[[ERROR]], [[ERROR, false]]]);
});
