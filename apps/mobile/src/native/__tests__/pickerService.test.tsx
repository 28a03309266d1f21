import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type PermissionResponse,
} from 'expo-image-picker';

import { getFileName } from '../../storage/paths';
import { fileStore } from '../fileStore';
import { pickerService } from '../pickerService';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'unique' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const CANCELLED_RESULT = { canceled: true, assets: null } as const;

beforeEach(() => {
  jest.clearAllMocks();
  fileStore.deletePath('tmp');
});

/** Both pickers copy the chosen content into the cache under a generated name. */
function createCacheFile(name: string): string {
  const file = new File(Paths.cache, name);
  file.write('content');
  return file.uri;
}

function setCameraPermission(granted: boolean): void {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as PermissionResponse);
}

test.each([
  ['Plan [A]/3 #2.pdf', /^Plan _A_3 _2\.pdf$/],
  ['../list.csv', /^__list\.csv$/],
  [`${'図'.repeat(120)}.xlsx`, /^図{83}\.xlsx$/],
  ['', /^_$/],
])('the document "%s" moves into the store under a valid file name', async (name, expectedPattern) => {
  const uri = createCacheFile('generated');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name, lastModified: 0 }] });
  const { path = '', ...fields } = (await pickerService.pickDocument()) ?? {};
  // Without the copy, Android returns a content URI, and moving that would delete the user's file.
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: true });
  expect(getFileName(path)).toMatch(expectedPattern);
  expect([fields, fileStore.readText(path), new File(uri).exists]).toEqual([
    { name, byteSize: 7 },
    'content',
    false,
  ]);
});

test('a cancelled picker is not an error', async () => {
  setCameraPermission(true);
  jest.mocked(getDocumentAsync).mockResolvedValue(CANCELLED_RESULT);
  jest.mocked(launchCameraAsync).mockResolvedValue(CANCELLED_RESULT);
  expect([await pickerService.pickDocument(), await pickerService.pickImage('camera')]).toEqual([
    undefined,
    'cancelled',
  ]);
});

test('without the camera permission, the camera is denied and the library works', async () => {
  setCameraPermission(false);
  const assets = [{ uri: createCacheFile('generated.png'), width: 1, height: 1 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  expect(await pickerService.pickImage('camera')).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(await pickerService.pickImage('library')).toMatchObject({ path: 'tmp/unique/generated.png' });
});

test('refused storage access before Android 10 counts as denied, and other failures are errors', async () => {
  setCameraPermission(true);
  jest.mocked(launchCameraAsync).mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  expect(await pickerService.pickImage('camera')).toBe('denied');
  const error = { code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' };
  jest.mocked(launchCameraAsync).mockRejectedValueOnce(error);
  await expect(pickerService.pickImage('camera')).rejects.toBe(error);
});
