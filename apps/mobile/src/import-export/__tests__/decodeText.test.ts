import { previewFile } from '@ferrule/dev/testing/previewFile';

it('reads Windows-1252 on a runtime whose TextDecoder supports only UTF-8', async () => {
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label = 'utf-8', options?: TextDecoderOptions) {
      if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
      super(label, options);
    }
  };
  const { plan } = await previewFile('io', Buffer.from('BMK;Funktion\n-S1;Tür zu', 'latin1'));
  expect(plan.rows).toMatchObject([{ fields: { tag: '-S1', description: 'Tür zu' } }]);
});
