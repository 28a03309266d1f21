import { openTestProject } from '@ferrule/dev/testing/createTestRuntime';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { AppState, Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';
import { PdfUtil, PdfView } from 'react-native-pdf-light';

import { backgroundTaskService } from '../native/backgroundTaskService';
import { imageService } from '../native/imageService';
import { pdfService } from '../native/pdfService';
import { printService } from '../native/printService';

// These mocks restate the libraries' native source. They test the adapters' side of each call only.
jest.mock('../native/fileStore', () => ({
  fileStore: { getUri: (path: string) => encodeURI(`file:///documents/${path}`) },
  adoptCacheFile: (_uri: string, fileName: string) => `tmp/${fileName}`,
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpg', PNG: 'png' },
}));
jest.mock('expo-print', () => ({
  Orientation: { landscape: 'landscape' },
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf' })),
}));
jest.mock('react-native-background-actions', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  on: jest.fn(),
  off: jest.fn(),
}));
jest.mock('react-native-pdf-light', () => ({
  PdfUtil: { getPageCount: jest.fn(), getPageSizes: async () => [{ width: 800, height: 400 }] },
  PdfView: () => null,
}));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/capture.jpg' }));

beforeEach(() => jest.useFakeTimers());

test('a PDF with spaces and umlauts in its name is opened by its decoded path and captured once', async () => {
  const path = 'tmp/Plan Füller 3.pdf';
  await pdfService.getPageCount(path);
  expect(PdfUtil.getPageCount).toHaveBeenCalledWith(`file:///documents/${path}`);

  const onCapture = jest.fn();
  render(
    <pdfService.PageCapture
      path={path}
      pageIndex={0}
      maxEdge={3000}
      onCapture={onCapture}
      onError={jest.fn()}
    />,
  );
  await act(() => jest.runAllTimersAsync());
  const view = screen.UNSAFE_getByType(PdfView);
  expect(view.props.source).toBe(`file:///documents/${path}`);
  fireEvent(view, 'loadComplete');
  fireEvent(view, 'loadComplete');
  await jest.runAllTimersAsync();
  expect(onCapture.mock.calls).toEqual([[{ path: 'tmp/page.jpg', width: 3000, height: 1500 }]]);
});

test('printing ignores the system font scale, and only a cancelled dialog counts as success', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printService.printHtml('<p>');
  expect(printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 842, height: 595, textZoom: 100 });

  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printService.printHtml('<p>')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test.each([
  ['photo.jpeg', '.jpg'],
  ['drawing.png', Platform.OS === 'android' ? '.png' : '.jpg'],
])('%s is stored as %s', async (name, expectedExtension) => {
  const release = jest.fn();
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///cache/result.${format}` });
  const context = {
    release,
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width: 10, height: 10, release, saveAsync }),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  const { path } = await imageService.resizeImage(name, { maxEdge: 10 });
  expect(release).toHaveBeenCalledTimes(3);

  const { runtime, session, store } = openTestProject();
  runtime.services.files.writeFile(path, 'pixels');
  expect(store.media.addImage(path).slice(-4)).toBe(expectedExtension);
  session.close();
});

test('a background task counts as started only once it runs', async () => {
  const start = jest.mocked(BackgroundActions.start).mockResolvedValue();
  const onStart = jest.fn();
  void backgroundTaskService.startTask('Logging', jest.fn()).then(onStart);
  await jest.advanceTimersByTimeAsync(1000);
  expect(onStart).not.toHaveBeenCalled();

  void start.mock.lastCall?.[0]();
  await jest.advanceTimersByTimeAsync(0);
  expect(onStart).toHaveBeenCalled();
  await backgroundTaskService.stopTask();
});

if (Platform.OS === 'ios') {
  test('a background task expires before the 30 s of one stay in the background have passed', async () => {
    jest.mocked(BackgroundActions.start).mockImplementation(async (task) => void task());
    const onExpire = jest.fn();
    await backgroundTaskService.startTask('Logging', onExpire);
    const emitAppState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
    for (const state of ['background', 'active', 'background'] as const) {
      emitAppState?.(state);
      jest.advanceTimersByTime(20_000);
    }
    expect(onExpire).not.toHaveBeenCalled();

    jest.advanceTimersByTime(5000);
    expect(onExpire).toHaveBeenCalledTimes(1);
  });
}
