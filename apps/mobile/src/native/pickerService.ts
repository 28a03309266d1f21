import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { PickedFile, PickerService } from '../services';
import { getFileName } from '../storage/paths';
import { adoptCacheFile, fileStore } from './fileStore';

function adoptPickedFile(uri: string, name: string): PickedFile {
  const path = adoptCacheFile(uri, name);
  return { path, name, byteSize: fileStore.getByteSize(path) };
}

export const pickerService: PickerService = {
  async pickDocument() {
    // No type filter: providers report CSV and L5X files under inconsistent MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    return asset && adoptPickedFile(asset.uri, asset.name);
  },
  async pickImage(source) {
    // The system photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const asset = (await launchPicker({ mediaTypes: 'images', quality: 1 })).assets?.[0];
      return asset ? adoptPickedFile(asset.uri, getFileName(asset.uri)) : 'cancelled';
    } catch (error) {
      // Before Android 10, the camera also asks for storage access, and rejects with this code without it.
      if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') return 'denied';
      throw error;
    }
  },
};
