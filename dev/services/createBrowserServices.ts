import appConfig from '@ferrule/mobile/app.json';
import type { Services } from '@ferrule/mobile/src/services';

import { bridgeSocketService } from './bridgeSocketService';
import { BrowserFileStore } from './BrowserFileStore';
import { createBrowserImages } from './browserImages';
import { createBrowserPdf } from './browserPdf';
import { createBrowserPickers } from './browserPickers';
import { BrowserQrScanner } from './BrowserQrScanner';

/** The frame stays in the document until the next print, where the browser tests read it. */
async function printHtml(html: string): Promise<void> {
  document.getElementById('print-frame')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'print-frame',
    srcdoc: html,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** Reports a call that has no browser equivalent as a `ferrule:NAME` event on `window`. */
function dispatchDeviceEvent(name: string, detail?: string): void {
  window.dispatchEvent(new CustomEvent(`ferrule:${name}`, { detail }));
}

export async function createBrowserServices(): Promise<Services> {
  const files = await BrowserFileStore.loadFiles();
  let handleExpiration: (() => void) | undefined;
  window.addEventListener('ferrule:expire-background-task', () => handleExpiration?.());
  return {
    files,
    sockets: bridgeSocketService,
    secureStore: localStorage,
    pickers: createBrowserPickers(files),
    images: createBrowserImages(files),
    pdf: createBrowserPdf(files),
    QrScanner: BrowserQrScanner,
    // The browser's print dialog also saves PDF files.
    print: { printHtml, sharePdf: printHtml },
    backgroundTask: {
      startTask: async (_description, onExpire) => void (handleExpiration = onExpire),
      stopTask: async () => (handleExpiration = undefined),
    },
    system: {
      appVersion: appConfig.expo.version,
      generateId: () => crypto.randomUUID(),
      async shareFile(path, mimeType) {
        const href = URL.createObjectURL(files.readBlob(path, mimeType));
        Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
      },
      openAppSettings: async () => dispatchDeviceEvent('open-settings'),
      playHaptic: (kind) => dispatchDeviceEvent('haptic', kind),
      addUncaughtErrorListener(listener) {
        window.addEventListener('error', (event) => listener(event.error ?? event.message));
        window.addEventListener('unhandledrejection', (event) => listener(event.reason));
      },
    },
  };
}
