import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import type { TagReadResult } from '@ferrule/mobile/src/controller/ControllerClient';

import { CONTROLLER_OPTIONS, describeError, runControllerSession } from '../controllerSession';
import { convertTagValue } from '../convertTagValue';
import { parseIntegerOption } from '../parseIntegerOption';

const MAX_CYCLE_COUNT = 1_000_000;

function readPathsFile(filePath: string | undefined): string[] {
  if (filePath === undefined) throw new Error('--paths-file is required');
  const lines = legacyHookDecode(readFileSync(filePath)).split(/[\r\n]+/);
  return [...new Set(lines.map((line) => line.trim()).filter((line) => line !== ''))];
}

export function runCommand(args: string[]) {
  const { values: options } = parseArgs({
    args,
    options: {
      ...CONTROLLER_OPTIONS,
      'paths-file': { type: 'string' },
      'cycle-count': { type: 'string', default: '1' },
    },
  });
  const paths = readPathsFile(options['paths-file']);
  const cycleCount = parseIntegerOption('cycle-count', options['cycle-count'], 1, MAX_CYCLE_COUNT);
  return runControllerSession(options, async (client) => {
    const cycleDurationsMs: number[] = [];
    let results: TagReadResult[] = [];
    while (cycleDurationsMs.length < cycleCount) {
      const startMs = performance.now();
      results = await client.readTags(paths);
      cycleDurationsMs.push(performance.now() - startMs);
    }
    const values: Promise<[string, unknown]>[] = [];
    const errors: [string, string][] = [];
    results.forEach((result, index) => {
      const path = paths[index] as string;
      if (result.error) errors.push([path, describeError(result.error)]);
      else values.push(convertTagValue(client, path, result).then((value) => [path, value]));
    });
    return {
      values: Object.fromEntries(await Promise.all(values)),
      errors: Object.fromEntries(errors),
      cycleDurationsMs,
    };
  });
}
