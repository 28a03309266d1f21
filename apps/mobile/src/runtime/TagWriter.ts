import type { ControllerClient } from '../controller/ControllerClient';
import {
  isAwaitingControllerAcceptance,
  type ConnectionState,
  type ControllerConnection,
} from '../controller/ControllerConnection';
import { performWrite, type WriteResult } from '../controller/performWrite';
import { getTimestamp } from '../domain/common/EditContext';
import { joinDetails } from '../domain/common/format';
import type { Project } from '../domain/project/types';
import type { TagType } from '../domain/tags/types';
import type { ProjectStore } from '../storage/ProjectStore';

/** What the confirmation sheet showed when the user pressed Write. */
export interface WriteConfirmation {
  client: ControllerClient;
  path: string;
  type: TagType;
  text: string;
}

/** Returns why no write is possible, for the user. */
export function getWriteBlockReason(project: Project, connectionState: ConnectionState): string | undefined {
  if (project.isReadOnly) return 'This project is read-only. Change that in the connection settings.';
  if (isAwaitingControllerAcceptance(connectionState))
    return 'A different controller answered. Accept it before writing.';
  return connectionState.client ? undefined : 'Not connected. Connect to the controller before writing.';
}

/** Applies the project's write guards, and records every write in its write log. */
export class TagWriter {
  private isWriting = false;

  constructor(
    private readonly connection: ControllerConnection,
    private readonly store: ProjectStore,
  ) {}

  async writeConfirmedValue({ client, path, type, text }: WriteConfirmation): Promise<WriteResult> {
    if (this.isWriting) return { outcome: 'blocked', detail: 'Another write is still in progress.' };
    const { context } = this.store;
    const { target, identity } = this.connection.state.getState();
    const isSimulated = target?.isSimulator === true;
    const controller = isSimulated
      ? 'Simulator'
      : joinDetails(identity?.productName, target?.ip, identity?.serial);
    const entryFields = { id: context.generateId(), at: getTimestamp(context), controller, isSimulated };
    this.isWriting = true;
    try {
      return await performWrite({
        client,
        path,
        text,
        checkConfirmation: (current) => {
          if (current.type.name !== type.name)
            return `The tag is now a ${current.type.name}. Check the value and write again.`;
          const connectionState = this.connection.state.getState();
          const isSameConnection = connectionState.client === client;
          return (
            getWriteBlockReason(this.store.getState().project, connectionState) ??
            (isSameConnection
              ? undefined
              : 'The connection was interrupted. Check the value and write again.')
          );
        },
        logWrite: (record) =>
          this.store.commitTransaction({ writeLogEntries: { put: [{ ...entryFields, ...record }] } }),
      });
    } finally {
      this.isWriting = false;
    }
  }
}
