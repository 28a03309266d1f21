import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { QrScanner } from '../QrScanner';

const mockRequestPermission = jest.fn();
jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: jest.requireActual('expo').createPermissionHook({
    getMethod: async () => ({ granted: false, status: 'undetermined' }),
    requestMethod: () => mockRequestPermission(),
  }),
}));

async function renderScanner(permission: Promise<{ granted: boolean }>) {
  const props = { onScan: jest.fn(), onDenied: jest.fn() };
  mockRequestPermission.mockReturnValue(permission);
  render(<QrScanner {...props} />);
  await act(() => Promise.resolve());
  return props;
}

test('an unanswered permission request is not a denial', async () => {
  const { onDenied } = await renderScanner(new Promise(() => undefined));
  expect([onDenied.mock.calls, screen.UNSAFE_queryByType(CameraView)]).toEqual([[], null]);
});

test('a refused permission is reported once, and the camera stays off', async () => {
  const { onDenied } = await renderScanner(Promise.resolve({ granted: false }));
  screen.rerender(<QrScanner onScan={jest.fn()} onDenied={() => onDenied()} />);
  expect([onDenied.mock.calls, screen.UNSAFE_queryByType(CameraView)]).toEqual([[[]], null]);
});

test('a scan passes its text, and a camera that cannot start counts as denied', async () => {
  const { onScan, onDenied } = await renderScanner(Promise.resolve({ granted: true }));
  const camera = screen.UNSAFE_getByType(CameraView);
  fireEvent(camera, 'barcodeScanned', { type: 'qr', data: 'scanned text' });
  expect([onScan.mock.calls, onDenied.mock.calls]).toEqual([[['scanned text']], []]);
  fireEvent(camera, 'mountError', { message: 'Camera component could not be rendered' });
  expect(onDenied).toHaveBeenCalledTimes(1);
});
