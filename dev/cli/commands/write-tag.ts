import { parseArgs } from 'node:util';

import { performWrite } from '@ferrule/mobile/src/controller/performWrite';

import { CONTROLLER_OPTIONS, runControllerSession } from '../controllerSession';
import { convertTagValue } from '../convertTagValue';

export function runCommand(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      ...CONTROLLER_OPTIONS,
      path: { type: 'string' },
      value: { type: 'string' },
      yes: { type: 'boolean' },
    },
  });
  const { path, value: text, yes: isConfirmed } = values;
  if (path === undefined || text === undefined) throw new Error('--path and --value are required');
  if (!isConfirmed) throw new Error(`Nothing was written to ${path}; add --yes to confirm the write`);
  return runControllerSession(values, async (client) => {
    const { outcome, detail, readBack } = await performWrite({
      client,
      path,
      text,
      checkConfirmation: () => undefined,
    });
    if (!readBack || (outcome !== 'confirmed' && outcome !== 'differs'))
      throw new Error(`Write outcome ${outcome}: ${detail}`);
    return { value: await convertTagValue(client, path, readBack), outcome, detail };
  });
}
