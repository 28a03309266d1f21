import { AppRuntime } from '@ferrule/mobile/src/runtime/AppRuntime';
import type { NewProject } from '@ferrule/mobile/src/runtime/ProjectManager';
import type { Services } from '@ferrule/mobile/src/services';
import type { FileStore } from '@ferrule/mobile/src/storage/FileStore';

import { MemoryFileStore } from '../services/MemoryFileStore';
import { nodeSocketFactory } from '../services/nodeSocketFactory';
import { TEST_LICENCE_CODE } from '../testLicence';

let idCount = 0;

function rejectCall(): Promise<never> {
  return Promise.reject(new Error('This service is not available under Node'));
}

/** Services for Node: files in memory and real TCP sockets. */
export function createTestServices(files: FileStore = new MemoryFileStore()): Services {
  const secureItems = new Map<string, string>();
  return {
    files,
    sockets: { supportsWifiBinding: false, ...nodeSocketFactory },
    secureStore: {
      getItem: (key) => secureItems.get(key) ?? null,
      setItem: (key, value) => secureItems.set(key, value),
    },
    pickers: { pickDocument: rejectCall, pickImage: rejectCall },
    images: { resizeImage: rejectCall },
    pdf: { getPageCount: rejectCall, PageCapture: () => null },
    QrScanner: () => null,
    print: { printHtml: rejectCall, sharePdf: rejectCall },
    backgroundTask: { startTask: async () => undefined, stopTask: async () => undefined },
    system: {
      appVersion: 'test',
      generateId: () => `id-${(idCount += 1)}`,
      shareFile: rejectCall,
      openAppSettings: rejectCall,
      playHaptic: () => undefined,
      addUncaughtErrorListener: () => undefined,
    },
  };
}

/** A licensed runtime whose user has accepted the safety notice. */
export function createTestRuntime(services = createTestServices()): AppRuntime {
  const runtime = new AppRuntime(services);
  runtime.licence.activateLicence(TEST_LICENCE_CODE);
  runtime.settings.updateSettings({ safetyNoticeAcceptedAt: new Date(0).toISOString() });
  return runtime;
}

/** Adds a project to `runtime` and opens it. */
export function openTestProject(
  { fields = { name: 'Line 3' }, collections }: Partial<NewProject> = {},
  runtime = createTestRuntime(),
) {
  const session = runtime.projects.openProject(runtime.projects.addProject({ fields, collections }).id);
  return { runtime, session, store: session.store };
}
