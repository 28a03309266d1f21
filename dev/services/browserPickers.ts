import type { PickedFile, PickerService } from '@ferrule/mobile/src/services';

import type { BrowserFileStore } from './BrowserFileStore';

export function chooseFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files?.[0]);
    };
    document.body.append(input);
    input.click();
  });
}

/** Follows the browser's camera permission for this site, so that the denied state can be tried. */
export async function isCameraDenied(): Promise<boolean> {
  return (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
}

/** A file dialog stands in for the camera, the photo library and the document picker. */
export function createBrowserPickers(files: BrowserFileStore): PickerService {
  const pickFile = async (accept?: string): Promise<PickedFile | undefined> => {
    const file = await chooseFile(accept);
    return file && { path: await files.writeTemporaryBlob(file), name: file.name, byteSize: file.size };
  };
  return {
    pickDocument: () => pickFile(),
    async pickImage(source) {
      if (source === 'camera' && (await isCameraDenied())) return 'denied';
      return (await pickFile('image/*')) ?? 'cancelled';
    },
  };
}
