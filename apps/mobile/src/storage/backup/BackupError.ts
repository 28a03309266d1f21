const MESSAGES = {
  notBackup:
    'This file is not a Ferrule backup. Pick the zip file that “Back up” made. To import a list or a PDF, open a project first.',
  truncated: 'The backup is incomplete: its end is missing. Send or download the file again.',
  damaged: 'The backup is damaged. Send or download the file again, or make a new backup.',
  oversized: 'The backup is too large.',
  newer: 'The backup was made by a newer version of Ferrule. Update the app, then import it again.',
  unsafePath: 'The backup holds a file path that leads outside the project, so it is not safe to import.',
  unsupported:
    'The zip file has a password or a compression that Ferrule cannot read. Pick the zip file that “Back up” made.',
};

/** An archive that is refused. The message is for the user. */
export class BackupError extends Error {
  constructor(
    readonly reason: keyof typeof MESSAGES,
    detail?: string,
  ) {
    super(detail ? `${MESSAGES[reason]} ${detail}` : MESSAGES[reason]);
  }
}
