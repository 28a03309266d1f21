import { createStore } from 'zustand/vanilla';

import type { EditContext } from '../domain/common/EditContext';
import type { Services } from '../services';
import { CrashLog } from '../storage/CrashLog';
import { LicenceStore } from '../storage/LicenceStore';
import { sanitizeFileName, TEMPORARY_DIRECTORY } from '../storage/paths';
import { SettingsStore } from '../storage/SettingsStore';
import { AccessPolicy } from './AccessPolicy';
import { BackgroundExecution } from './BackgroundExecution';
import { ProjectManager } from './ProjectManager';

/** The app's state and long-running work, independent of React. One instance exists per run. */
export class AppRuntime {
  readonly lifecycle = createStore(() => ({ isForeground: true }));
  /** Sockets are reachable through `accessPolicy` only. */
  readonly services: Omit<Services, 'sockets'>;
  readonly supportsWifiBinding: boolean;
  readonly context: EditContext;
  readonly crashLog: CrashLog;
  readonly settings: SettingsStore;
  readonly licence: LicenceStore;
  readonly accessPolicy: AccessPolicy;
  readonly backgroundExecution: BackgroundExecution;
  readonly projects: ProjectManager;

  constructor({ sockets, ...services }: Services) {
    this.services = services;
    this.supportsWifiBinding = sockets.supportsWifiBinding;
    this.context = { generateId: () => services.system.generateId(), getTimeMs: () => Date.now() };
    this.crashLog = new CrashLog(services.files, this.context);
    services.system.addUncaughtErrorListener((error) => this.crashLog.recordError(error));
    this.settings = new SettingsStore(services.files);
    this.licence = new LicenceStore(services.secureStore, this.context);
    this.accessPolicy = new AccessPolicy(this.licence, this.settings, sockets);
    this.backgroundExecution = new BackgroundExecution(services.backgroundTask, this.lifecycle);
    this.projects = new ProjectManager(
      {
        services,
        settings: this.settings,
        lifecycle: this.lifecycle,
        backgroundExecution: this.backgroundExecution,
        getSocketFactory: () => this.accessPolicy.getSocketFactory(),
      },
      this.accessPolicy,
      this.context,
    );
    this.restoreLastRun();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.lifecycle.getState().isForeground) return;
    this.lifecycle.setState({ isForeground });
    if (!isForeground) this.projects.state.getState().session?.flushToDisk();
  }

  /** Returns a unique temporary path whose last component is the name that a recipient sees. */
  createExportPath(fileName: string): string {
    return `${TEMPORARY_DIRECTORY}/${this.context.generateId()}/${sanitizeFileName(fileName)}`;
  }

  /** Writes `content` to a temporary file and opens the share sheet for it. */
  async shareContent(fileName: string, content: string | Uint8Array, mimeType: string): Promise<void> {
    const path = this.createExportPath(fileName);
    this.services.files.writeFile(path, content);
    await this.services.system.shareFile(path, mimeType);
  }

  /** A failure must not prevent the start; opening the project from its tile reports the cause. */
  private restoreLastRun(): void {
    const { lastOpenProjectId } = this.settings.getSettings();
    try {
      this.services.files.deletePath(TEMPORARY_DIRECTORY);
      if (lastOpenProjectId) this.projects.openProject(lastOpenProjectId);
    } catch (error) {
      this.crashLog.recordError(error);
    }
  }
}
