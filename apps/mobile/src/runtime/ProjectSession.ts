import type { StoreApi } from 'zustand/vanilla';

import { ControllerConnection } from '../controller/ControllerConnection';
import { createEthernetIpClient } from '../controller/ethernetIp';
import { BottlingLine } from '../controller/simulator/BottlingLine';
import { SimulatorClient } from '../controller/simulator/SimulatorClient';
import type { SocketFactory } from '../controller/sockets';
import { TagCatalog } from '../controller/TagCatalog';
import { TagPoller } from '../controller/TagPoller';
import type { Project } from '../domain/project/types';
import type { Services } from '../services';
import type { ProjectStore } from '../storage/ProjectStore';
import type { SettingsStore } from '../storage/SettingsStore';
import { AlarmMonitor } from './AlarmMonitor';
import type { BackgroundExecution } from './BackgroundExecution';
import { LoopCheck } from './io/LoopCheck';
import { PathVerifier } from './io/PathVerifier';
import { TagCacheSynchronizer } from './TagCacheSynchronizer';
import { TagWriter } from './TagWriter';
import { TrendRecorder } from './trends/TrendRecorder';

export interface SessionDependencies {
  services: Omit<Services, 'sockets'>;
  settings: SettingsStore;
  lifecycle: StoreApi<{ isForeground: boolean }>;
  backgroundExecution: BackgroundExecution;
  /** The only access to the network. Throws AccessDeniedError without a licence or the safety notice. */
  getSocketFactory(): SocketFactory;
}

export type ConnectionSettings = Partial<
  Pick<Project, 'useSimulator' | 'controllerIp' | 'port' | 'slot' | 'timeoutMs'>
>;

/** The open project and everything that runs for it on every tab. */
export class ProjectSession {
  readonly simulator: BottlingLine;
  readonly connection: ControllerConnection;
  readonly poller: TagPoller;
  readonly catalog: TagCatalog;
  readonly writer: TagWriter;
  readonly alarms: AlarmMonitor;
  readonly trends: TrendRecorder;
  readonly pathVerifier: PathVerifier;
  readonly loopCheck: LoopCheck;
  private readonly tagCache: TagCacheSynchronizer;
  private readonly unsubscribeFromLifecycle: () => void;

  constructor(
    readonly store: ProjectStore,
    dependencies: SessionDependencies,
  ) {
    this.simulator = new BottlingLine(store.context.getTimeMs);
    this.connection = new ControllerConnection({
      createClient: ({ isSimulator }) =>
        isSimulator
          ? new SimulatorClient(this.simulator)
          : createEthernetIpClient(dependencies.getSocketFactory()),
      getExpectedSerial: () => store.getState().project.controllerSerial,
      setExpectedSerial: (controllerSerial) => store.updateProject({ controllerSerial }),
    });
    this.poller = new TagPoller(this.connection);
    this.catalog = new TagCatalog(this.connection);
    this.writer = new TagWriter(this.connection, store);
    this.tagCache = new TagCacheSynchronizer(dependencies.services.files, this);
    this.alarms = new AlarmMonitor(store, this.poller, dependencies.services.system);
    this.trends = new TrendRecorder({
      ...dependencies,
      store,
      connection: this.connection,
      poller: this.poller,
    });
    this.pathVerifier = new PathVerifier(store, this.connection);
    this.loopCheck = new LoopCheck(this, dependencies);
    this.unsubscribeFromLifecycle = dependencies.lifecycle.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      this.poller.detectSuspension();
      this.connection.resumeLostConnection();
    });
  }

  /** Stores `settings` in the project and connects with them. Resolves when the first attempt has ended. */
  connect(settings: ConnectionSettings = {}): Promise<void> {
    this.connection.disconnect();
    this.store.updateProject(settings);
    const { useSimulator, controllerIp = '', port, slot, timeoutMs } = this.store.getState().project;
    return this.connection.connect({ isSimulator: useSimulator, ip: controllerIp, port, slot, timeoutMs });
  }

  /** Returns what the user would interrupt by closing the project, if anything. */
  getCloseWarning(): string | undefined {
    return this.trends.getCloseWarning();
  }

  /** Called when the app leaves the foreground. */
  flushToDisk(): void {
    this.trends.flushLog();
    this.store.writeCheckpoint();
    this.tagCache.saveCache();
  }

  close(): void {
    this.unsubscribeFromLifecycle();
    this.alarms.stopMonitoring();
    this.trends.stopRecording();
    this.connection.disconnect();
    this.flushToDisk();
  }
}
