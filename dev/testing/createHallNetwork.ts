import { createBlock, createLink, createZone } from '@ferrule/mobile/src/domain/schema/createItems';
import type { NetworkSchema } from '@ferrule/mobile/src/domain/schema/types';

/** Four blocks in two rows, one zone, and three links of which two cross. */
export function createHallNetwork(fields: Partial<NetworkSchema> = {}): NetworkSchema {
  return {
    id: 'hall',
    name: 'Hall network',
    blocks: [
      createBlock({ id: 'plc', type: 'plc', name: 'Line PLC', x: 0, y: 0, ip: '192.0.2.10' }),
      createBlock({
        id: 'switch',
        type: 'switch',
        name: 'Switch 1',
        ports: 5,
        x: 176,
        y: 0,
        ip: '192.0.2.2',
      }),
      createBlock({ id: 'drive', name: 'Filler drive', x: 0, y: 288, ip: '192.0.2.77' }),
      createBlock({ id: 'splice', type: 'splice', name: 'Splice box', x: 208, y: 288, location: 'Hall B' }),
    ],
    links: [
      createLink({
        id: 'uplink',
        fromBlock: 'plc',
        fromPort: 1,
        toBlock: 'switch',
        toPort: 1,
        label: 'W101',
      }),
      createLink({
        id: 'fibre',
        fromBlock: 'switch',
        fromPort: 2,
        toBlock: 'splice',
        toPort: 1,
        medium: 'fibre',
        label: 'W102',
      }),
      createLink({ id: 'drop', fromBlock: 'switch', fromPort: 4, toBlock: 'drive', toPort: 1 }),
    ],
    zones: [createZone({ id: 'cabinet', label: 'Cabinet 2', x: -16, y: -32, w: 384, h: 144 })],
    images: [],
    ...fields,
  };
}
