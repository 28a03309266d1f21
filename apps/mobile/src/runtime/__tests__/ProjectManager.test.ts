import { createIoPoint } from '@ferrule/dev/testing/createIoPoint';
import {
  createTestRuntime,
  createTestServices,
  openTestProject,
} from '@ferrule/dev/testing/createTestRuntime';

import { createEditTransaction } from '../../domain/io/pointEdits';
import type { IoPoint } from '../../domain/io/types';
import type { ProjectStore } from '../../storage/ProjectStore';

function editPoint(store: ProjectStore, changes: Partial<IoPoint>): void {
  store.commitTransaction(createEditTransaction(store.context, store.getState().ioPoints, changes) ?? {});
}

/** `closedStore` stands for a field, a toast or a photo picker that outlives its session. */
function openAndCloseProject() {
  const { runtime, store: closedStore } = openTestProject({ collections: { ioPoints: [createIoPoint(0)] } });
  const projectId = closedStore.getState().project.id;
  openTestProject({ fields: { name: 'Other' } }, runtime);
  const restartProjects = () => createTestRuntime(createTestServices(runtime.services.files)).projects;
  const readStoredState = () => restartProjects().openProject(projectId).store.getState();
  return { projects: runtime.projects, projectId, closedStore, restartProjects, readStoredState };
}

describe('an edit through a closed store', () => {
  test('keeps the edits made before and after it in the reopened project', () => {
    const { projects, projectId, closedStore, readStoredState } = openAndCloseProject();
    const { store } = projects.openProject(projectId);
    editPoint(store, { status: 'checked' });
    editPoint(closedStore, { note: 'Late' });
    closedStore.writeCheckpoint();
    editPoint(store, { cable: 'W7' });
    expect(readStoredState().ioPoints).toMatchObject([{ status: 'checked', note: 'Late', cable: 'W7' }]);
  });

  test('is saved while the project stays closed, and keeps a later rename', () => {
    const { projects, projectId, closedStore, readStoredState } = openAndCloseProject();
    projects.renameProject(projectId, 'Line 4');
    editPoint(closedStore, { note: 'Late' });
    closedStore.updateProject({ isReadOnly: true });
    expect(readStoredState()).toMatchObject({
      project: { name: 'Line 4', isReadOnly: true },
      ioPoints: [{ note: 'Late' }],
    });
  });

  test('does not recreate a deleted project', () => {
    const { projects, projectId, closedStore, restartProjects } = openAndCloseProject();
    const { store } = projects.openProject(projectId);
    projects.deleteProject(projectId);
    editPoint(store, { note: 'Late' });
    editPoint(closedStore, { note: 'Late' });
    expect(restartProjects().state.getState()).toMatchObject({
      summaries: [{ project: { name: 'Other' } }],
      unreadableProjects: [],
    });
  });
});
