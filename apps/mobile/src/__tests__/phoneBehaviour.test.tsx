import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import {
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
  type AppStateStatus,
} from 'react-native';

import { showMessage } from '../components/overlay/dialogs';
import { advanceTime, connectSampleProject, renderApp, takeConsoleMessages } from './renderApp';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

beforeEach(() => {
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(appStateListeners, listener));
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_type, listener) => addListener(backListeners, listener));
});

function emitAppState(state: AppStateStatus): Promise<void> {
  return act(async () => appStateListeners.forEach((listener) => listener(state)));
}

function pressBackButton(): Promise<void> {
  const event = { type: 'hardwareBackPress', timeStamp: 0 };
  return act(async () => void [...backListeners].reverse().some((listener) => listener(event)));
}

function emitKeyboardEvent(change: 'Show' | 'Hide'): Promise<void> {
  const endCoordinates = { screenX: 0, screenY: 330, width: 360, height: 310 };
  return act(async () => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit(`keyboardWill${change}`, { endCoordinates });
    DeviceEventEmitter.emit(`keyboardDid${change}`, { endCoordinates });
  });
}

describe('a typed note', () => {
  test.each([
    ['the app becomes inactive', () => emitAppState('inactive')],
    ['the keyboard closes', () => emitKeyboardEvent('Hide')],
    ['a button is touched', async () => fireEvent(screen.getByLabelText('Back'), 'touchStart')],
    ['a sheet opens', () => act(async () => void showMessage('Title', 'Message'))],
    ['its screen closes', async () => fireEvent.press(screen.getByLabelText('Back'))],
  ])('is stored without a blur event when %s', async (_cause, endEdit) => {
    const { runtime, store } = await connectSampleProject();
    const getPoint = () => store.getState().ioPoints[0];
    await renderApp(runtime, `/project/io/${getPoint()?.id}`);
    fireEvent.changeText(screen.getByLabelText('Note'), 'Loose wire');
    expect(getPoint()?.note).not.toBe('Loose wire');

    await endEdit();
    expect(getPoint()?.note).toBe('Loose wire');
  });
});

test('the tab bar and the footer are hidden while the keyboard is open, and a sheet dismisses it', async () => {
  const { runtime, store } = await connectSampleProject();
  await renderApp(runtime, `/project/io/${store.getState().ioPoints[0]?.id}`);
  await emitKeyboardEvent('Show');
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  expect(screen.queryByRole('radio', { name: 'Problem' })).toBeNull();

  await emitKeyboardEvent('Hide');
  expect(screen.getAllByRole('tab')).toHaveLength(4);
  expect(screen.getByRole('radio', { name: 'Problem' })).toBeOnTheScreen();

  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await act(async () => void showMessage('Title', 'Message'));
  expect(dismissKeyboard).toHaveBeenCalled();
  dismissKeyboard.mockClear();
  fireEvent.press(screen.getByLabelText('Close'));
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a remounted root returns the runtime to the foreground', async () => {
  const { runtime } = await connectSampleProject();
  const result = await renderApp(runtime, '/settings');
  await emitAppState('background');
  expect(runtime.lifecycle.getState().isForeground).toBe(false);
  result.unmount();

  await renderApp(runtime, '/settings');
  expect(runtime.lifecycle.getState().isForeground).toBe(true);
});

test.each(['launch', 'navigation'])(
  'a render error at %s writes a crash entry and offers recovery',
  async (trigger) => {
    const { runtime, session, store } = await connectSampleProject();
    jest.spyOn(runtime.services.files, 'getUri').mockImplementation(() => {
      throw new Error('Render failure');
    });
    const url = `/project/plan/${store.getState().planPages[0]?.id}`;
    const result = await renderApp(runtime, trigger === 'launch' ? url : '/settings');
    if (trigger === 'navigation') await act(async () => router.push(url));
    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
    expect(JSON.parse(runtime.services.files.readText('crash-log.json'))).toMatchObject({
      entries: [{ message: 'Render failure', stack: expect.stringContaining('Render failure') }],
    });
    expect(takeConsoleMessages()).toEqual([expect.stringContaining('Render failure')]);

    fireEvent.press(screen.getByLabelText('Back to Projects'));
    await advanceTime(500);
    expect(result.getPathname()).toBe('/');
    expect(screen.getByLabelText('New project')).toBeOnTheScreen();
    expect(runtime.crashLog.state.getState().entries).toHaveLength(1);
    expect(session.connection.state.getState().status).toBe('connected');
  },
);

test('holding a narrow HMI button opens its I/O point', async () => {
  const { runtime, store } = await connectSampleProject();
  const point = createIoPoint(0, { address: 'Work_Light', kind: 'DO', terminal: 'X9:9' });
  const fields = { id: 'button', label: 'Light', tagPath: point.address, ioPointId: point.id };
  const elements = [{ ...fields, kind: 'button' as const, x: 0, y: 0, w: 48, h: 48 }];
  store.commitTransaction({
    ioPoints: { put: [point] },
    hmiScreens: { put: store.getState().hmiScreens.map((hmiScreen) => ({ ...hmiScreen, elements })) },
  });
  await renderApp(runtime, '/live/hmi');
  fireEvent(screen.getByLabelText(/^Light: /), 'longPress');
  await advanceTime(500);
  expect(screen.getByText('X9:9')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes the top sheet, then ends the selection, then leaves the screen', async () => {
    const { runtime } = await connectSampleProject();
    const result = await renderApp(runtime, '/project/io');
    fireEvent.press(screen.getByLabelText('Select'));
    await act(async () => void showMessage('Lower sheet', 'Message'));
    await act(async () => void showMessage('Upper sheet', 'Message'));

    for (const title of ['Upper sheet', 'Lower sheet', '0 selected', 'I/O List']) {
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(result.getPathname()).toBe('/project/io');
      await pressBackButton();
    }
    expect(result.getPathname()).not.toBe('/project/io');
  });

  test('the back button returns from a trend to the I/O List, and then stays on the Projects tab', async () => {
    const { runtime } = await connectSampleProject();
    const result = await renderApp(runtime, '/project');
    fireEvent.press(screen.getByLabelText('I/O List'));
    await advanceTime(500);
    fireEvent.press(screen.getByText('FS_308'));
    await advanceTime(500);
    fireEvent.press(screen.getByLabelText('Show in trend'));
    await advanceTime(500);
    expect(result.getPathname()).toBe('/live/trends');

    for (const expectedPathname of ['/project/io', '/project']) {
      await pressBackButton();
      expect(result.getPathname()).toBe(expectedPathname);
    }
  });
}
