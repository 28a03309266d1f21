import { existsSync } from 'node:fs';
import path from 'node:path';

import { run as runJest } from 'jest';

const [directory, ...jestArguments] = process.argv.slice(2);
if (!directory || !existsSync(directory)) {
  console.error(
    'Usage: npm run test:interop -- DIR, where DIR contains protocol/captures and import/samples',
  );
  process.exit(1);
}
process.env.INTEROP_DIRECTORY = path.resolve(directory);
void runJest([...jestArguments, '--selectProjects', 'interop']);
