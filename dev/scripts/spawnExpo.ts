import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI in a workspace without contacting Expo's servers. Its exit code becomes this process's. */
export function spawnExpo(
  workspace: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(REPOSITORY_ROOT, workspace),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  }).on('exit', (exitCode) => (process.exitCode = exitCode ?? 1));
}
