import { readFileSync } from 'node:fs';

import { startOmronServer } from '@ferrule/dev/SimController/omron/OmronDevice';
import { resolveInteropPath } from '@ferrule/dev/testing/interopDirectory';

import { createTestClient } from '../../__tests__/testHarness';
import { BOOL_TYPE } from '../../cip/elementaryTypes';
import { decodeConnectedPayload } from '../../encapsulation/commonPacketFormat';
import {
  decodeCommandReply,
  decodeModelName,
  DIAGNOSTIC_STATUS_COMMAND,
  encodeCommand,
} from '../../pccc/commands';
import { defineIntField } from '../../pccc/fileTypes';
import { removeRequestorId } from '../../pccc/PcccChannel';
import { prepareWrite } from '../../pccc/prepareWrite';
import { decodeProcessorStatus } from '../../pccc/processorStatus';
import { replaceCipMessage } from './mutatedReplies';

const DH_PLUS_HEADER_LENGTH = 8;

function loadCapture(name: string) {
  return JSON.parse(readFileSync(resolveInteropPath('protocol', 'captures', `${name}.json`), 'utf8'));
}

function getConnectedMessage(frameHex: string): Buffer {
  return Buffer.from(decodeConnectedPayload(Buffer.from(frameHex, 'hex').subarray(24)).message);
}

it('encodes and decodes the Diagnostic Status exchange of an SLC 5/04', () => {
  const { requestHex, replyHex, expected } = loadCapture('pccc-diagnostic-status-slc504');
  const { transactionNumber, dataHex, model, statusWordS1 } = expected.pccc;
  const request = getConnectedMessage(requestHex).subarray(DH_PLUS_HEADER_LENGTH);
  expect(encodeCommand(DIAGNOSTIC_STATUS_COMMAND, transactionNumber)).toEqual([...request]);
  const reply = getConnectedMessage(replyHex).subarray(DH_PLUS_HEADER_LENGTH);
  const data = decodeCommandReply(reply, DIAGNOSTIC_STATUS_COMMAND, transactionNumber);
  expect(Buffer.from(data).toString('hex')).toBe(dataHex);
  expect(decodeModelName(data)).toBe(model);
  expect(decodeProcessorStatus(statusWordS1)).toEqual({ mode: 'fault', keySwitch: 'program' });
});

it('accepts the write reply of a MicroLogix 1400 only for its own transaction', () => {
  const { replyHex, expected } = loadCapture('pccc-write-integer-micrologix1400');
  const { transactionNumber } = expected.pccc;
  const command = prepareWrite('N7:0', defineIntField(0).type, 1);
  const reply = removeRequestorId(Buffer.from(replyHex, 'hex'));
  expect(decodeCommandReply(reply, command, transactionNumber)).toHaveLength(0);
  expect(() => decodeCommandReply(reply, command, transactionNumber + 1)).toThrow('Malformed reply');
});

it('accepts the write reply of an Omron controller', async () => {
  const recordedMessage = getConnectedMessage(loadCapture('write-connected-omron').replyHex);
  const { server, device } = await startOmronServer();
  const { client, connect } = createTestClient(server);
  await connect();
  server.setOptions({
    onFrame: ({ reply }) =>
      device.receivedWrites.length > 0 ? { reply: replaceCipMessage(reply, () => recordedMessage) } : {},
  });
  try {
    await expect(client.writeTag('Running', BOOL_TYPE, true)).resolves.toBeUndefined();
  } finally {
    await server.close();
    await client.disconnect();
  }
});
