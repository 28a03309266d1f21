import { parseArgs } from 'node:util';

import { CONTROLLER_OPTIONS, runControllerSession } from '../controllerSession';

export function runCommand(args: string[]) {
  const { values } = parseArgs({ args, options: CONTROLLER_OPTIONS });
  return runControllerSession(values, (client) => client.getIdentity());
}
