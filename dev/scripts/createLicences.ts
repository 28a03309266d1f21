import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createLicenceCode, PAYLOAD_LENGTH } from '@ferrule/mobile/src/domain/licence/licenceCode';
import { toFile as writeQrImage } from 'qrcode';

const { values } = parseArgs({
  options: { count: { type: 'string', default: '1' }, 'output-directory': { type: 'string' } },
});
const outputDirectory = values['output-directory'];
if (!outputDirectory || !/^[1-9]\d*$/.test(values.count)) {
  console.error('Usage: npm run licence -- --output-directory DIR [--count N]');
  process.exit(1);
}

mkdirSync(outputDirectory, { recursive: true });
for (let index = 0; index < Number(values.count); index += 1) {
  const code = createLicenceCode(randomBytes(PAYLOAD_LENGTH));
  void writeQrImage(path.join(outputDirectory, `${code}.png`), code, { width: 600 });
  console.log(code);
}
