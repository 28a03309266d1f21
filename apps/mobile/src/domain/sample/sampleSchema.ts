import type { EditContext } from '../common/EditContext';
import { createBlock, createLink, createZone } from '../schema/createItems';
import type { Block, Link, NetworkSchema } from '../schema/types';

/** The addresses are those that the simulated device probe answers, except the labeller's. */
export function createSampleSchema({ generateId }: EditContext): NetworkSchema {
  const blocks: Block[] = [];
  const addBlock = (name: string, fields: Partial<Block>) => {
    const block = createBlock({ id: generateId(), name, ...fields });
    blocks.push(block);
    return block.id;
  };
  const connectPorts = (
    fromBlock: string,
    fromPort: number,
    toBlock: string,
    toPort: number,
    fields: Partial<Link>,
  ) => createLink({ id: generateId(), fromBlock, fromPort, toBlock, toPort, ...fields });

  const controller = addBlock('Line PLC', { type: 'plc', x: 32, y: 48, ip: '192.0.2.10' });
  const mainSwitch = addBlock('Switch 1', { type: 'switch', ports: 5, x: 240, y: 48, ip: '192.0.2.2' });
  const fillerDrive = addBlock('Filler drive', { x: 32, y: 320, ip: '192.0.2.21' });
  const remoteIo = addBlock('Infeed I/O', { x: 256, y: 320, ip: '192.0.2.31' });
  const labeller = addBlock('Labeller', { x: 32, y: 512, ip: '192.0.2.40' });
  const spliceBox = addBlock('Splice box', { type: 'splice', x: 256, y: 512, location: 'Hall B' });
  return {
    id: generateId(),
    name: 'Line network',
    blocks,
    links: [
      connectPorts(controller, 1, mainSwitch, 1, { label: 'W901' }),
      connectPorts(controller, 2, remoteIo, 1, { label: 'W902' }),
      connectPorts(mainSwitch, 2, fillerDrive, 1, { label: 'W903' }),
      connectPorts(fillerDrive, 2, labeller, 1, { label: 'W904' }),
      connectPorts(mainSwitch, 5, spliceBox, 4, { label: 'F01', medium: 'fibre' }),
    ],
    zones: [createZone({ id: generateId(), label: 'Cabinet 1', x: 16, y: 0, w: 432, h: 160 })],
    images: [],
  };
}
