import { readdirSync } from 'node:fs';
import path from 'node:path';

import { getErrorMessage } from '@ferrule/mobile/src/domain/common/format';

/** Each file in commands/ is one command. A string result is printed as it is; any other result as JSON. */
interface CommandModule {
  runCommand(commandArguments: string[]): Promise<unknown>;
}

function replaceUnsupportedValue(_key: string, value: unknown): unknown {
  if (typeof value === 'bigint' || (typeof value === 'number' && !Number.isFinite(value)))
    return String(value);
  return value instanceof Uint8Array ? Array.from(value) : value;
}

async function runCli([commandName = '', ...commandArguments]: string[]): Promise<void> {
  const commandNames = readdirSync(path.join(__dirname, 'commands')).map(
    (fileName) => path.parse(fileName).name,
  );
  if (!commandNames.includes(commandName))
    throw new Error(`Unknown command "${commandName}"; expected one of ${commandNames.join(', ')}`);
  const command: CommandModule = await import(`./commands/${commandName}.ts`);
  const result = await command.runCommand(commandArguments);
  console.log(typeof result === 'string' ? result : JSON.stringify(result, replaceUnsupportedValue));
}

runCli(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
});
