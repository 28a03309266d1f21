import { createStore, type StoreApi } from 'zustand/vanilla';

import { getTimestamp, type EditContext } from '../domain/common/EditContext';
import type { Collections } from '../domain/project/collections';
import { projectSchema, type Project } from '../domain/project/types';
import type { FileStore } from '../storage/FileStore';
import { getProjectDirectory, TEMPORARY_DIRECTORY } from '../storage/paths';
import { deleteProjectFiles, readProjectCatalog, type ProjectCatalog } from '../storage/projectCatalog';
import { readSummary, writeProject, writeSummary } from '../storage/projectFiles';
import { applyRepair, planRepair, type RepairPlan } from '../storage/projectRepair';
import { ProjectStore, type ProjectFields } from '../storage/ProjectStore';
import { AccessDeniedError, type AccessPolicy } from './AccessPolicy';
import { ProjectSession, type SessionDependencies } from './ProjectSession';

export interface ProjectManagerState extends ProjectCatalog {
  session?: ProjectSession;
}

export interface NewProject {
  fields: Partial<Project> & Pick<Project, 'name'>;
  collections?: Partial<Collections>;
  /** A directory that already holds the project's media and logs. It becomes the project's directory. */
  stagingDirectory?: string;
}

/** The list of projects, and the session of the one that is open. */
export class ProjectManager {
  readonly state: StoreApi<ProjectManagerState>;
  private readonly files: FileStore;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly accessPolicy: AccessPolicy,
    private readonly context: EditContext,
  ) {
    this.files = dependencies.services.files;
    this.state = createStore<ProjectManagerState>(() => readProjectCatalog(this.files));
    this.state.subscribe(({ session }, { session: previousSession }) => {
      if (previousSession && previousSession !== session) this.redirectLateEdits(previousSession.store);
    });
  }

  canAddProject(): boolean {
    return this.accessPolicy.canAddProject(this.state.getState().summaries.length);
  }

  createStagingDirectoryPath(): string {
    return `${TEMPORARY_DIRECTORY}/${this.context.generateId()}`;
  }

  /** The only way to add a project. It appears through one directory rename, complete or not at all. */
  addProject({
    fields,
    collections = {},
    stagingDirectory = this.createStagingDirectoryPath(),
  }: NewProject): Project {
    if (!this.canAddProject()) throw new AccessDeniedError('projectLimit');
    const timestamp = getTimestamp(this.context);
    const project = projectSchema.parse({
      createdAt: timestamp,
      updatedAt: timestamp,
      ...fields,
      id: fields.id ?? this.context.generateId(),
      order: (this.state.getState().summaries.at(-1)?.project.order ?? -1) + 1,
    });
    writeProject(this.files, stagingDirectory, project, collections);
    this.files.movePath(stagingDirectory, getProjectDirectory(project.id));
    this.reloadCatalog();
    return project;
  }

  renameProject(projectId: string, name: string): void {
    this.updateProject(projectId, { name });
    this.reloadCatalog();
  }

  reorderProjects(projectIds: readonly string[]): void {
    for (const { project } of this.state.getState().summaries) {
      const order = projectIds.indexOf(project.id);
      if (order !== project.order) this.updateProject(project.id, { order });
    }
    this.reloadCatalog();
  }

  deleteProject(projectId: string): void {
    const session = this.findSession(projectId);
    if (session) {
      session.close();
      this.state.setState({ session: undefined });
      this.dependencies.settings.updateSettings({ lastOpenProjectId: undefined });
    }
    deleteProjectFiles(this.files, projectId);
    this.reloadCatalog();
  }

  /** Makes a damaged project open again. Resolves with false, and changes nothing, if `confirmRepair` declines. */
  async repairProject(
    projectId: string,
    confirmRepair: (plan: RepairPlan) => Promise<boolean>,
  ): Promise<boolean> {
    const plan = planRepair(this.files, projectId, this.context);
    if (!(await confirmRepair(plan))) return false;
    applyRepair(this.files, plan, this.context);
    this.reloadCatalog();
    return true;
  }

  /** Closes the previous project only after this one has loaded and all previous edits are on disk. */
  openProject(projectId: string): ProjectSession {
    const existingSession = this.findSession(projectId);
    if (existingSession) return existingSession;
    const store = new ProjectStore(this.files, projectId, this.context);
    const previousSession = this.state.getState().session;
    if (previousSession?.store.getState().saveError !== undefined && !previousSession.store.flushEdits()) {
      const { name } = previousSession.store.getState().project;
      throw new Error(`“${name}” has changes that could not be saved. Free some storage, then try again.`);
    }
    previousSession?.close();
    store.recoverFiles();
    store.state.subscribe((state, previousState) => {
      if (state.project !== previousState.project || state.ioPoints !== previousState.ioPoints)
        this.updateOpenSummary();
    });
    const session = new ProjectSession(store, this.dependencies);
    this.state.setState({ session });
    this.updateOpenSummary();
    this.dependencies.settings.updateSettings({ lastOpenProjectId: projectId });
    return session;
  }

  /** Returns the session if `projectId` is the open project. */
  findSession(projectId: string): ProjectSession | undefined {
    const { session } = this.state.getState();
    return session?.store.getState().project.id === projectId ? session : undefined;
  }

  /** A closed project's store still receives edits: a field commits on unmount, and a picked photo resolves late. */
  private redirectLateEdits(store: ProjectStore): void {
    const { id } = store.getState().project;
    store.releaseFiles(() =>
      this.files.exists(store.directory)
        ? (this.findSession(id)?.store ?? new ProjectStore(this.files, id, this.context))
        : undefined,
    );
  }

  private updateProject(projectId: string, fields: ProjectFields): void {
    const session = this.findSession(projectId);
    if (session) return session.store.updateProject(fields);
    const directory = getProjectDirectory(projectId);
    const summary = readSummary(this.files, directory);
    const project = projectSchema.parse({
      ...summary.project,
      ...fields,
      updatedAt: getTimestamp(this.context),
    });
    writeSummary(this.files, directory, { ...summary, project });
  }

  private reloadCatalog(): void {
    this.state.setState(readProjectCatalog(this.files));
    this.updateOpenSummary();
  }

  private updateOpenSummary(): void {
    const { session, summaries } = this.state.getState();
    const openSummary = session?.store.getSummary();
    this.state.setState({
      summaries: summaries.map((summary) =>
        summary.project.id === openSummary?.project.id ? openSummary : summary,
      ),
    });
  }
}
